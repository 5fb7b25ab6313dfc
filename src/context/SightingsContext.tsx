import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useIsForeground } from '../hooks/useIsForeground';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSightingsInPeriod } from '../hooks/useSightingsInPeriod';
import { MAX_PERIOD_HOURS, resolveFeedEntries } from '../services/sightings/recentSightings';
import { SightingsFeed } from '../services/sightings/SightingsFeed';
import type { RecentSighting } from '../types/sighting';
import { useContent } from './ContentContext';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const [SightingsFeedContext, useSightingsFeed] =
  createRequiredContext<SightingsFeed>('SightingsFeedContext');

/** The sightings of the last 72 hours, newest first. The array keeps its identity until they change. */
const [RecentSightingsContext, useRecentSightings] =
  createRequiredContext<RecentSighting[]>('RecentSightingsContext');

export { useRecentSightings, useSightingsFeed };

/** Refreshes the feed at launch, on returning to the foreground and on reconnecting. */
export function SightingsProvider({ children }: PropsWithChildren): ReactElement {
  const { userDatabase, httpClient } = useServices();
  const { speciesById } = useContent();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const [feed] = useState(() => new SightingsFeed(userDatabase, httpClient));
  const entries = useStore(feed.store, state => state.entries);
  const sightings = useMemo(() => resolveFeedEntries(entries, speciesById), [entries, speciesById]);
  const recentSightings = useSightingsInPeriod(sightings, MAX_PERIOD_HOURS);

  // The first refresh also loads the cache, so it runs without a connection too.
  useEffect(() => {
    feed.refreshEntries();
  }, [feed]);

  useEffect(() => {
    if (isForeground && isOnline) {
      feed.refreshEntries();
    }
  }, [feed, isForeground, isOnline]);

  return (
    <SightingsFeedContext value={feed}>
      <RecentSightingsContext value={recentSightings}>{children}</RecentSightingsContext>
    </SightingsFeedContext>
  );
}
