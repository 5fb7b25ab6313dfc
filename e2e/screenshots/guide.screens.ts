import type { Page } from '@playwright/test';
import { getButton, openTab } from '../support/app';
import { captureState } from '../support/capture';
import { test } from '../support/fixtures';
import { openFirstPhoto, openSpecies } from '../support/guide';
import { doubleTapAt } from '../support/touch';

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
}

test('guide', async ({ app }) => {
  await openTab(app, 'Guide');
  await captureState(app, 'guide-all');
  await getButton(app, /^Mammals/).click();
  await captureState(app, 'guide-category');
  await app.getByRole('searchbox').fill('plover');
  await captureState(app, 'guide-other-categories');
  await getButton(app, /other matches$/).click();
  await captureState(app, 'guide-results');
  await app.getByRole('searchbox').fill('lepard');
  await captureState(app, 'guide-corrected');
  await app.getByRole('searchbox').fill('penguin');
  await captureState(app, 'guide-no-results');
});

test('species page and photo viewer', async ({ app }) => {
  await openSpecies(app, 'Leopard');
  await getButton(app, 'Add to checklist').click();
  await getButton(app, /^Save/).click();
  await captureState(app, 'species-sighting-saved');
  await app.getByText('Sighting saved').waitFor({ state: 'detached' });
  await captureState(app, 'species-photos');
  await openFirstPhoto(app);
  await captureState(app, 'species-photo-viewer');
  const { width, height } = app.viewportSize()!;
  await doubleTapAt(app, { x: width * 0.75, y: height / 2 });
  await captureState(app, 'species-photo-zoomed');
  await getButton(app, 'Close photo').click();
  await scrollToHeading(app, 'Similar species');
  await captureState(app, 'species-similar');
  await scrollToHeading(app, 'Family');
  await captureState(app, 'species-family');
  await getButton(app, 'Back').click();
  await captureState(app, 'guide-seen');
});

test('species call', async ({ app }) => {
  await openSpecies(app, 'Impala');
  await getButton(app, 'Play call').click();
  await captureState(app, 'species-call-notice');
  await getButton(app, 'Play the call').click();
  await captureState(app, 'species-call-playing');
  await getButton(app, 'Back').click();
  await openSpecies(app, 'Lion');
  await app.evaluate(() => {
    HTMLMediaElement.prototype.play = () => Promise.reject(new Error('No audio output'));
  });
  await getButton(app, 'Play call').click();
  await app.getByText('This call could not be played.').scrollIntoViewIfNeeded();
  await captureState(app, 'species-call-failed');
});

test('species variants', async ({ app }) => {
  const commonNamesByState = {
    'species-no-photo': 'Leopard Orchid',
    'species-no-call': 'Red Bushwillow',
    'species-warning': 'Mozambique Spitting Cobra',
    'species-long-name': 'Southern Yellow-billed Hornbill',
  };
  for (const [state, commonName] of Object.entries(commonNamesByState)) {
    await openSpecies(app, commonName);
    await captureState(app, state);
    await getButton(app, 'Back').click();
  }
});
