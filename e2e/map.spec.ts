import { mapPalettes } from '../src/theme';
import { getDistanceM } from '../src/utils/geo';
import { JOHANNESBURG, offsetNorth, SATARA, SKUKUZA } from '../test/factories';
import { getButton, getVisibleText, restartApp, simulateDevice } from './support/app';
import { expect, test } from './support/fixtures';
import {
  getCamera,
  getMapCanvas,
  getSheet,
  listRenderedFeatures,
  locateAt,
  moveCamera,
  openSearchResult,
  panMap,
  tapMap,
  tapRoadSegment,
  toggleLayer,
} from './support/map';

test('draws roads and place icons after a restart with the API unreachable', async ({ app }) => {
  await app.route('**/api/**', route => route.abort());
  await simulateDevice(app, { isAirplaneMode: true });

  await restartApp(app);

  expect((await listRenderedFeatures(app, 'tar-roads')).map(road => road.ref)).toContain('H1-3');
  expect(await listRenderedFeatures(app, 'places-restCamp')).toHaveLength(12);
});

test("labels roads and rivers with the pack's glyphs", async ({ app }) => {
  await moveCamera(app, SKUKUZA, 10);

  expect(await listRenderedFeatures(app, 'road-numbers')).not.toEqual([]);
  expect(await listRenderedFeatures(app, 'river-names')).not.toEqual([]);
});

test('centres the dot on the position when Locate is tapped', async ({ app }) => {
  await locateAt(app, SATARA);

  expect(getDistanceM(await getCamera(app), SATARA)).toBeLessThan(1);
  expect(await listRenderedFeatures(app, 'position-dot')).toHaveLength(1);
});

test('stops following when the map is dragged', async ({ app }) => {
  await locateAt(app, SATARA);

  await panMap(app);

  await expect(getButton(app, 'Locate me')).toBeVisible();
});

test('says when the position is outside the park map', async ({ app }) => {
  await simulateDevice(app, { coordinate: JOHANNESBURG });

  await getButton(app, 'Locate me').click();

  await expect(getVisibleText(app, 'You are outside the park map')).toBeVisible();
});

test('shows 69.8 km from Skukuza to Satara', async ({ app }) => {
  await locateAt(app, SKUKUZA);

  await openSearchResult(app, 'Satara');

  await expect(getVisibleText(app, '69.8 km')).toBeVisible();
});

test('shows "Turn on location" instead of a distance when location is denied', async ({ app }) => {
  await simulateDevice(app, { permission: 'denied' });
  await getButton(app, 'Locate me').click();

  await tapMap(app, SATARA);

  await expect(app.getByRole('heading', { name: 'Satara', exact: true })).toBeVisible();
  await expect(getVisibleText(app, 'Turn on location')).toBeVisible();
  await expect(getVisibleText(app, /^[\d.]+ km$/)).toHaveCount(0);
});

test('lists a camp at 2.0 km after a tap on empty map 2 km from it', async ({ app }) => {
  await moveCamera(app, SATARA, 12);

  await tapMap(app, offsetNorth(SATARA, -2000));

  await expect(app.getByRole('heading', { name: 'Nearby' })).toBeVisible();
  await expect(getButton(app, 'Satara Rest camp 2.0 km')).toBeVisible();
});

test('shows five species counts since 2013 for a tapped road segment', async ({ app }) => {
  await toggleLayer(app, 'Road statistics');

  await tapRoadSegment(app);

  await expect(getVisibleText(app, /reported sightings? since 2013$/)).toBeVisible();
  await expect(getSheet(app).getByLabel(/: \d+$/)).toHaveText([
    /^Lion\d/,
    /^Leopard\d/,
    /^Cheetah\d/,
    /^Buffalo\d/,
    /^Wild dog\d/,
  ]);
});

test('closes a sheet that is dragged down by its header', async ({ app }) => {
  await tapMap(app, SATARA);
  await app.getByRole('heading', { name: 'Satara', exact: true }).hover();

  await app.mouse.down();
  await app.mouse.move(200, 700, { steps: 5 });
  await app.mouse.up();

  await expect(getSheet(app)).toHaveCount(0);
});

test('keeps the camera when the system switches to dark mode', async ({ app }) => {
  await moveCamera(app, SATARA, 12);
  const dayCanvas = await app.locator('canvas').elementHandle();

  await app.emulateMedia({ colorScheme: 'dark' });
  await dayCanvas!.waitForElementState('hidden');

  expect(await getCamera(app)).toEqual({
    lat: expect.closeTo(SATARA.lat),
    lon: expect.closeTo(SATARA.lon),
    zoom: 12,
  });
});

test('gives place labels the night colours in dark mode', async ({ app }) => {
  const getLabelColor = () =>
    getMapCanvas(app).evaluate(
      ({ map }) => map.loaded() && map.getPaintProperty('places-restCamp', 'text-color'),
    );

  await app.emulateMedia({ colorScheme: 'dark' });

  await expect(async () => expect(await getLabelColor()).toBe(mapPalettes.night.label)).toPass();
});

test('returns to the scroll position of the Nearby list', async ({ app }) => {
  await locateAt(app, SKUKUZA);
  await getButton(app, 'What’s near me').click();
  const lastRow = getButton(app, /\d km$/).last();
  await lastRow.scrollIntoViewIfNeeded();
  await lastRow.click();

  await getButton(app, 'Back').click();

  await expect(lastRow).toBeInViewport();
});
