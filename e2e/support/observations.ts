import type { Page } from '@playwright/test';
import { getButton } from './app';
import { openSpecies } from './guide';

/** Opens the species page and scrolls its observations section to the centre. */
export async function openObservations(page: Page, commonName: string) {
  await openSpecies(page, commonName);
  await page
    .getByRole('heading', { name: 'Where it has been seen' })
    .evaluate(heading => heading.parentElement!.scrollIntoView({ block: 'center' }));
}

export async function expandObservations(page: Page) {
  await getButton(page, 'See all records').click();
  await getButton(page, 'Zoom in').waitFor();
}
