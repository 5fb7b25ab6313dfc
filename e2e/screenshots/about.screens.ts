import { isEssentialFile } from '../../src/services/pack/manifest';
import { getButton, getVisibleText, simulateDevice } from '../support/app';
import { captureState } from '../support/capture';
import { test } from '../support/fixtures';
import {
  deleteStoredPackFile,
  getPackFileUrl,
  openAbout,
  overrideManifest,
  publishTextUpdate,
  readServedManifest,
  suspendRequests,
} from '../support/pack';

const SERVED_CHUNK_COUNT = 6;

test('about', async ({ app }) => {
  await openAbout(app);
  await captureState(app, 'about');
  await getButton(app, 'Check for update').click();
  await getVisibleText(app, 'Up to date').waitFor();
  await captureState(app, 'about-up-to-date');

  await overrideManifest(app, { formatVersion: 2 });
  await getButton(app, 'Check for update').click();
  await getVisibleText(app, 'Update Veldmark first').waitFor();
  await captureState(app, 'about-app-too-old');
  await simulateDevice(app, { isAirplaneMode: true });
  await getButton(app, 'Retry').click();
  await captureState(app, 'about-offline');

  await getVisibleText(app, 'Good to know').evaluate(heading => heading.scrollIntoView());
  await captureState(app, 'about-notices');
  await getVisibleText(app, 'CC BY 3.0').scrollIntoViewIfNeeded();
  await captureState(app, 'about-sources');
});

test('update', async ({ app }) => {
  const { databasePath } = await publishTextUpdate(app, 'lion', 'Hunts at night.');
  const databaseUrl = getPackFileUrl(databasePath);
  await openAbout(app);
  await getButton(app, 'Check for update').click();
  await getVisibleText(app, 'Update available').waitFor();
  await captureState(app, 'about-update-available');

  let requestCount = 0;
  await app.route(databaseUrl, route => ++requestCount <= SERVED_CHUNK_COUNT && route.fallback());
  await getButton(app, 'Update now').click();
  await getVisibleText(app, /min(ute)? left$/).waitFor();
  await captureState(app, 'about-updating');
  await getButton(app, 'Pause').click();
  await captureState(app, 'about-update-paused');

  await app.route(databaseUrl, route => route.fulfill({ status: 503 }));
  await getButton(app, 'Resume').click();
  await getVisibleText(app, 'The update stopped').waitFor();
  await captureState(app, 'about-update-failed');
});

test('repair', async ({ app }) => {
  const { path } = readServedManifest().files.find(file => !isEssentialFile(file))!;
  const resumeRequests = await suspendRequests(app, getPackFileUrl(path));
  await deleteStoredPackFile(app, path);
  await app.goto('/');
  await openAbout(app);
  await captureState(app, 'about-repair');
  resumeRequests();
  await getVisibleText(app, 'Up to date').waitFor();
});

test('credits', async ({ app }) => {
  await openAbout(app);
  await getButton(app, 'Photo and call credits').click();
  await captureState(app, 'about-credits');
  const searchField = app.getByRole('searchbox', { name: 'Species name' });
  await searchField.fill('bee-eater');
  await captureState(app, 'about-credits-results');
  await searchField.fill('lepard');
  await captureState(app, 'about-credits-corrected');
  await searchField.fill('zzz');
  await captureState(app, 'about-credits-none');
});
