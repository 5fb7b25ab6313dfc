import type { SqlDatabase, SqlValue } from '../../types/adapters';
import type { ChecklistDraft, ChecklistEntry, SpeciesTotal } from '../../types/checklist';
import { queryObjects } from '../content/queryObjects';
import { entrySchema } from './entrySchema';

/** A version 4 UUID. SQLite supplies the random bytes, because Hermes has no `crypto`. */
const UUID_SQL = `lower(
  hex(randomblob(4)) || '-' || hex(randomblob(2)) || '-4' || substr(hex(randomblob(2)), 2) || '-' ||
  substr('89ab', 1 + (random() & 3), 1) || substr(hex(randomblob(2)), 2) || '-' ||
  hex(randomblob(6))
)`;

const SELECT_ENTRIES_SQL = `SELECT json_object(
  'id', id,
  'species', json_object('id', species_id, 'commonName', species_name, 'category', category),
  'position', iif(lat IS NULL, NULL, json_object('lat', lat, 'lon', lon)),
  'count', count, 'seenAt', seen_at, 'notes', notes,
  'createdAt', created_at, 'updatedAt', updated_at
) AS value FROM checklist_entries`;

const DRAFT_COLUMNS = 'species_id, species_name, category, count, seen_at, lat, lon, notes';
const DRAFT_PLACEHOLDERS = '?, ?, ?, ?, ?, ?, ?, ?';

/** Returns the values of `DRAFT_COLUMNS`. Throws a ZodError if `draft` violates `entrySchema`. */
function toColumnValues(draft: ChecklistDraft): SqlValue[] {
  const { species, count, seenAt, position, notes } = entrySchema.parse(draft);
  const { lat, lon } = position ?? { lat: null, lon: null };
  return [species.id, species.commonName, species.category, count, seenAt, lat, lon, notes];
}

/** The checklist table of the user database. Each write is one transaction. */
export class ChecklistRepository {
  private readonly database: SqlDatabase;

  constructor(database: SqlDatabase) {
    this.database = database;
  }

  /** Returns one page of entries, latest `seenAt` first. */
  listEntries(offset: number, limit: number): Promise<ChecklistEntry[]> {
    return queryObjects(
      this.database,
      `${SELECT_ENTRIES_SQL} ORDER BY seen_at DESC, rowid DESC LIMIT ? OFFSET ?`,
      [limit, offset],
    );
  }

  async getEntry(entryId: string): Promise<ChecklistEntry> {
    const [entry] = await queryObjects<ChecklistEntry>(
      this.database,
      `${SELECT_ENTRIES_SQL} WHERE id = ?`,
      [entryId],
    );
    if (!entry) {
      throw new Error(`Cannot read entryId ${entryId}: no such checklist entry`);
    }
    return entry;
  }

  /** Returns one total for each logged species, most recently logged first. */
  listSpeciesTotals(): Promise<SpeciesTotal[]> {
    return this.database.query(
      `SELECT species_id AS speciesId, category, count(*) AS entryCount,
         sum(count) AS individualCount
       FROM checklist_entries GROUP BY species_id ORDER BY max(created_at) DESC`,
    );
  }

  async addEntry(draft: ChecklistDraft): Promise<void> {
    const now = Date.now();
    const parameters = [...toColumnValues(draft), now, now];
    await this.database.runTransaction(transaction =>
      transaction.execute(
        `INSERT INTO checklist_entries (id, ${DRAFT_COLUMNS}, created_at, updated_at)
         VALUES (${UUID_SQL}, ${DRAFT_PLACEHOLDERS}, ?, ?)`,
        parameters,
      ),
    );
  }

  async updateEntry(entryId: string, draft: ChecklistDraft): Promise<void> {
    const parameters = [...toColumnValues(draft), Date.now(), entryId];
    await this.database.runTransaction(async transaction => {
      const updatedRows = await transaction.execute<{ id: string }>(
        `UPDATE checklist_entries SET (${DRAFT_COLUMNS}) = (${DRAFT_PLACEHOLDERS}), updated_at = ?
         WHERE id = ? RETURNING id`,
        parameters,
      );
      if (updatedRows.length === 0) {
        throw new Error(`Cannot update entryId ${entryId}: no such checklist entry`);
      }
    });
  }

  deleteEntry(entryId: string): Promise<void> {
    return this.database.runTransaction(transaction =>
      transaction.execute('DELETE FROM checklist_entries WHERE id = ?', [entryId]),
    );
  }
}
