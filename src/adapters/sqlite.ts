import { type DB, open, type Transaction } from '@op-engineering/op-sqlite';
import type { SqlDatabase, SqliteDriver, SqlTransaction, SqlValue } from '../types/adapters';

function wrapExecutor(executor: Pick<Transaction, 'execute'>): SqlTransaction['execute'] {
  return async <Row>(sql: string, parameters?: SqlValue[]) =>
    (await executor.execute(sql, parameters)).rows as Row[];
}

function wrapDatabase(database: DB): SqlDatabase {
  return {
    query: wrapExecutor(database),
    runTransaction: work =>
      database.transaction(async transaction => {
        await work({ execute: wrapExecutor(transaction) });
      }),
    close: () => database.close(),
  };
}

/** `open` throws on an option whose value is `undefined`, so each call lists only its own options. */
export const sqlite: SqliteDriver = {
  openWritable: async name => wrapDatabase(open({ name })),
  async openReadOnly(path) {
    const separatorIndex = path.lastIndexOf('/');
    const location = path.slice(0, separatorIndex);
    return wrapDatabase(open({ name: path.slice(separatorIndex + 1), location, readOnly: true }));
  },
};
