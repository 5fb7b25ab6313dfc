import type { Page } from '@playwright/test';
import type { LoggedSpecies } from '../../src/types/checklist';
import { DAY_MS, setParkTime } from '../../src/utils/parkTime';
import { buildDraft, buildDrafts, LION, ROLLER } from '../../test/checklistFactories';
import { SATARA, SKUKUZA } from '../../test/factories';
import { getButton, getVisibleText, openTab, restartAppAt, simulateDevice } from '../support/app';
import { captureState } from '../support/capture';
import {
  chooseSpecies,
  editUserDatabase,
  getCountInput,
  openAddForm,
  pickSeenAt,
  scrollChecklistToEnd,
  seedChecklist,
} from '../support/checklist';
import { test } from '../support/fixtures';
import { tapMap } from '../support/map';

const SUNSET_DAM = { lat: -25.11605, lon: 31.91177 };
const HORNBILL: LoggedSpecies = {
  id: 'southern-yellow-billed-hornbill',
  commonName: 'Southern Yellow-billed Hornbill',
  category: 'bird',
};
const REMOVED_SPECIES: LoggedSpecies = {
  id: 'not-in-pack',
  commonName: 'Bushveld Lizard',
  category: 'reptile',
};

/** The app's today is the real yesterday, so that no seeded time is in the future. */
function getTimestamp(daysAgo: number, time: string) {
  return setParkTime(Date.now() - (daysAgo + 1) * DAY_MS, time);
}

async function restartAppAtParkTime(page: Page, time: string) {
  await restartAppAt(page, new Date(getTimestamp(0, time)));
}

test('checklist entries', async ({ app }) => {
  await openTab(app, 'Checklist');
  await captureState(app, 'checklist-empty');
  await seedChecklist(app, [
    buildDraft({ count: 24, seenAt: getTimestamp(0, '07:12'), position: SUNSET_DAM }),
    buildDraft({ species: ROLLER, count: 2, seenAt: getTimestamp(0, '06:48'), position: SKUKUZA }),
    buildDraft({ species: LION, seenAt: getTimestamp(1, '16:30'), position: SATARA }),
    buildDraft({ species: REMOVED_SPECIES, seenAt: getTimestamp(1, '11:05') }),
    buildDraft({
      species: HORNBILL,
      count: 120,
      seenAt: getTimestamp(110, '06:05'),
      position: { lat: -23.45, lon: 31.2 },
      notes: 'Feeding on termites in the road after the first rain.',
    }),
  ]);
  await restartAppAtParkTime(app, '10:00');
  await openTab(app, 'Checklist');
  await captureState(app, 'checklist-grouped');
  await scrollChecklistToEnd(app);
  await captureState(app, 'checklist-last-row');
  await getButton(app, /^Southern Yellow/).click();
  await captureState(app, 'checklist-form-edit');
  await getButton(app, 'Delete sighting').click();
  await captureState(app, 'checklist-delete-confirmation');
  await getButton(app, 'Cancel').click();
  await getButton(app, 'Show on map').click();
  await captureState(app, 'checklist-entry-on-map');
  await openTab(app, 'Checklist');
  await getButton(app, /^Bushveld Lizard/).click();
  await captureState(app, 'checklist-form-removed-species');
  await getButton(app, /^Species: /).click();
  await captureState(app, 'checklist-species-picker');
  await app.getByRole('searchbox').fill('hornbil grownd');
  await captureState(app, 'checklist-species-picker-corrected');
  await app.getByRole('searchbox').fill('zzz');
  await captureState(app, 'checklist-species-picker-none');
  await seedChecklist(app, buildDrafts(1200, { count: 999, seenAt: getTimestamp(0, '07:12') }));
  await openTab(app, 'Checklist');
  await captureState(app, 'checklist-large-totals');
});

test('checklist form', async ({ app }) => {
  await restartAppAtParkTime(app, '10:00');
  await openAddForm(app);
  await captureState(app, 'checklist-form-location-off');
  await getCountInput(app).fill('0');
  await pickSeenAt(app, 'Time', '17:00');
  await getButton(app, 'Save').click();
  await captureState(app, 'checklist-validation-errors');
  await getButton(app, 'Pick on map').click();
  await captureState(app, 'checklist-map-pick-start');
  await tapMap(app, SATARA);
  await captureState(app, 'checklist-map-pick');
  await getButton(app, 'Use this spot').click();
  await getButton(app, 'Back').click();
  await captureState(app, 'checklist-discard-confirmation');
});

test('checklist positions', async ({ app }) => {
  await restartAppAtParkTime(app, '10:00');
  await openAddForm(app);
  await chooseSpecies(app, 'Leopard');
  await getButton(app, 'Turn on location').click();
  await getVisibleText(app, 'From your GPS position').waitFor();
  await captureState(app, 'checklist-form');
  await pickSeenAt(app, 'Time', '06:05');
  await getButton(app, 'Use GPS now').scrollIntoViewIfNeeded();
  await captureState(app, 'checklist-form-back-dated');
  await simulateDevice(app, { gpsMode: 'signalLost' });
  await restartAppAtParkTime(app, '10:13');
  await openAddForm(app);
  await getButton(app, /^Use position from/).click();
  await captureState(app, 'checklist-form-stale-position');
});

test('checklist database errors', async ({ app }) => {
  await editUserDatabase(app, database =>
    database.query(`CREATE TRIGGER reject_insert BEFORE INSERT ON checklist_entries
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`),
  );
  await openAddForm(app);
  await chooseSpecies(app, 'Lion');
  await getButton(app, 'Save').click();
  await captureState(app, 'checklist-save-failed');
  await editUserDatabase(app, database => database.query('DROP TABLE checklist_entries'));
  await openTab(app, 'Checklist');
  await captureState(app, 'checklist-read-failed');
});
