import type { Page } from '@playwright/test';
import type { Coordinate } from '../src/types/geo';
import { buildDraft, buildDrafts, ROLLER } from '../test/checklistFactories';
import { SATARA } from '../test/factories';
import { getButton, getVisibleText, openTab, restartApp, restartAppAt } from './support/app';
import {
  chooseSpecies,
  getCountInput,
  openAddForm,
  pickSeenAt,
  scrollChecklistToEnd,
  seedChecklist,
} from './support/checklist';
import { expect, test } from './support/fixtures';
import { getSheet, listRenderedFeatures, moveCamera, tapMap } from './support/map';

const EMPTY_STATE_TEXT = 'No sightings yet. Tap + to log one.';
const NOW = new Date('2027-01-08T10:00:00+02:00');

function getMammalTotal(page: Page) {
  return page.getByRole('group', { name: /^Mammals/ });
}

async function pickPosition(page: Page, coordinate: Coordinate) {
  await getButton(page, 'Pick on map').click();
  await moveCamera(page, coordinate, 14);
  await tapMap(page, coordinate);
  await getButton(page, 'Use this spot').click();
}

test('adds 3 impala, edits the count to 5 and deletes them, updating the totals', async ({
  app,
}) => {
  await openTab(app, 'Checklist');
  await expect(getVisibleText(app, EMPTY_STATE_TEXT)).toBeVisible();

  await getButton(app, 'Add a sighting').click();
  await chooseSpecies(app, 'Impala');
  await getCountInput(app).fill('3');
  await getButton(app, 'Save').click();
  await expect(getMammalTotal(app)).toHaveAccessibleName('Mammals: 3 seen, 1 species');

  await getVisibleText(app, '× 3').click();
  await getButton(app, 'One more').click();
  await getButton(app, 'One more').click();
  await getButton(app, 'Save').click();
  await expect(getMammalTotal(app)).toHaveAccessibleName('Mammals: 5 seen, 1 species');

  await getVisibleText(app, '× 5').click();
  await getButton(app, 'Delete sighting').click();
  await getButton(app, 'Delete').click();
  await expect(getVisibleText(app, EMPTY_STATE_TEXT)).toBeVisible();
  await expect(getVisibleText(app, '0 species · 0 sightings')).toBeVisible();
});

test('shows an inline error for a count of 0 and saves nothing', async ({ app }) => {
  await openAddForm(app);
  await chooseSpecies(app, 'Impala');

  await getCountInput(app).fill('0');
  await getButton(app, 'Save').click();

  await expect(getVisibleText(app, 'Enter a number from 1 to 999')).toBeInViewport();
  await restartApp(app);
  await openTab(app, 'Checklist');
  await expect(getVisibleText(app, EMPTY_STATE_TEXT)).toBeVisible();
});

test('saves a picked date and time in park time', async ({ app }) => {
  await restartAppAt(app, NOW);
  await openAddForm(app);
  await chooseSpecies(app, 'Lion');

  await pickSeenAt(app, 'Date', '2027-01-07');
  await pickSeenAt(app, 'Time', '06:05');
  await getButton(app, 'Save').click();

  await expect(getVisibleText(app, 'Yesterday').and(app.getByRole('heading'))).toBeVisible();
  await expect(getButton(app, /^Lion/)).toContainText('06:05');
});

test('saves a position picked on the map', async ({ app }) => {
  await openAddForm(app);
  await chooseSpecies(app, 'Lion');

  await pickPosition(app, SATARA);
  await getButton(app, 'Save').click();

  await expect(getVisibleText(app, /^\d\d:\d\d · near Satara$/)).toBeVisible();
});

test('keeps an entry across a restart', async ({ app }) => {
  await restartAppAt(app, NOW);
  await openAddForm(app);
  await chooseSpecies(app, 'Lion');
  await pickSeenAt(app, 'Time', '06:05');
  await pickPosition(app, SATARA);
  await getButton(app, 'Save').click();
  const entrySummary = getVisibleText(app, '06:05 · near Satara');
  await entrySummary.waitFor();

  await restartApp(app);
  await openTab(app, 'Checklist');

  await expect(entrySummary).toBeVisible();
});

test('shows an entry on the map', async ({ app }) => {
  const seenAt = Date.parse('2020-01-07T06:05:00+02:00');
  await seedChecklist(app, [buildDraft({ count: 1, seenAt, position: SATARA })]);
  await openTab(app, 'Checklist');

  await getVisibleText(app, '06:05 · near Satara').click();
  await getButton(app, 'Show on map').click();

  await expect(getSheet(app)).toContainText('You saw 1 on 7 January 2020 at 06:05');
  await expect.poll(() => listRenderedFeatures(app, 'selected-marker')).toHaveLength(1);
});

test('keeps the notes and Save in view when a keyboard shrinks the viewport', async ({ app }) => {
  await openAddForm(app);
  const notesInput = app.getByRole('textbox', { name: 'Notes' });
  await notesInput.focus();

  await app.setViewportSize({ width: 320, height: 380 });

  await expect(notesInput).toBeInViewport({ ratio: 1 });
  await expect(getButton(app, 'Save')).toBeInViewport({ ratio: 1 });
});

test('totals 10,000 entries and scrolls the last one clear of the add button', async ({ app }) => {
  const earliestDraft = buildDraft({ species: ROLLER, seenAt: Date.parse('2020-01-01') });
  await seedChecklist(app, [...buildDrafts(9999, { position: SATARA }), earliestDraft]);
  await openTab(app, 'Checklist');
  await expect(getVisibleText(app, '3 species · 10,000 sightings')).toBeVisible();

  const addButtonBox = (await getButton(app, 'Add a sighting').boundingBox())!;
  await expect(async () => {
    await scrollChecklistToEnd(app);
    const rowBox = (await getButton(app, /^Lilac-breasted Roller/).boundingBox({ timeout: 100 }))!;
    expect(rowBox.y + rowBox.height).toBeLessThanOrEqual(addButtonBox.y);
  }).toPass({ intervals: [0] });
});
