import concurrently from 'concurrently';
import { preparePack } from './environment/pack';
import { PREVIEW_CONFIG_PATH, ROOT_DIRECTORY, SERVER_BINARY_PATH } from './environment/paths';
import { seedDatabase } from './environment/seedDatabase';
import { buildServer, DATABASE_URL, migrateDatabase } from './environment/serverCli';

async function startDevelopment(): Promise<void> {
  console.log('Building the server');
  buildServer();
  migrateDatabase(DATABASE_URL);
  const { dataDirectory, packDirectory } = await preparePack();
  const environment = { DATABASE_URL, PACK_DIR: packDirectory };
  console.log('Loading observations and demo sightings');
  seedDatabase(dataDirectory, environment);

  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `"${SERVER_BINARY_PATH}" serve`,
        env: { ...environment, LISTEN_ADDRESS: ':8080' },
      },
      { name: 'metro', command: 'react-native start --no-interactive' },
      { name: 'preview', command: `vite --config "${PREVIEW_CONFIG_PATH}"` },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  await result.catch(() => {
    throw new Error('A development process failed; its output is above.');
  });
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
