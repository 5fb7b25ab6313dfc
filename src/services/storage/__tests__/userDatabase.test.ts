import { listStoredEntries, storeDrafts } from '../../../../test/checklistActions';
import { buildDraft, buildDrafts } from '../../../../test/checklistFactories';
import { createFakeDevice } from '../../../../test/fakeDevice';
import type { SqlDatabase } from '../../../types/adapters';
import { ChecklistRepository } from '../../checklist/ChecklistRepository';
import { MIGRATIONS } from '../migrations';
import { migrateDatabase, openUserDatabase } from '../userDatabase';

const ENTRY_COUNT = 400;

/** Loses every entry if it is applied in part. */
const TABLE_REBUILD_MIGRATION = [
  'CREATE TABLE rebuilt_entries AS SELECT * FROM checklist_entries',
  'DROP TABLE checklist_entries',
  'ALTER TABLE rebuilt_entries RENAME TO checklist_entries',
];
const NEXT_MIGRATIONS = [...MIGRATIONS, TABLE_REBUILD_MIGRATION];

async function createPopulatedDatabase() {
  const device = createFakeDevice();
  await storeDrafts(device, buildDrafts(ENTRY_COUNT));
  return {
    device,
    database: await openUserDatabase(device.sqlite),
    entries: await listStoredEntries(device),
  };
}

/** Returns a database whose transactions run every statement and then abort before the commit. */
function interruptBeforeCommit(database: SqlDatabase): SqlDatabase {
  return {
    ...database,
    runTransaction: work =>
      database.runTransaction(async transaction => {
        await work(transaction);
        throw new Error('Interrupted before COMMIT');
      }),
  };
}

describe('migration', () => {
  it('applies nothing to a database at the current version', async () => {
    const { sqlite } = createFakeDevice();
    await openUserDatabase(sqlite);
    sqlite.executedStatements.length = 0;

    await openUserDatabase(sqlite);

    expect(sqlite.executedStatements).toEqual(['PRAGMA user_version']);
  });

  it('completes an interrupted first migration at the next launch', async () => {
    const device = createFakeDevice();
    device.sqlite.failingPattern = /CREATE INDEX/;
    await expect(openUserDatabase(device.sqlite)).rejects.toThrow('disk I/O error');
    device.sqlite.failingPattern = null;

    await storeDrafts(device, [buildDraft()]);

    expect(await listStoredEntries(device)).toHaveLength(1);
  });

  it.each([/^CREATE/, /^DROP/, /^ALTER/, /^PRAGMA user_version =/])(
    'keeps 400 entries when it is interrupted at %s',
    async failingPattern => {
      const { device, database, entries } = await createPopulatedDatabase();
      device.sqlite.failingPattern = failingPattern;

      await expect(migrateDatabase(database, NEXT_MIGRATIONS)).rejects.toThrow('disk I/O error');

      expect(entries).toHaveLength(ENTRY_COUNT);
      expect(await listStoredEntries(device)).toEqual(entries);
    },
  );

  it('keeps 400 entries when an interrupted migration is repeated', async () => {
    const { database, entries } = await createPopulatedDatabase();
    await expect(migrateDatabase(interruptBeforeCommit(database), NEXT_MIGRATIONS)).rejects.toThrow(
      'Interrupted',
    );

    await migrateDatabase(database, NEXT_MIGRATIONS);

    expect(await database.query('PRAGMA user_version')).toEqual([
      { user_version: NEXT_MIGRATIONS.length },
    ]);
    expect(await new ChecklistRepository(database).listEntries(0, ENTRY_COUNT)).toEqual(entries);
  });

  it('rejects the database of a newer app without recreating it', async () => {
    const { device, database, entries } = await createPopulatedDatabase();
    await migrateDatabase(database, NEXT_MIGRATIONS);

    await expect(openUserDatabase(device.sqlite)).rejects.toThrow('newer than the supported');

    expect(await new ChecklistRepository(database).listEntries(0, ENTRY_COUNT)).toEqual(entries);
  });
});

describe('interrupted write', () => {
  it.each<[string, (repository: ChecklistRepository, entryId: string) => Promise<void>]>([
    ['addEntry', repository => repository.addEntry(buildDraft())],
    ['updateEntry', (repository, entryId) => repository.updateEntry(entryId, buildDraft())],
    ['deleteEntry', (repository, entryId) => repository.deleteEntry(entryId)],
  ])('leaves 400 entries unchanged during %s', async (_, executeWrite) => {
    const { device, database, entries } = await createPopulatedDatabase();
    const repository = new ChecklistRepository(interruptBeforeCommit(database));

    await expect(executeWrite(repository, entries[0].id)).rejects.toThrow('Interrupted');

    expect(await listStoredEntries(device)).toEqual(entries);
  });
});
