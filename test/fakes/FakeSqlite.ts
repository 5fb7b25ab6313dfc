import initSqlJs from 'sql.js';
import type { SqlDatabase, SqliteDriver, SqlTransaction } from '../../src/types/adapters';
import type { FakeFileSystem } from './FakeFileSystem';
import { wrapSqlJsDatabase } from './sqlJsDatabase';

/** Real SQLite in WebAssembly. Writable databases outlive a restart of the app. */
export class FakeSqlite implements SqliteDriver {
  readonly executedStatements: string[] = [];
  /** Statements that match fail with a disk error. */
  failingPattern: RegExp | null = null;

  private readonly writableDatabases = new Map<string, SqlDatabase>();
  private readonly fileSystem: FakeFileSystem;

  constructor(fileSystem: FakeFileSystem) {
    this.fileSystem = fileSystem;
  }

  async openWritable(name: string) {
    const { Database } = await initSqlJs();
    const database = this.writableDatabases.get(name) ?? wrapSqlJsDatabase(new Database());
    this.writableDatabases.set(name, database);
    return { ...this.interceptDatabase(database), close() {} };
  }

  async openReadOnly(path: string) {
    const { Database } = await initSqlJs();
    return this.interceptDatabase(
      wrapSqlJsDatabase(new Database(this.fileSystem.readFile(path)).run('PRAGMA query_only = ON')),
    );
  }

  private interceptDatabase(database: SqlDatabase): SqlDatabase {
    return {
      query: this.interceptStatements(database.query),
      runTransaction: work =>
        database.runTransaction(({ execute }) =>
          work({ execute: this.interceptStatements(execute) }),
        ),
      close: database.close,
    };
  }

  private interceptStatements(execute: SqlTransaction['execute']): SqlTransaction['execute'] {
    return async (sql, parameters) => {
      this.executedStatements.push(sql);
      if (this.failingPattern?.test(sql)) {
        throw new Error('disk I/O error');
      }
      return execute(sql, parameters);
    };
  }
}
