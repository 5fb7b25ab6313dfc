import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { preparePack } from '../../dev/environment/pack';
import { PREVIEW_CONFIG_PATH, SERVER_BINARY_PATH } from '../../dev/environment/paths';
import { seedDatabase } from '../../dev/environment/seedDatabase';
import {
  buildServer,
  DATABASE_URL,
  migrateDatabase,
  type ServerEnvironment,
} from '../../dev/environment/serverCli';
import { dropDatabase } from './dropDatabase';

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function startApiServer(address: string, environment: ServerEnvironment) {
  const server = spawn(SERVER_BINARY_PATH, ['serve'], {
    env: { ...process.env, ...environment, LISTEN_ADDRESS: address },
    stdio: 'ignore',
  });
  process.on('exit', () => server.kill());
  await expect(() => fetch(`http://${address}/healthz`)).toPass({ timeout: 30_000 });
  return server;
}

async function startPreviewServer(apiUrl: string) {
  process.env.API_PROXY_TARGET = apiUrl;
  const vite = await import('vite');
  const outDir = mkdtempSync(path.join(tmpdir(), 'veldmark-preview-'));
  const config = { configFile: PREVIEW_CONFIG_PATH, logLevel: 'error', build: { outDir } } as const;
  await vite.build(config);
  const port = await findFreePort();
  const server = await vite.preview({ ...config, preview: { host: '127.0.0.1', port } });
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      await server.close();
      rmSync(outDir, { recursive: true });
    },
  };
}

/** Starts the real server on its own database and port, and a production build of the preview. */
export default async function startStack() {
  buildServer();
  const { dataDirectory, packDirectory } = await preparePack();
  const apiAddress = `127.0.0.1:${await findFreePort()}`;
  const preview = await startPreviewServer(`http://${apiAddress}`);

  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = `/veldmark_e2e_${Date.now()}`;
  const environment = { DATABASE_URL: databaseUrl.href, PACK_DIR: packDirectory };
  migrateDatabase(databaseUrl.href);
  seedDatabase(dataDirectory, environment);
  const apiServer = await startApiServer(apiAddress, environment);
  // Workers inherit these, so their server commands act on the same database and pack.
  Object.assign(process.env, environment, {
    PLAYWRIGHT_TEST_BASE_URL: preview.url,
    PARK_DATA_DIR: dataDirectory,
  });

  return async () => {
    await preview.stop();
    apiServer.kill();
    await dropDatabase(databaseUrl.href);
  };
}
