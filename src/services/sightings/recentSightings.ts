import type { FeedEntry, PeriodHours, RecentSighting } from '../../types/sighting';
import type { Species } from '../../types/species';
import { HOUR_MS } from '../../utils/parkTime';

export const MAX_PERIOD_HOURS: PeriodHours = 72;

/** A sighting up to this old is highlighted, because the animal may still be there. */
export const HIGHLIGHT_HOURS = 6;

/** Returns the entries newest first, without those of unknown or location-sensitive species. */
export function resolveFeedEntries(
  entries: readonly FeedEntry[],
  speciesById: ReadonlyMap<string, Species>,
): RecentSighting[] {
  return entries
    .flatMap(({ speciesId, ...entry }) => {
      const species = speciesById.get(speciesId);
      return species && !species.isLocationSensitive ? { ...entry, species } : [];
    })
    .sort((first, second) => second.reportedAt - first.reportedAt);
}

export function isReportedWithin(sighting: RecentSighting, hours: number, now: number): boolean {
  return now - sighting.reportedAt <= hours * HOUR_MS;
}
