import { JOHANNESBURG } from '../../test/factories';
import { getButton, getVisibleText, restartAppAt, simulateDevice } from '../support/app';
import { captureState } from '../support/capture';
import { test } from '../support/fixtures';
import { locateAt, NEAR_LOWER_SABIE, openSearchResult, panMap } from '../support/map';

const FIX_WAIT = { timeout: 60_000 };

test('without a signal', async ({ app }) => {
  await captureState(app, 'position-not-asked');
  await simulateDevice(app, { gpsMode: 'signalLost' });
  await getButton(app, 'Locate me').click();
  await captureState(app, 'position-searching');
  await getVisibleText(app, 'No GPS signal yet').waitFor(FIX_WAIT);
  await captureState(app, 'position-no-fix');
});

test('driving', async ({ app }) => {
  await locateAt(app, { lat: -25.1163, lon: 31.9105 });
  await captureState(app, 'map-field-note-here');
  await simulateDevice(app, { gpsMode: 'driving' });
  await app.waitForTimeout(15_000);
  await captureState(app, 'position-following');
  await simulateDevice(app, { gpsMode: 'parked', coordinate: NEAR_LOWER_SABIE });
  await app.waitForTimeout(1500);
  await panMap(app);
  await captureState(app, 'position-located');
});

test('last known position', async ({ app }) => {
  await locateAt(app, NEAR_LOWER_SABIE);
  await simulateDevice(app, { gpsMode: 'signalLost' });
  await restartAppAt(app, new Date(Date.now() + 4 * 60_000));
  await getButton(app, 'Locate me').waitFor(FIX_WAIT);
  await captureState(app, 'position-stale');
  await openSearchResult(app, 'Lower Sabie');
  await captureState(app, 'sheet-place-last-known');
});

test('approximate position', async ({ app }) => {
  await simulateDevice(app, { accuracyM: 3000 });
  await locateAt(app, NEAR_LOWER_SABIE);
  await captureState(app, 'position-approximate');
  await openSearchResult(app, 'Lower Sabie');
  await captureState(app, 'sheet-place-approximate');
});

test('unusable positions', async ({ app }) => {
  await simulateDevice(app, { permission: 'denied' });
  await getButton(app, 'Locate me').click();
  await captureState(app, 'position-denied');
  await simulateDevice(app, { permission: 'blocked' });
  await getButton(app, 'Locate me').click();
  await captureState(app, 'position-blocked');
  await simulateDevice(app, { permission: 'granted', gpsMode: 'servicesOff' });
  await restartAppAt(app, new Date());
  await captureState(app, 'position-services-off');
  await simulateDevice(app, { gpsMode: 'parked', coordinate: JOHANNESBURG });
  await getVisibleText(app, 'You are outside the park map').waitFor();
  await captureState(app, 'position-outside-park');
});
