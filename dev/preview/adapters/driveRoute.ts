import { listRoadSegments } from '../../../src/services/content/roadQueries';
import type { SqliteDriver } from '../../../src/types/adapters';
import type { Coordinate } from '../../../src/types/geo';
import { toCoordinate } from '../../../src/utils/geo';
import type { DeviceDisk } from './deviceDisk';

export const DRIVE_ROAD_REF = 'H4-1';

/** Reads the road from the installed pack, so that the drive follows the map. Empty without a pack. */
export async function loadDriveRoute(
  disk: DeviceDisk,
  sqlite: SqliteDriver,
): Promise<Coordinate[]> {
  const databasePath = [...disk.sizes.keys()].find(path => /\/pack\/content\/.*\.db$/.test(path));
  if (!databasePath) {
    return [];
  }
  const database = await sqlite.openReadOnly(databasePath);
  const segments = await listRoadSegments(database, DRIVE_ROAD_REF);
  database.close();
  return segments.flatMap(segment => segment.geometry.coordinates.slice(1).map(toCoordinate));
}
