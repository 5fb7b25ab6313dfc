import type { Bounds, Coordinate } from '../../types/geo';
import { findWithinRadius, getBounds, getBoundsCenter, toLonLat } from '../../utils/geo';

/** The closest initial zoom: positions are approximate, and a record needs its surroundings. */
export const MAX_OBSERVATION_FIT_ZOOM = 9;

const CORE_FRACTION = 0.85;
/** With fewer records, none counts as an outlier. */
const MIN_TRIMMED_RECORD_COUNT = 50;

/**
 * Returns the 85% of `records` that span the least latitude. The park is three times as long as it
 * is wide, so a few distant records would otherwise shrink the rest to a narrow strip.
 */
export function selectCoreRecords(records: readonly Coordinate[]): readonly Coordinate[] {
  if (records.length < MIN_TRIMMED_RECORD_COUNT) {
    return records;
  }
  const sortedRecords = [...records].sort((first, second) => first.lat - second.lat);
  const coreCount = Math.ceil(records.length * CORE_FRACTION);
  const spans = sortedRecords
    .slice(coreCount - 1)
    .map((lastRecord, index) => lastRecord.lat - sortedRecords[index].lat);
  const startIndex = spans.indexOf(Math.min(...spans));
  return sortedRecords.slice(startIndex, startIndex + coreCount);
}

/** Returns the bounds of `records` and, for orientation, of the rest camp nearest their centre. */
export function getObservationBounds(
  records: readonly Coordinate[],
  restCamps: readonly Coordinate[],
): Bounds {
  const positions = records.map(toLonLat);
  const [nearestCamp] = findWithinRadius(
    restCamps,
    getBoundsCenter(getBounds(positions)),
    Infinity,
  );
  return getBounds(nearestCamp ? [...positions, toLonLat(nearestCamp.item)] : positions);
}
