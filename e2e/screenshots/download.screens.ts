import type { Page } from '@playwright/test';
import {
  getContentDatabasePath,
  getMapDirectory,
  isEssentialFile,
} from '../../src/services/pack/manifest';
import { getButton, getVisibleText, simulateDevice, waitForApp } from '../support/app';
import { captureState } from '../support/capture';
import { expect, test } from '../support/fixtures';
import {
  deleteStoredPackFile,
  getGuidePercentage,
  getPackFileUrl,
  MANIFEST_URL,
  overrideManifest,
  readServedManifest,
  suspendRequests,
} from '../support/pack';

const PROGRESS_TIMEOUT_MS = 120_000;

/** From the next page load, hashing the content database completes only `hashCount` times. */
async function limitDatabaseHashing(page: Page, hashCount: number) {
  const manifest = readServedManifest();
  const { size } = manifest.files.find(file => file.path === getContentDatabasePath(manifest))!;
  await page.addInitScript(
    ([databaseSize, remainingCount]) => {
      const digest = crypto.subtle.digest.bind(crypto.subtle);
      crypto.subtle.digest = (algorithm, data) =>
        data.byteLength === databaseSize && remainingCount-- <= 0
          ? new Promise(() => {})
          : digest(algorithm, data);
    },
    [size, hashCount],
  );
}

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await getVisibleText(page, text).waitFor({ timeout: PROGRESS_TIMEOUT_MS });
  await captureState(page, name);
}

test('before the download', async ({ page }) => {
  const resumeRequests = await suspendRequests(page, MANIFEST_URL);
  await page.goto('/');
  await captureWithText(page, 'Checking…', 'download-checking');
  resumeRequests();
  await captureWithText(page, /^Download \d+ MB$/, 'download-ready');

  await simulateDevice(page, { freeBytes: 20_000_000 });
  await getButton(page, /^Download/).click();
  await captureWithText(page, /^Free \d+ MB to continue$/, 'download-low-storage');
});

test('without a usable server', async ({ page }) => {
  await overrideManifest(page, { formatVersion: 2 });
  await page.goto('/');
  await captureWithText(page, 'Update Veldmark first', 'download-app-too-old');
  await simulateDevice(page, { isAirplaneMode: true });
  await getButton(page, 'Retry').click();
  await captureWithText(page, 'Connect once to download the park data', 'download-no-network');
});

test('during the download', async ({ page }) => {
  await page.goto('/');
  const mediaFiles = readServedManifest().files.filter(file => !isEssentialFile(file));
  const laterUrls = new Set(
    mediaFiles.slice(mediaFiles.length / 4).map(file => `/api/pack/${file.path}`),
  );
  await suspendRequests(page, url => laterUrls.has(url.pathname));
  await getButton(page, /^Download/).click();
  await expect
    .poll(() => getGuidePercentage(page), { timeout: PROGRESS_TIMEOUT_MS })
    .toBeGreaterThan(20);
  await captureWithText(page, /min(ute)? left$/, 'download-downloading');
  await getButton(page, 'Pause').click();
  await captureState(page, 'download-paused');

  await page.route(getPackFileUrl('media/*'), route => route.fulfill({ status: 503 }));
  await getButton(page, 'Resume').click();
  await captureWithText(page, 'The download stopped', 'download-failed');
});

test('verifying', async ({ page }) => {
  await overrideManifest(page, { files: readServedManifest().files.filter(isEssentialFile) });
  await limitDatabaseHashing(page, 1);
  await page.goto('/');
  await getButton(page, /^Download/).click();
  await captureWithText(page, 'Finishing…', 'download-verifying');
});

test('repair', async ({ app }) => {
  const tilesPath = `${getMapDirectory(readServedManifest())}/tiles.mbtiles`;
  const resumeRequests = await suspendRequests(app, getPackFileUrl(tilesPath));
  await simulateDevice(app, { isAirplaneMode: true });
  await deleteStoredPackFile(app, tilesPath);
  await app.goto('/');
  await captureWithText(app, 'Connect once to repair the park data', 'download-repair-no-network');
  await simulateDevice(app, { isAirplaneMode: false });
  await captureWithText(app, 'Pause', 'download-repair');
  resumeRequests();
  await waitForApp(app);
});

test('launch', async ({ app }) => {
  await limitDatabaseHashing(app, 0);
  await app.reload();
  await app.getByLabel('Veldmark is starting').waitFor();
  await captureState(app, 'app-launch');
});

test('unexpected error', async ({ page }) => {
  await page.goto('/serviceWorker.js');
  await page.evaluate(async devicePath => {
    const headers = { 'Content-Location': devicePath, 'Content-Length': '4096' };
    await (
      await caches.open('device')
    ).put(devicePath, new Response('x'.repeat(4096), { headers }));
  }, '/device/databases/veldmark.db');
  await page.goto('/');
  await captureWithText(page, 'Restart', 'app-error');
});
