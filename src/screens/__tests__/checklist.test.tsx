import { screen } from '@testing-library/react-native';
import {
  enterText,
  listStoredEntries,
  renderChecklist,
  startImpalaEntry,
  storeDrafts,
} from '../../../test/checklistActions';
import { buildDraft, buildDrafts, LION, ROLLER } from '../../../test/checklistFactories';
import { buildSpecies, SATARA } from '../../../test/factories';
import { installTestPack } from '../../../test/fakeDevice';
import { advanceTime, openTab, pressButton, renderApp, restartApp } from '../../../test/renderApp';
import { buildTestPack } from '../../../test/testPack';

const EMPTY_STATE_TEXT = 'No sightings yet. Tap + to log one.';

describe('list', () => {
  it('shows the empty state without entries', async () => {
    await renderChecklist();

    expect(screen.getByText(EMPTY_STATE_TEXT)).toBeVisible();
  });

  it('shows the park time, nearest place and count of an entry', async () => {
    await renderChecklist([
      buildDraft({ count: 24, seenAt: Date.parse('2027-01-08T05:12:00Z'), position: SATARA }),
    ]);

    expect(screen.getByText('07:12 · near Satara')).toBeVisible();
    expect(screen.getByText('× 24')).toBeVisible();
  });

  it('groups entries by park calendar day', async () => {
    const times = ['2027-01-07T21:59:00Z', '2027-01-08T06:00:00Z', '2027-01-07T22:00:00Z'];

    await renderChecklist(times.map(time => buildDraft({ seenAt: Date.parse(time) })));

    const texts = screen.getAllByText(/^(Today|Yesterday|\d\d:\d\d)$/);
    expect(texts.map(text => text.props.children)).toEqual([
      'Today',
      '08:00',
      '00:00',
      'Yesterday',
      '23:59',
    ]);
  });

  it('totals individuals and species for each category', async () => {
    await renderChecklist([
      ...buildDrafts(3, { count: 4 }),
      buildDraft({ species: ROLLER, count: 2 }),
    ]);

    expect(screen.getByText('3 species · 4 sightings')).toBeVisible();
    expect(screen.getByLabelText('Mammals: 12 seen, 2 species')).toBeVisible();
    expect(screen.getByLabelText('Birds: 2 seen, 1 species')).toBeVisible();
    expect(screen.getByLabelText('Frogs: 0 seen, 0 species')).toBeVisible();
  });

  it('shows an entry on the map', async () => {
    const device = await renderChecklist([buildDraft({ count: 3, position: SATARA })]);
    await pressButton(/^Impala/);

    await pressButton('Show on map');

    expect(screen.getByText('You saw 3 on 8 January 2027 at 10:00')).toBeOnTheScreen();
    expect(device.map.cameraCommands.at(-1)?.center.lon).toBeCloseTo(SATARA.lon);
  });

  it("closes an entry's map sheet on leaving the map, where the entry can change", async () => {
    await renderChecklist([buildDraft({ position: SATARA })]);
    await pressButton(/^Impala/);
    await pressButton('Show on map');

    await openTab('Checklist');
    await advanceTime(1000);
    await openTab('Map');

    expect(screen.queryByText(/^You saw/)).toBeNull();
  });
});

describe('stored data', () => {
  async function renderWithoutLionInPack() {
    const device = await renderChecklist([
      ...buildDrafts(399),
      buildDraft({ species: LION, count: 7 }),
    ]);
    await installTestPack(device, await buildTestPack({ species: [buildSpecies()] }));
    await restartApp(device);
    await openTab('Checklist');
    return device;
  }

  async function renderWithFailingReads(failingPattern: RegExp) {
    const device = await renderApp();
    await storeDrafts(device, buildDrafts(400));
    device.sqlite.failingPattern = failingPattern;
    await openTab('Checklist');
    return device;
  }

  it('is not read at launch', async () => {
    const { sqlite } = await renderApp();

    expect(sqlite.executedStatements.filter(sql => sql.includes('FROM checklist_entries'))).toEqual(
      [],
    );
  });

  it('is never sent to the server', async () => {
    const { server } = await renderChecklist();
    server.requests.length = 0;

    await startImpalaEntry();
    await pressButton('Save');
    await pressButton(/^Impala/);
    await enterText('Notes', 'At the dam');
    await pressButton('Save');
    await pressButton(/^Impala/);
    await pressButton('Delete sighting');
    await pressButton('Delete');

    expect(screen.getByText(EMPTY_STATE_TEXT)).toBeVisible();
    expect(server.requests).toEqual([]);
  });

  it('keeps the name and totals of a species that a new pack lacks', async () => {
    await renderWithoutLionInPack();

    expect(screen.getByRole('button', { name: 'Lion, 7 seen, 10:00' })).toBeVisible();
    expect(screen.getByText('2 species · 400 sightings')).toBeVisible();
    expect(screen.getByLabelText('Mammals: 406 seen, 2 species')).toBeVisible();
  });

  it('keeps an entry editable when a new pack lacks its species', async () => {
    const device = await renderWithoutLionInPack();
    await pressButton(/^Lion, 7 seen/);
    expect(screen.getByText('No longer in the guide')).toBeVisible();

    await pressButton('One more');
    await pressButton('Save');

    expect((await listStoredEntries(device))[0]).toMatchObject({ species: LION, count: 8 });
  });

  it.each([
    ['entries', /ORDER BY seen_at/],
    ['totals', /GROUP BY species_id/],
  ])('shows an error instead of an empty list when the %s cannot be read', async (_, pattern) => {
    await renderWithFailingReads(pattern);

    expect(screen.getByText('Couldn’t read your checklist')).toBeVisible();
    expect(screen.queryByText(EMPTY_STATE_TEXT)).toBeNull();
  });

  it('shows every entry after a successful Retry', async () => {
    const device = await renderWithFailingReads(/checklist_entries/);
    device.sqlite.failingPattern = null;

    await pressButton('Retry');

    expect(screen.getByText('2 species · 400 sightings')).toBeVisible();
  });

  it('offers Retry instead of a blank form when an entry cannot be read', async () => {
    const { sqlite } = await renderChecklist([buildDraft({ count: 3 })]);
    sqlite.failingPattern = /checklist_entries/;
    await pressButton(/^Impala/);
    sqlite.failingPattern = null;

    await pressButton('Retry');

    expect(screen.getByLabelText('How many')).toHaveDisplayValue('3');
  });
});
