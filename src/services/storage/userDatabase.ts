import type { SqlDatabase, SqliteDriver } from '../../types/adapters';
import { MIGRATIONS } from './migrations';

export const USER_DATABASE_NAME = 'veldmark.db';

/** Applies each missing migration in its own transaction, so that an interruption loses nothing. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: typeof MIGRATIONS,
): Promise<void> {
  const [{ user_version: storedVersion }] = await database.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database user_version ${storedVersion} is newer than the supported ${migrations.length}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await database.runTransaction(async transaction => {
      for (const statement of migrations[version]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}

/** Opens the database of the checklist, caches and preferences. It is never deleted or recreated. */
export async function openUserDatabase(sqlite: SqliteDriver): Promise<SqlDatabase> {
  const database = await sqlite.openWritable(USER_DATABASE_NAME);
  try {
    await migrateDatabase(database, MIGRATIONS);
  } catch (error) {
    database.close();
    throw error;
  }
  return database;
}
