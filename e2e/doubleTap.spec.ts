import type { Locator } from '@playwright/test';
import { getButton } from './support/app';
import { expect, test } from './support/fixtures';
import { openSpecies } from './support/guide';

/** Runs in the page, so that a busy machine cannot delay the second tap. */
async function doubleTap(control: Locator) {
  await control.click({ trial: true });
  await control.evaluate(async element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    for (const delayMs of [150, 500]) {
      (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
  });
}

test('a double tap on "Add to checklist" leaves the form open', async ({ app }) => {
  await openSpecies(app, 'Aardvark');

  await doubleTap(getButton(app, 'Add to checklist'));

  await expect(getButton(app, 'Save')).toBeVisible();
});

test('a double tap on Download does not pause it', async ({ page }) => {
  await page.route('**/pack/map/**', () => {});
  await page.goto('/');

  await doubleTap(getButton(page, /^Download/));

  await expect(getButton(page, 'Pause')).toBeVisible();
});
