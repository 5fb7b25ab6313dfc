import type { Page } from '@playwright/test';
import { WORKER_COUNT } from '../src/services/pack/downloadFiles';
import {
  DOWNLOAD_TIMEOUT_MS,
  getButton,
  getVisibleText,
  simulateDevice,
  waitForApp,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  getGuidePercentage,
  getPackFileUrl,
  listStoredPackFiles,
  readServedManifest,
  recordPackRequests,
  suspendRequests,
} from './support/pack';

const IDLE_OBSERVATION_MS = 1000;

/** Media files are named by hash and downloaded in order, so these follow the first eighth. */
const SUSPENDED_PATH_PREFIX = 'media/2';

async function waitForPercentageAbove(page: Page, percentage: number) {
  await expect
    .poll(() => getGuidePercentage(page), { timeout: DOWNLOAD_TIMEOUT_MS })
    .toBeGreaterThan(percentage);
}

/**
 * Starts a download and waits until every worker has a suspended request. Each file is then either
 * stored or not started, and stays so until the returned function is called.
 */
async function startPartialDownload(page: Page) {
  const resumeRequests = await suspendRequests(page, getPackFileUrl(`${SUSPENDED_PATH_PREFIX}*`));
  const requestedPaths = recordPackRequests(page);
  const countSuspendedFiles = () =>
    new Set(requestedPaths.filter(path => path.startsWith(SUSPENDED_PATH_PREFIX))).size;
  await page.goto('/');
  await getButton(page, /^Download/).click();
  await expect.poll(countSuspendedFiles, { timeout: DOWNLOAD_TIMEOUT_MS }).toBe(WORKER_COUNT);
  return resumeRequests;
}

test('Pause stops all requests and Resume continues from the same progress', async ({ page }) => {
  const resumeRequests = await startPartialDownload(page);

  await getButton(page, 'Pause').click();
  await getButton(page, 'Resume').waitFor();
  const pausedPercentage = await getGuidePercentage(page);
  const storedPaths = await listStoredPackFiles(page);
  const requestedPaths = recordPackRequests(page);
  resumeRequests();
  await page.waitForTimeout(IDLE_OBSERVATION_MS);
  expect(requestedPaths).toEqual([]);

  await getButton(page, 'Resume').click();
  await waitForPercentageAbove(page, pausedPercentage);
  expect(requestedPaths.filter(path => storedPaths.includes(path))).toEqual([]);
});

test('a download resumes by itself after a restart and repeats no stored file', async ({
  page,
}) => {
  test.slow();
  await startPartialDownload(page);
  await page.goto('/serviceWorker.js');
  await page.unrouteAll();
  const storedPaths = await listStoredPackFiles(page);
  const requestedPaths = recordPackRequests(page);

  await page.goto('/');
  await waitForApp(page, DOWNLOAD_TIMEOUT_MS);

  const manifestPaths = readServedManifest().files.map(file => file.path);
  const missingPaths = manifestPaths.filter(path => !storedPaths.includes(path));
  expect(missingPaths.length).toBeLessThan(manifestPaths.length);
  expect(new Set(requestedPaths)).toEqual(new Set(missingPaths));
});

test('a first launch without a network offers the download after reconnecting', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, /^Download/).waitFor();
  await simulateDevice(page, { isAirplaneMode: true });
  await page.reload();

  await expect(getVisibleText(page, 'Connect once to download the park data')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();

  await simulateDevice(page, { isAirplaneMode: false });
  await expect(getButton(page, /^Download \d+ MB$/)).toBeVisible();
});

test('a download that loses the network continues after reconnecting', async ({ page }) => {
  const resumeRequests = await startPartialDownload(page);

  await simulateDevice(page, { isAirplaneMode: true });
  resumeRequests();
  await expect(getVisibleText(page, 'Connect once to download the park data')).toBeVisible();
  const interruptedPercentage = await getGuidePercentage(page);

  await simulateDevice(page, { isAirplaneMode: false });
  await waitForPercentageAbove(page, interruptedPercentage);
});
