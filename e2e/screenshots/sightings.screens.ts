import { HOUR_MS, MINUTE_MS } from '../../src/utils/parkTime';
import {
  getButton,
  getVisibleText,
  installPack,
  openTab,
  restartAppAt,
  simulateDevice,
} from '../support/app';
import { captureState } from '../support/capture';
import { test } from '../support/fixtures';
import { getSheet } from '../support/map';
import { FEED_URL } from '../support/sightings';

test('sightings with a cache', async ({ app }) => {
  await openTab(app, 'Sightings');
  await getVisibleText(app, /^Updated/).waitFor();
  await captureState(app, 'sightings-location-off');
  await getButton(app, /Turn on location/).click();
  await getVisibleText(app, /\d\.\d km$/)
    .first()
    .waitFor();
  await captureState(app, 'sightings-fresh');
  await getButton(app, /^Leopard/)
    .first()
    .click();
  await getSheet(app).waitFor();
  await captureState(app, 'sheet-sighting');

  await simulateDevice(app, { isAirplaneMode: true, gpsMode: 'signalLost' });
  await restartAppAt(app, new Date(Date.now() + 42 * MINUTE_MS));
  await openTab(app, 'Sightings');
  await captureState(app, 'sightings-offline');
});

test('sightings outside the period', async ({ app }) => {
  await restartAppAt(app, new Date(Date.now() + 25 * HOUR_MS));
  await openTab(app, 'Sightings');
  await getButton(app, /^Southern Ground Hornbill/).scrollIntoViewIfNeeded();
  await captureState(app, 'sightings-older');
  await app.getByRole('radio', { name: '24 hours' }).click();
  await captureState(app, 'sightings-none-in-period');
});

test('sightings without a cache', async ({ page }) => {
  // A handler that never responds leaves the request pending until the app's timeout.
  await page.context().route(FEED_URL, () => {});
  await installPack(page);
  await openTab(page, 'Sightings');
  await getButton(page, 'Try again').waitFor();
  await captureState(page, 'sightings-never-fetched');
  await getButton(page, 'Try again').click();
  await captureState(page, 'sightings-loading');

  await page.context().route(FEED_URL, route => route.fulfill({ json: { items: [] } }));
  await getButton(page, 'Try again').click();
  await getButton(page, 'Check again').waitFor();
  await captureState(page, 'sightings-none-reported');
});
