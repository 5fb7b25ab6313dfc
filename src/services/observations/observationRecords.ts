import type { SqlDatabase } from '../../types/adapters';
import type { Observation } from '../../types/api';

export interface ObservationSet {
  records: Observation[];
  /** The number of `records` that came from the server and are not in the pack. */
  additionCount: number;
}

export function listBundledObservations(
  database: SqlDatabase,
  speciesId: string,
): Promise<Observation[]> {
  return database.query(
    `SELECT id, species_id AS speciesId, lat, lon, observed_on AS observedOn, source
     FROM observations WHERE species_id = ?`,
    [speciesId],
  );
}

/** Keeps one record for each id. */
export function mergeObservations(
  bundledRecords: readonly Observation[],
  onlineRecords: readonly Observation[],
): ObservationSet {
  const recordsById = new Map(
    [...bundledRecords, ...onlineRecords].map(record => [record.id, record]),
  );
  return {
    records: [...recordsById.values()],
    additionCount: recordsById.size - bundledRecords.length,
  };
}
