import { useMemo } from 'react';
import { isReportedWithin } from '../services/sightings/recentSightings';
import type { PeriodHours, RecentSighting } from '../types/sighting';
import { useNow } from './useNow';

/** `sightings` must be newest first. The result keeps its identity until one leaves the period. */
export function useSightingsInPeriod(
  sightings: readonly RecentSighting[],
  periodHours: PeriodHours,
): RecentSighting[] {
  const now = useNow();
  const sightingCount = sightings.filter(entry => isReportedWithin(entry, periodHours, now)).length;
  return useMemo(() => sightings.slice(0, sightingCount), [sightings, sightingCount]);
}
