import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { fetchNewestObservations } from '../services/api/observations';
import {
  listBundledObservations,
  mergeObservations,
  type ObservationSet,
} from '../services/observations/observationRecords';
import type { Species } from '../types/species';
import { MINUTE_MS } from '../utils/parkTime';
import { useContentQuery } from './useContentQuery';
import { useIsOnline } from './useIsOnline';

const ONLINE_STALE_TIME_MS = 10 * MINUTE_MS;
const NO_OBSERVATIONS: ObservationSet = { records: [], additionCount: 0 };

/**
 * Returns the bundled records at once, and merges in the server's when they arrive; those stay in
 * memory only, and a failed request changes nothing. Undefined while the pack is being read.
 * A location-sensitive species has no records and causes no request.
 */
export function useObservations(species: Species): ObservationSet | undefined {
  const { httpClient } = useServices();
  const isOnline = useIsOnline();
  const bundledRecords = useContentQuery(['observations', species.id], database =>
    listBundledObservations(database, species.id),
  );
  const { data: onlineRecords } = useQuery({
    queryKey: ['onlineObservations', species.id],
    queryFn: () => fetchNewestObservations(httpClient, species.id),
    enabled: isOnline && !species.isLocationSensitive,
    staleTime: ONLINE_STALE_TIME_MS,
  });
  const observations = useMemo(
    () => bundledRecords && mergeObservations(bundledRecords, onlineRecords ?? []),
    [bundledRecords, onlineRecords],
  );
  return species.isLocationSensitive ? NO_OBSERVATIONS : observations;
}
