import { offsetNorth, SKUKUZA } from '../../test/factories';
import { getButton } from '../support/app';
import { captureState } from '../support/capture';
import { test } from '../support/fixtures';
import {
  closeSheet,
  locateAt,
  moveCamera,
  NEAR_LOWER_SABIE,
  openSearchResult,
  tapMap,
  tapRoadSegment,
  toggleLayer,
} from '../support/map';

test('place sheets', async ({ app }) => {
  await openSearchResult(app, 'Satara');
  await captureState(app, 'sheet-place-location-off');
  await closeSheet(app);
  await locateAt(app, NEAR_LOWER_SABIE);
  await openSearchResult(app, 'Lower Sabie');
  await captureState(app, 'sheet-place');
  await openSearchResult(app, 'Sunset Dam');
  await captureState(app, 'sheet-place-field-note');
  await openSearchResult(app, 'Renosterpan');
  await captureState(app, 'sheet-place-minimal');
  await openSearchResult(app, 'Stevenson-Hamilton Memorial');
  await captureState(app, 'sheet-historical-site');
});

test('Nearby sheets', async ({ app }) => {
  await moveCamera(app, SKUKUZA, 11);
  await tapMap(app, offsetNorth(SKUKUZA, -2000));
  await captureState(app, 'sheet-nearby');
  await getButton(app, /^Sycamore figs/).click();
  await captureState(app, 'sheet-field-note');
  await closeSheet(app);
  const wilderness = { lat: -23.42, lon: 31.15 };
  await moveCamera(app, wilderness, 9);
  await tapMap(app, wilderness);
  await captureState(app, 'sheet-nearby-none');
});

test('road and pride sheets', async ({ app }) => {
  await openSearchResult(app, 'S100');
  await captureState(app, 'sheet-road');
  await toggleLayer(app, 'Lion prides');
  const nearCrocodileBridge = { lat: -25.322, lon: 31.892 };
  await moveCamera(app, nearCrocodileBridge, 11);
  await tapMap(app, nearCrocodileBridge);
  await app.getByRole('heading', { name: 'Vurhami Pride' }).waitFor();
  await captureState(app, 'sheet-pride');
  await toggleLayer(app, 'Lion prides');
  await toggleLayer(app, 'Road statistics');
  await tapRoadSegment(app);
  await captureState(app, 'sheet-road-segment');
});
