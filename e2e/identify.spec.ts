import type { Page } from '@playwright/test';
import { openContentDatabase } from '../bench/openContentDatabase';
import { getButton, getVisibleText, openTab, simulateDevice } from './support/app';
import { expect, test } from './support/fixtures';
import {
  createBlankPhoto,
  openPlantPhotoScreen,
  pickLibraryPhotos,
  pressOptions,
  readGuidePhotos,
  uploadPhotos,
} from './support/identify';

const SCROLL_STEP_PX = 400;

/** Scrolls until `rowCount` rows have been rendered, because the list is virtualized. */
async function collectResultNames(page: Page, rowCount: number) {
  const rows = page.getByTestId('identify-match');
  const names = new Set<string | null>();
  await rows.first().hover();
  await expect(async () => {
    const renderedNames = await rows.evaluateAll(elements => elements.map(row => row.ariaLabel));
    renderedNames.forEach(name => names.add(name));
    await page.mouse.wheel(0, SCROLL_STEP_PX);
    expect(names.size).toBe(rowCount);
  }).toPass();
  return names;
}

test('Birds + Night lists only night-active birds, offline, and the count matches', async ({
  app,
}) => {
  const database = await openContentDatabase(process.env.PACK_DIR!);
  const expectedBirds = await database.query<{ name: string }>(
    "SELECT common_name AS name FROM species WHERE category = 'bird' AND activity IN ('night', 'both')",
  );
  await simulateDevice(app, { isAirplaneMode: true });
  await openTab(app, 'Identify');

  await pressOptions(app, 'Birds');
  await getButton(app, 'Step 5: Time').click();
  await pressOptions(app, 'Night');

  await expect(getVisibleText(app, `${expectedBirds.length} matches`)).toBeVisible();
  expect(await collectResultNames(app, expectedBirds.length)).toEqual(
    new Set(expectedBirds.map(bird => bird.name)),
  );
});

test('a picked plant photo is matched by the server and opens its species', async ({ app }) => {
  const [photo] = await readGuidePhotos('baobab');
  await openPlantPhotoScreen(app);
  await pickLibraryPhotos(app, [photo]);

  await uploadPhotos(app);

  await expect(getVisibleText(app, 'Possible matches')).toBeVisible();
  const firstMatch = getButton(app, /% likely$/).first();
  await expect(firstMatch).toContainText('Baobab');
  await firstMatch.click();
  await expect(getButton(app, 'Add to checklist')).toBeVisible();
});

test('a blank photo has no confident match and leads to the plant filters', async ({ app }) => {
  await openPlantPhotoScreen(app);
  await pickLibraryPhotos(app, [await createBlankPhoto()]);

  await uploadPhotos(app);

  await expect(getVisibleText(app, 'No confident match')).toBeVisible();
  await getButton(app, 'Use the plant filters').click();
  await expect(getVisibleText(app, 'How tall was it?')).toBeVisible();
});
