import type { Database } from 'sql.js';
import type { SqlDatabase, SqlValue } from '../../src/types/adapters';

/** Adapts sql.js with op-sqlite's behaviour: transactions queue, and plain queries bypass the queue. */
export function wrapSqlJsDatabase(
  database: Database,
  afterCommit?: () => Promise<void>,
): SqlDatabase {
  let lastTransaction = Promise.resolve();

  async function execute<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = database.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    query: execute,
    runTransaction(work) {
      const transaction = lastTransaction.then(async () => {
        database.run('BEGIN');
        try {
          await work({ execute });
          database.run('COMMIT');
        } catch (error) {
          database.run('ROLLBACK');
          throw error;
        }
        await afterCommit?.();
      });
      // The caller receives the rejection; the queue only needs to know that the transaction ended.
      lastTransaction = transaction.catch(() => {});
      return transaction;
    },
    close: () => database.close(),
  };
}
