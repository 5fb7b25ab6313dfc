import type { SqlDatabase, SqlValue } from '../../types/adapters';

/**
 * Runs a query whose only column, `value`, is a `json_object(...)`, and parses each row. SQLite
 * thereby does the renaming of columns and the nesting of JSON columns.
 */
export async function queryObjects<Item>(
  database: SqlDatabase,
  sql: string,
  parameters?: SqlValue[],
): Promise<Item[]> {
  const rows = await database.query<{ value: string }>(sql, parameters);
  return rows.map(row => JSON.parse(row.value));
}
