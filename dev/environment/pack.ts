import path from 'node:path';
import { generateParkData } from '../sample-data/generateParkData';
import {
  BUILD_DIRECTORY,
  CONTENT_DIRECTORY,
  findParkDataDirectory,
  ROOT_DIRECTORY,
  SERVER_BINARY_PATH,
} from './paths';
import { runIfInputsChanged } from './runIfInputsChanged';
import { runServerCommand } from './serverCli';

export interface PreparedPack {
  dataDirectory: string;
  packDirectory: string;
}

async function prepareSampleData(): Promise<string> {
  const dataDirectory = path.join(BUILD_DIRECTORY, 'sample-data');
  const generatorPaths = ['dev/sample-data', 'dev/assets', 'src/services/pack/manifest.ts'].map(
    name => path.join(ROOT_DIRECTORY, name),
  );
  await runIfInputsChanged([CONTENT_DIRECTORY, ...generatorPaths], dataDirectory, () => {
    console.log('Generating sample park data');
    return generateParkData(CONTENT_DIRECTORY, dataDirectory);
  });
  return dataDirectory;
}

/** Uses the pack in PACK_DIR, or builds one if its inputs changed. Call `buildServer` first. */
export async function preparePack(): Promise<PreparedPack> {
  const realDataDirectory = findParkDataDirectory();
  const dataDirectory = realDataDirectory ?? (await prepareSampleData());
  if (process.env.PACK_DIR) {
    return { dataDirectory, packDirectory: path.resolve(process.env.PACK_DIR) };
  }
  const packDirectory = path.join(BUILD_DIRECTORY, realDataDirectory ? 'pack' : 'sample-pack');
  const inputPaths = [CONTENT_DIRECTORY, dataDirectory, SERVER_BINARY_PATH];
  await runIfInputsChanged(inputPaths, packDirectory, () => {
    const summary = runServerCommand([
      'pack',
      'build',
      `--content-dir=${CONTENT_DIRECTORY}`,
      `--data-dir=${dataDirectory}`,
      `--output-dir=${packDirectory}`,
      '--allow-unlicensed',
    ]);
    console.log(summary);
  });
  return { dataDirectory, packDirectory };
}
