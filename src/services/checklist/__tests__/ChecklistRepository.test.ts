import { ZodError } from 'zod';
import { listStoredEntries, openRepository, storeDrafts } from '../../../../test/checklistActions';
import { buildDraft, buildDrafts, IMPALA, LION, ROLLER } from '../../../../test/checklistFactories';
import { SATARA } from '../../../../test/factories';
import { createFakeDevice } from '../../../../test/fakeDevice';
import type { ChecklistDraft } from '../../../types/checklist';
import { DAY_MS, HOUR_MS } from '../../../utils/parkTime';
import { openUserDatabase } from '../../storage/userDatabase';
import type { ChecklistRepository } from '../ChecklistRepository';

const UUID_V4_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;

async function createChecklist(drafts: ChecklistDraft[] = []) {
  const device = createFakeDevice();
  await storeDrafts(device, drafts);
  return {
    device,
    repository: await openRepository(device),
    entries: await listStoredEntries(device),
  };
}

describe('writes', () => {
  it('stores every field of a draft', async () => {
    const draft = buildDraft({ count: 24, position: SATARA, notes: `"Ram" at N'wanetsi\n🦌` });

    const { entries } = await createChecklist([draft]);

    expect(entries).toEqual([
      { ...draft, id: expect.any(String), createdAt: Date.now(), updatedAt: Date.now() },
    ]);
  });

  it('gives each entry a version 4 UUID', async () => {
    const { entries } = await createChecklist(buildDrafts(100));

    expect(entries.filter(entry => UUID_V4_PATTERN.test(entry.id))).toHaveLength(100);
  });

  it('changes only the edited entry, and its updatedAt but not its createdAt', async () => {
    const { device, repository, entries } = await createChecklist(
      buildDrafts(2, { position: SATARA }),
    );
    jest.advanceTimersByTime(HOUR_MS);
    const draft = buildDraft({ species: ROLLER, count: 5 });

    await repository.updateEntry(entries[0].id, draft);

    expect(await listStoredEntries(device)).toEqual([
      { ...entries[0], ...draft, updatedAt: Date.now() },
      entries[1],
    ]);
  });

  it('rejects an update of an unknown entryId', async () => {
    const { repository } = await createChecklist();

    await expect(repository.updateEntry('unknown', buildDraft())).rejects.toThrow(
      'entryId unknown',
    );
  });

  it('deletes only the given entry', async () => {
    const { device, repository, entries } = await createChecklist(buildDrafts(2));

    await repository.deleteEntry(entries[0].id);

    expect(await listStoredEntries(device)).toEqual([entries[1]]);
  });
});

describe('validation', () => {
  it.each<[string, Partial<ChecklistDraft>]>([
    ['no species', { species: undefined }],
    ['a count of 0', { count: 0 }],
    ['a count of 1000', { count: 1000 }],
    ['a fractional count', { count: 1.5 }],
    ['a count of NaN', { count: NaN }],
    ['a time 1 ms in the future', { seenAt: Date.parse('2027-01-08T10:00:00.001+02:00') }],
    ['notes of 501 characters', { notes: 'a'.repeat(501) }],
    ['a latitude of 91', { position: { lat: 91, lon: 31 } }],
  ])('rejects %s on add and on update', async (_, overrides) => {
    const { device, repository, entries } = await createChecklist([buildDraft()]);

    await expect(repository.addEntry(buildDraft(overrides))).rejects.toThrow(ZodError);
    await expect(repository.updateEntry(entries[0].id, buildDraft(overrides))).rejects.toThrow(
      ZodError,
    );

    expect(await listStoredEntries(device)).toEqual(entries);
  });

  it('accepts a count of 999 and notes of 500 code points', async () => {
    const { entries } = await createChecklist([
      buildDraft({ count: 999, notes: '🦁'.repeat(500) }),
    ]);

    expect(entries).toHaveLength(1);
  });
});

describe('reads', () => {
  it('pages entries of equal time without gaps, last added first', async () => {
    const { repository } = await createChecklist([1, 2, 3].map(count => buildDraft({ count })));

    const pages = [await repository.listEntries(0, 2), await repository.listEntries(2, 2)];

    expect(pages.map(page => page.map(entry => entry.count))).toEqual([[3, 2], [1]]);
  });

  it('totals each species, most recently logged first', async () => {
    const { repository } = await createChecklist([
      buildDraft({ count: 3 }),
      buildDraft({ count: 4 }),
    ]);
    jest.advanceTimersByTime(HOUR_MS);
    await repository.addEntry(buildDraft({ species: LION, seenAt: Date.now() - DAY_MS }));

    expect(await repository.listSpeciesTotals()).toEqual([
      { speciesId: LION.id, category: 'mammal', entryCount: 1, individualCount: 1 },
      { speciesId: IMPALA.id, category: 'mammal', entryCount: 2, individualCount: 7 },
    ]);
  });

  it.each<[string, (repository: ChecklistRepository) => Promise<unknown>]>([
    ['INDEX checklist_entries_by_time', repository => repository.listEntries(0, 1)],
    ['COVERING INDEX checklist_entries_by_species', repository => repository.listSpeciesTotals()],
  ])('scans using %s', async (expectedIndex, runQuery) => {
    const { device, repository } = await createChecklist();
    const database = await openUserDatabase(device.sqlite);
    await runQuery(repository);

    const [step] = await database.query<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${device.sqlite.executedStatements.at(-1)}`,
    );

    expect(step.detail).toContain(expectedIndex);
  });
});
