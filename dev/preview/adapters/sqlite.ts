import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { SqliteDriver } from '../../../src/types/adapters';
import { wrapSqlJsDatabase } from '../../../test/fakes/sqlJsDatabase';
import type { DeviceDisk } from './deviceDisk';

export async function createPreviewSqlite(disk: DeviceDisk): Promise<SqliteDriver> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });

  async function readBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(await (await disk.readFile(path)).arrayBuffer());
  }

  return {
    async openWritable(name) {
      const path = `/device/databases/${name}`;
      const database = new Database(disk.sizes.has(path) ? await readBytes(path) : undefined);
      return wrapSqlJsDatabase(database, () =>
        disk.writeFile(path, new Blob([new Uint8Array(database.export())])),
      );
    },
    async openReadOnly(path) {
      return wrapSqlJsDatabase(new Database(await readBytes(path)).run('PRAGMA query_only = ON'));
    },
  };
}
