import type { Coordinate } from '../../types/geo';
import type { Place } from '../../types/park';
import { formatDirection, formatDistance } from '../../utils/format';
import { findWithinRadius, getBearingDeg } from '../../utils/geo';
import { formatParkDate, getParkDayIndex } from '../../utils/parkTime';
import { NEARBY_RADIUS_M } from '../map/nearby';

const PLACE_SEARCH_RADIUS_M = 25_000;

/** Indexed by the number of park calendar days before today. */
const RELATIVE_DAY_LABELS = ['Today', 'Yesterday'];

export function formatDay(timestamp: number, now: number): string {
  const dayCount = getParkDayIndex(now) - getParkDayIndex(timestamp);
  return RELATIVE_DAY_LABELS[dayCount] ?? formatParkDate(timestamp);
}

/** Returns "near Satara", "8.0 km north of Satara" or, far from all `places`, the coordinates. */
export function formatPosition(position: Coordinate, places: readonly Place[]): string {
  const [nearest] = findWithinRadius(places, position, PLACE_SEARCH_RADIUS_M);
  if (!nearest) {
    return `${position.lat.toFixed(4)}, ${position.lon.toFixed(4)}`;
  }
  const { item: place, distanceM } = nearest;
  if (distanceM <= NEARBY_RADIUS_M) {
    return `near ${place.name}`;
  }
  const direction = formatDirection(getBearingDeg(place, position));
  return `${formatDistance(distanceM)} ${direction} of ${place.name}`;
}

/** Returns `formatPosition` with an initial capital. */
export function formatPositionTitle(position: Coordinate, places: readonly Place[]): string {
  return formatPosition(position, places).replace(/^./, initial => initial.toUpperCase());
}
