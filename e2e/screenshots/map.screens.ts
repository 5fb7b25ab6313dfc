import { SATARA, SKUKUZA } from '../../test/factories';
import { getButton, restartAppAt } from '../support/app';
import { captureState } from '../support/capture';
import { test } from '../support/fixtures';
import { locateAt, moveCamera, NEAR_LOWER_SABIE, toggleLayer } from '../support/map';

test('map styles', async ({ app }) => {
  await captureState(app, 'map-whole-park');
  await moveCamera(app, { lat: -24.95, lon: 31.68 }, 8.2);
  await captureState(app, 'map-region');
  await moveCamera(app, SKUKUZA, 11);
  await captureState(app, 'map-zoomed-in');
  await app.emulateMedia({ colorScheme: 'dark' });
  await captureState(app, 'map-night');
});

test('map layers', async ({ app }) => {
  await moveCamera(app, SATARA, 9.3);
  await toggleLayer(app, 'Road statistics');
  await captureState(app, 'map-layer-road-statistics');
  await toggleLayer(app, 'Road statistics');
  await toggleLayer(app, 'Lion prides');
  await captureState(app, 'map-layer-lion-prides');
  await toggleLayer(app, 'Lion prides');
  await toggleLayer(app, 'Daily sightings');
  await moveCamera(app, { lat: -25.03, lon: 31.7 }, 8.8);
  await captureState(app, 'map-layer-daily-sightings');
  await getButton(app, 'Map layers').click();
  await captureState(app, 'map-layers-sheet');
  await app.getByText('Closed road').scrollIntoViewIfNeeded();
  await captureState(app, 'map-layers-key');
});

test('map search', async ({ app }) => {
  await getButton(app, 'Search places and roads').click();
  await captureState(app, 'map-search-browse');
  await app.getByRole('searchbox').fill('sabie');
  await captureState(app, 'map-search-results');
  await app.getByRole('searchbox').fill('petrol');
  await captureState(app, 'map-search-facility');
  await app.getByRole('searchbox').fill('Skukusa');
  await captureState(app, 'map-search-corrected');
  await app.getByRole('searchbox').fill('zzz');
  await captureState(app, 'map-search-none');
});

test('gate countdown', async ({ app }) => {
  await restartAppAt(app, new Date('2027-01-08T17:10:00+02:00'));
  await captureState(app, 'map-gate-countdown');
  await getButton(app, /^Gates close/).click();
  await captureState(app, 'sheet-gate-times');
});

test('map search with a position', async ({ app }) => {
  await locateAt(app, NEAR_LOWER_SABIE);
  await getButton(app, 'Search places and roads').click();
  await app.getByRole('searchbox').fill('petrol');
  await captureState(app, 'map-search-facility-nearest');
});
