import type { SqlDatabase } from '../../types/adapters';
import type { Road, RoadSegment } from '../../types/park';
import { queryObjects } from './queryObjects';

const SELECT_SEGMENTS_SQL = `SELECT json_object(
  'id', id, 'roadName', road_name, 'kmIndex', km_index, 'geometry', json(geometry),
  'counts', json_object(
    'lion', lion_count, 'leopard', leopard_count, 'cheetah', cheetah_count,
    'buffalo', buffalo_count, 'wildDog', wild_dog_count
  ),
  'quantileBin', quantile_bin, 'sinceYear', since_year
) AS value FROM road_segments`;

/** Returns the numbered public roads in natural order, without geometry. */
export function listRoads(database: SqlDatabase): Promise<Road[]> {
  return queryObjects(
    database,
    `SELECT json_object(
      'ref', ref, 'name', name, 'surface', surface, 'lengthKm', length_km,
      'searchKeys', json(search_keys)
    ) AS value FROM roads ORDER BY sort_key`,
  );
}

export function listRoadSegments(database: SqlDatabase, roadRef: string): Promise<RoadSegment[]> {
  return queryObjects(database, `${SELECT_SEGMENTS_SQL} WHERE road_name = ? ORDER BY km_index`, [
    roadRef,
  ]);
}

export async function findRoadSegment(
  database: SqlDatabase,
  segmentId: number,
): Promise<RoadSegment | undefined> {
  const segments = await queryObjects<RoadSegment>(
    database,
    `${SELECT_SEGMENTS_SQL} WHERE id = ?`,
    [segmentId],
  );
  return segments[0];
}
