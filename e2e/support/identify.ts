import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';
import { openContentDatabase } from '../../bench/openContentDatabase';
import { getSpeciesDetail } from '../../src/services/content/speciesQueries';
import { getButton, openTab } from './app';

const PHOTO_WIDTH = 400;
const INDEX_BUILD_TIMEOUT_MS = 150_000;

export async function pressOptions(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('radio', { name }).or(page.getByRole('checkbox', { name })).click();
  }
}

export async function openPlantPhotoScreen(page: Page) {
  await openTab(page, 'Identify');
  await pressOptions(page, 'Plants');
  await getButton(page, 'Identify from photo').click();
}

/** Returns resized copies of the pack's photos of `speciesId`. */
export async function readGuidePhotos(speciesId: string) {
  const packDirectory = process.env.PACK_DIR!;
  const { photos } = await getSpeciesDetail(await openContentDatabase(packDirectory), speciesId);
  return Promise.all(
    photos.map(({ filePath }) =>
      sharp(path.join(packDirectory, filePath)).resize(PHOTO_WIDTH).jpeg().toBuffer(),
    ),
  );
}

export function createBlankPhoto() {
  return sharp({
    create: { width: PHOTO_WIDTH, height: PHOTO_WIDTH, channels: 3, background: 'beige' },
  })
    .jpeg()
    .toBuffer();
}

export async function pickLibraryPhotos(page: Page, photos: Buffer[]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Library').click(),
  ]);
  await fileChooser.setFiles(
    photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await getButton(page, `Remove photo ${photos.length}`).waitFor();
}

/** Retries, because the server refuses uploads while it builds its index after starting. */
export async function uploadPhotos(page: Page) {
  await getButton(page, /^(Find matches|Retry)$/).click();
  await expect(async () => {
    if (await getButton(page, 'Retry').isVisible()) {
      await getButton(page, 'Retry').click();
    }
    expect(await getButton(page, 'Change photos').isVisible()).toBe(true);
  }).toPass({ timeout: INDEX_BUILD_TIMEOUT_MS });
}
