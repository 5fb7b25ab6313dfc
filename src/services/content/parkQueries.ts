import type { Polygon } from 'geojson';
import type { SqlDatabase } from '../../types/adapters';
import type { Coordinate } from '../../types/geo';
import type {
  FieldNote,
  GateTimes,
  LionPride,
  ParkExtent,
  Place,
  SourceCredit,
} from '../../types/park';
import { isInsidePolygon } from '../../utils/planarGeometry';
import { queryObjects } from './queryObjects';

/** Returns all places in alphabetical order. */
export function listPlaces(database: SqlDatabase): Promise<Place[]> {
  return queryObjects(
    database,
    `SELECT json_object(
      'id', id, 'name', name, 'type', type, 'label', label, 'lat', lat, 'lon', lon,
      'facilities', json(facilities), 'accessNote', access_note, 'nameMeaning', name_meaning,
      'nameLanguage', name_language, 'nameSource', name_source, 'historyNote', history_note,
      'historySource', history_source, 'sortKey', sort_key, 'searchKeys', json(search_keys),
      'meaningKey', meaning_key
    ) AS value FROM places ORDER BY sort_key`,
  );
}

export function listFieldNotes(database: SqlDatabase): Promise<FieldNote[]> {
  return queryObjects(
    database,
    `SELECT json_object(
      'id', id, 'title', title, 'body', body, 'lat', lat, 'lon', lon, 'radiusM', radius_m,
      'placeId', place_id, 'speciesIds', json(species_ids)
    ) AS value FROM field_notes`,
  );
}

export function listLionPrides(database: SqlDatabase): Promise<LionPride[]> {
  return queryObjects(
    database,
    `SELECT json_object(
      'id', id, 'name', name, 'polygon', json(polygon), 'notes', notes, 'source', source,
      'updatedAt', updated_at
    ) AS value FROM lion_prides`,
  );
}

export function listGateTimes(database: SqlDatabase): Promise<GateTimes[]> {
  return database.query(
    `SELECT month, entrance_opens AS entranceOpens, camp_opens AS campOpens, closes
     FROM gate_times ORDER BY month`,
  );
}

export function listSourceCredits(database: SqlDatabase): Promise<SourceCredit[]> {
  return queryObjects(
    database,
    `SELECT json_object(
      'title', title, 'attribution', attribution, 'license', license,
      'isRoadSource', json(iif(is_road_source, 'true', 'false')),
      'recordSources', json(record_sources)
    ) AS value FROM source_credits`,
  );
}

export async function getParkExtent(database: SqlDatabase): Promise<ParkExtent> {
  const [extent] = await queryObjects<ParkExtent>(
    database,
    `SELECT json_object(
      'boundary', json(boundary), 'bounds', json_array(west, south, east, north)
    ) AS value FROM park`,
  );
  return extent;
}

export async function findVegetationName(
  database: SqlDatabase,
  coordinate: Coordinate,
): Promise<string | null> {
  const candidates = await database.query<{ name: string; geometry: string }>(
    `SELECT name, geometry FROM vegetation_polygons
     WHERE ? BETWEEN west AND east AND ? BETWEEN south AND north`,
    [coordinate.lon, coordinate.lat],
  );
  const match = candidates.find(({ geometry }) =>
    isInsidePolygon(coordinate, JSON.parse(geometry) as Polygon),
  );
  return match?.name ?? null;
}
