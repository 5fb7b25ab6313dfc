import type { Page } from '@playwright/test';
import { getButton, getVisibleText, restartApp } from './support/app';
import { expect, test } from './support/fixtures';
import {
  getPackFileUrl,
  openAbout,
  publishTextUpdate,
  readServedManifest,
  recordPackRequests,
  suspendRequests,
} from './support/pack';

const UPDATED_TEXT = 'Lions eat whatever the update says.';

async function openLionFromAbout(page: Page) {
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('Panthera leo');
  await getVisibleText(page, 'Panthera leo').click();
  await getVisibleText(page, 'Feeding').waitFor();
}

async function startUpdate(page: Page) {
  await openAbout(page);
  await getButton(page, 'Check for update').click();
  await getButton(page, 'Update now').click();
}

test('a text update transfers only the content database while the guide stays in use', async ({
  app,
}) => {
  const { databasePath } = await publishTextUpdate(app, 'lion', UPDATED_TEXT);
  const resumeRequests = await suspendRequests(app, getPackFileUrl(databasePath));
  const requestedPaths = recordPackRequests(app);

  await startUpdate(app);
  await openLionFromAbout(app);
  await expect(getVisibleText(app, UPDATED_TEXT)).toBeHidden();
  resumeRequests();

  await expect(getVisibleText(app, UPDATED_TEXT)).toBeVisible({ timeout: 60_000 });
  expect(new Set(requestedPaths)).toEqual(new Set([databasePath]));
});

test('a failed update keeps the installed pack across a restart', async ({ app }) => {
  const { databasePath } = await publishTextUpdate(app, 'lion', UPDATED_TEXT);
  await app.route(getPackFileUrl(databasePath), route => route.fulfill({ status: 503 }));

  await startUpdate(app);
  await expect(getVisibleText(app, 'The update stopped')).toBeVisible();
  await restartApp(app);
  await openAbout(app);

  await expect(getVisibleText(app, readServedManifest().version.slice(0, 8))).toBeVisible();
  await openLionFromAbout(app);
  await expect(getVisibleText(app, UPDATED_TEXT)).toBeHidden();
});
