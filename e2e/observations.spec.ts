import { writeFileSync } from 'node:fs';
import { runServerCommand } from '../dev/environment/serverCli';
import { getButton, getVisibleText, simulateDevice } from './support/app';
import { expect, test } from './support/fixtures';
import { getCamera, listRenderedFeatures } from './support/map';
import { expandObservations, openObservations } from './support/observations';
import { getServerEnvironment } from './support/serverEnvironment';
import { dragFingers } from './support/touch';

test('bundled records are drawn on the park tiles offline, and the full screen shows them all', async ({
  app,
}) => {
  await simulateDevice(app, { isAirplaneMode: true });

  await openObservations(app, 'Lion');

  await expect(getVisibleText(app, /^2,000 records · \d{4}–\d{4}$/)).toBeVisible();
  expect(await listRenderedFeatures(app, 'places-restCamp')).not.toEqual([]);
  expect((await listRenderedFeatures(app, 'observation-dots')).length).toBeGreaterThanOrEqual(1700);

  await expandObservations(app);

  const dots = await listRenderedFeatures(app, 'observation-dots');
  expect(new Set(dots.map(dot => dot.id)).size).toBe(2000);
});

test('a record imported on the server is added to the map', async ({ app }, testInfo) => {
  const csvPath = testInfo.outputPath('reptile-survey.csv');
  writeFileSync(
    csvPath,
    'id,scientificName,decimalLatitude,decimalLongitude,eventDate\n1,Stigmochelys pardalis,-24.7,31.7,2026-11-20\n',
  );
  runServerCommand(['observations', 'import', csvPath], getServerEnvironment());

  await openObservations(app, 'Leopard Tortoise');
  await expect(getVisibleText(app, /^Includes 1 found online/)).toBeVisible();
  await expandObservations(app);

  expect(await listRenderedFeatures(app, 'observation-dots')).toContainEqual({
    id: 'reptile-survey:1',
  });
});

test('a drag on the preview scrolls the page and leaves the camera unchanged', async ({ app }) => {
  await simulateDevice(app, { isAirplaneMode: true });
  await openObservations(app, 'Lion');
  const preview = getButton(app, 'See all records');
  const initialCamera = await getCamera(app);
  const { y: initialTop } = (await preview.boundingBox())!;

  await dragFingers(app, [
    { x: 200, y: initialTop + 50 },
    { x: 200, y: initialTop + 200 },
  ]);

  await expect.poll(async () => (await preview.boundingBox())!.y).toBeGreaterThan(initialTop + 100);
  expect(await getCamera(app)).toEqual(initialCamera);
});

test('a location-sensitive species has an explanation, no map and no request', async ({ app }) => {
  const requestUrls: string[] = [];
  app.on('request', request => requestUrls.push(request.url()));

  await openObservations(app, 'White Rhinoceros');

  await expect(getVisibleText(app, 'Locations withheld')).toBeVisible();
  await expect(getButton(app, 'See all records')).toHaveCount(0);
  expect(requestUrls.filter(url => url.includes('/observations'))).toEqual([]);
});
