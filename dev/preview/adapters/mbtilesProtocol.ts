import type { AddProtocolAction } from 'maplibre-gl';
import type { SqlDatabase, SqliteDriver } from '../../../src/types/adapters';

async function readTileJson(database: SqlDatabase, url: string): Promise<object> {
  const rows = await database.query<{ name: string; value: string }>('SELECT * FROM metadata');
  const metadata = Object.fromEntries(rows.map(row => [row.name, row.value]));
  return {
    tiles: [`${url}?{z}/{x}/{y}`],
    minzoom: Number(metadata.minzoom),
    maxzoom: Number(metadata.maxzoom),
    bounds: metadata.bounds.split(',').map(Number),
  };
}

async function readTile(database: SqlDatabase, tileId: string): Promise<ArrayBuffer> {
  const [zoom, column, row] = tileId.split('/').map(Number);
  const [tile] = await database.query<{ tile_data: Uint8Array<ArrayBuffer> }>(
    'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
    [zoom, column, 2 ** zoom - 1 - row],
  );
  if (!tile) {
    return new ArrayBuffer(0);
  }
  return new Response(
    new Blob([tile.tile_data]).stream().pipeThrough(new DecompressionStream('gzip')),
  ).arrayBuffer();
}

/** Handles the `mbtiles://` URLs that MapLibre Native supports by itself. */
export function createMbtilesProtocol(sqlite: SqliteDriver): AddProtocolAction {
  const databases = new Map<string, Promise<SqlDatabase>>();

  return async ({ url }) => {
    const [path, tileId] = decodeURI(url.replace('mbtiles://', '')).split('?');
    const database = databases.get(path) ?? sqlite.openReadOnly(path);
    databases.set(path, database);
    return {
      data: tileId
        ? await readTile(await database, tileId)
        : await readTileJson(await database, url),
    };
  };
}
