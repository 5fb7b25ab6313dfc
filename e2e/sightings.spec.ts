import { stringify } from 'csv-stringify/sync';
import { importSightings } from '../dev/environment/seedDatabase';
import { HOUR_MS, MINUTE_MS } from '../src/utils/parkTime';
import { getButton, getVisibleText, openTab, restartAppAt, simulateDevice } from './support/app';
import { expect, test } from './support/fixtures';
import { getSheet, listRenderedFeatures } from './support/map';
import { getServerEnvironment } from './support/serverEnvironment';
import { FEED_URL, restartAfterThrottle } from './support/sightings';

function buildCsvRow(placeName: string, ageHours: number) {
  return {
    id: `giraffe-${ageHours}`,
    species: 'Giraffe',
    lat: -23.52,
    lon: 31.4,
    place_name: placeName,
    reported_at: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
  };
}

test('a sighting 2 hours old is listed with its age, and one 80 hours old is absent', async ({
  app,
}) => {
  const rows = [buildCsvRow('Recent report', 2), buildCsvRow('Expired report', 80)];
  importSightings(stringify(rows, { header: true }), getServerEnvironment());
  await expect
    .poll(async () => (await app.request.get(FEED_URL)).text())
    .toContain('Recent report');
  await restartAfterThrottle(app);

  await openTab(app, 'Sightings');

  const recentRow = getButton(app, /Recent report/);
  await expect(recentRow).toContainText('2 h ago');
  // The list is virtualized, and the expired entry would be its last row.
  await recentRow.hover();
  await app.mouse.wheel(0, 5000);
  await expect(getButton(app, /^Cheetah.*days ago/)).toBeInViewport();
  await expect(getButton(app, /Expired report/)).toHaveCount(0);
});

test('selecting a sighting shows its pin and sheet on the map', async ({ app }) => {
  await openTab(app, 'Sightings');

  await getButton(app, /^African Elephant/).click();

  await expect(getSheet(app)).toContainText('African Elephant');
  await expect
    .poll(() => listRenderedFeatures(app, 'sighting-pins'))
    .toContainEqual(
      expect.objectContaining({ label: expect.stringContaining('African Elephant') }),
    );
});

test('cached sightings are listed offline after a restart, and refresh on reconnecting', async ({
  app,
}) => {
  await openTab(app, 'Sightings');
  await expect(getVisibleText(app, /^Updated/)).toBeVisible();
  await simulateDevice(app, { isAirplaneMode: true });

  await restartAppAt(app, new Date(Date.now() + 125 * MINUTE_MS));
  await openTab(app, 'Sightings');

  await expect(getVisibleText(app, 'Offline – updated 2 h ago')).toBeVisible();
  await expect(getButton(app, /^African Elephant/)).toBeVisible();

  const feedRequest = app.waitForRequest(FEED_URL);
  await simulateDevice(app, { isAirplaneMode: false });

  expect((await feedRequest).headers()).toHaveProperty('if-none-match');
  await expect(getVisibleText(app, 'Updated just now')).toBeVisible();
});
