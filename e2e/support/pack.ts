import type { Page } from '@playwright/test';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { readManifest } from '../../dev/environment/readManifest';
import { getContentDatabasePath } from '../../src/services/pack/manifest';
import type { PackManifest } from '../../src/types/api';
import { getButton, openTab } from './app';

export const MANIFEST_URL = '**/api/pack/manifest.json';
const DEVICE_PACK_DIRECTORY = '/device/files/pack/';

export function readServedManifest(): PackManifest {
  return readManifest(process.env.PACK_DIR!);
}

export function getPackFileUrl(filePath: string) {
  return `**/api/pack/${filePath}`;
}

export async function overrideManifest(page: Page, overrides: Partial<PackManifest>) {
  await page.route(MANIFEST_URL, route =>
    route.fulfill({ json: { ...readServedManifest(), ...overrides } }),
  );
}

/** Leaves requests for `url` unanswered until the returned function is called. */
export async function suspendRequests(page: Page, url: Parameters<Page['route']>[0]) {
  let resumeRequests!: () => void;
  const resumption = new Promise<void>(resolve => (resumeRequests = resolve));
  await page.route(url, route => resumption.then(() => route.fallback()));
  return resumeRequests;
}

/** Returns an array that receives the manifest path of each pack file requested from now on. */
export function recordPackRequests(page: Page) {
  const filePaths: string[] = [];
  page.on('request', request => {
    const [, filePath] = request.url().split('/api/pack/');
    if (filePath && filePath !== 'manifest.json') {
      filePaths.push(filePath);
    }
  });
  return filePaths;
}

/** Serves a version of the pack that differs only in the feeding text of `speciesId`. */
export async function publishTextUpdate(page: Page, speciesId: string, feedingText: string) {
  const manifest = readServedManifest();
  const previousPath = getContentDatabasePath(manifest);
  const { Database } = await initSqlJs();
  const database = new Database(readFileSync(path.join(process.env.PACK_DIR!, previousPath)));
  database.run('UPDATE species_texts SET feeding = ? WHERE species_id = ?', [
    feedingText,
    speciesId,
  ]);
  const body = Buffer.from(database.export());
  database.close();

  const sha256 = createHash('sha256').update(body).digest('hex');
  const version = sha256.slice(0, 16);
  const databasePath = `content/${version}.db`;
  const files = manifest.files.map(file =>
    file.path === previousPath ? { ...file, path: databasePath, size: body.length, sha256 } : file,
  );
  await overrideManifest(page, { version, files });
  await page.route(getPackFileUrl(databasePath), route => {
    const [start, end] = route.request().headers().range.match(/\d+/g)!.map(Number);
    return route.fulfill({ status: 206, body: body.subarray(start, end + 1) });
  });
  return { databasePath };
}

/** Returns the manifest paths of the files on the stand-in disk. */
export async function listStoredPackFiles(page: Page) {
  const urls = await page.evaluate(async () =>
    (await (await caches.open('device')).keys()).map(request => request.url),
  );
  return urls.flatMap(url => url.split(DEVICE_PACK_DIRECTORY).slice(1));
}

/** Closes the app first, since it may be reading the file. */
export async function deleteStoredPackFile(page: Page, filePath: string) {
  await page.goto('/serviceWorker.js');
  await page.evaluate(
    async devicePath => (await caches.open('device')).delete(devicePath),
    DEVICE_PACK_DIRECTORY + filePath,
  );
}

export async function getGuidePercentage(page: Page) {
  return Number(
    await page.getByRole('progressbar', { name: 'Field guide' }).getAttribute('aria-valuenow'),
  );
}

export async function openAbout(page: Page) {
  await openTab(page, 'Guide');
  await getButton(page, 'About Veldmark').click();
  await getButton(page, 'Back').click({ trial: true });
}
