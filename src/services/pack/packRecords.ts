import type { SqlDatabase, SqlValue } from '../../types/adapters';
import type { PackManifest } from '../../types/api';
import type { ByteProgress, InstalledPack } from '../../types/pack';
import { sumValues } from '../../utils/math';

export type PendingState = 'downloading' | 'paused' | 'failed';

export interface PendingPack {
  manifest: PackManifest;
  state: PendingState;
}

export interface PackRecords {
  active: InstalledPack | null;
  pending: PendingPack | null;
}

interface PackRow {
  role: keyof PackRecords;
  manifest: string;
  state: PendingState;
  downloadedAt: number;
}

const REPLACE_RECORD_SQL = `INSERT OR REPLACE INTO content_packs
  (role, version, manifest, state, bytes_done, bytes_total, downloaded_at)
  VALUES (?, ?, ?, ?, ?, ?, ?)`;

export async function readPackRecords(database: SqlDatabase): Promise<PackRecords> {
  const rows = await database.query<PackRow>(
    'SELECT role, manifest, state, downloaded_at AS downloadedAt FROM content_packs',
  );
  const active = rows.find(row => row.role === 'active');
  const pending = rows.find(row => row.role === 'pending');
  return {
    active: active
      ? { manifest: JSON.parse(active.manifest), downloadedAt: active.downloadedAt }
      : null,
    pending: pending ? { manifest: JSON.parse(pending.manifest), state: pending.state } : null,
  };
}

/** Never rejects: on a full disk the write fails, and the download reports the missing space. */
function writePendingRecord(
  database: SqlDatabase,
  sql: string,
  parameters?: SqlValue[],
): Promise<void> {
  return database
    .runTransaction(transaction => transaction.execute(sql, parameters))
    .catch(error => console.warn('Cannot write the pending pack record', error));
}

export function savePendingPack(
  database: SqlDatabase,
  { manifest, state }: PendingPack,
  { bytesDone, bytesTotal }: ByteProgress,
): Promise<void> {
  return writePendingRecord(database, REPLACE_RECORD_SQL, [
    'pending',
    manifest.version,
    JSON.stringify(manifest),
    state,
    bytesDone,
    bytesTotal,
    null,
  ]);
}

export function markPendingPackPaused(database: SqlDatabase): Promise<void> {
  return writePendingRecord(
    database,
    "UPDATE content_packs SET state = 'paused' WHERE role = 'pending'",
  );
}

/** Switches to `pack` in one transaction. */
export function activatePack(
  database: SqlDatabase,
  { manifest, downloadedAt }: InstalledPack,
): Promise<void> {
  const byteCount = sumValues(manifest.files.map(file => file.size));
  return database.runTransaction(async transaction => {
    await transaction.execute("DELETE FROM content_packs WHERE role = 'pending'");
    await transaction.execute(REPLACE_RECORD_SQL, [
      'active',
      manifest.version,
      JSON.stringify(manifest),
      'ready',
      byteCount,
      byteCount,
      downloadedAt,
    ]);
  });
}
