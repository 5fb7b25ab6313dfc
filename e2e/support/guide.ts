import type { Page } from '@playwright/test';
import { getButton, openTab } from './app';

export async function openSpecies(page: Page, commonName: string) {
  await openTab(page, 'Guide');
  await page.getByRole('searchbox').fill(commonName);
  await getButton(page, new RegExp(`^${commonName},`)).click();
  await page.getByRole('heading', { name: commonName, exact: true }).waitFor();
  // A trial click waits until the screen accepts touches.
  await getButton(page, 'Back').click({ trial: true });
}

export async function playFirstCall(page: Page) {
  await getButton(page, 'Play call').click();
  await getButton(page, 'Play the call').click();
}

export async function openFirstPhoto(page: Page) {
  await getButton(page, /^Enlarge photo 1 /).tap();
  await getButton(page, 'Close photo').click({ trial: true });
}
