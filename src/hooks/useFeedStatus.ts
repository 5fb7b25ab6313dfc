import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { useSightingsFeed } from '../context/SightingsContext';
import { formatOfflineMessage } from '../services/sightings/feedLabels';
import { getThrottleDelayMs } from '../services/sightings/feedThrottle';
import { formatAge, formatDuration } from '../utils/parkTime';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';

const THROTTLE_MESSAGE_DURATION_MS = 4000;

export interface FeedStatusView {
  hasFetched: boolean;
  isFetching: boolean;
  /** One line for the header. */
  statusMessage: string;
  /** Null unless a cache is shown in place of the server's feed. */
  offlineMessage: string | null;
  /** Refreshes for a tap or a pull. If that is throttled, `statusMessage` briefly says so. */
  requestRefresh(): Promise<void>;
}

export function useFeedStatus(): FeedStatusView {
  const feed = useSightingsFeed();
  const { lastFetchedAt, status, isFetching } = useStore(feed.store);
  const isOnline = useIsOnline();
  const now = useNow();
  const [throttleMessage, setThrottleMessage] = useState<string | null>(null);
  const hasFetched = lastFetchedAt !== null;
  const isOffline = !isOnline || status !== 'fresh';

  useEffect(() => {
    if (throttleMessage !== null) {
      AccessibilityInfo.announceForAccessibility(throttleMessage);
      const timer = setTimeout(() => setThrottleMessage(null), THROTTLE_MESSAGE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [throttleMessage]);

  function getStatusMessage(): string {
    if (isFetching) {
      return 'Checking for reports…';
    }
    if (!hasFetched || isOffline) {
      return 'Reported in the park';
    }
    return `Updated ${formatAge(lastFetchedAt, now).toLowerCase()}`;
  }

  function requestRefresh(): Promise<void> {
    const delayMs = getThrottleDelayMs(lastFetchedAt, Date.now());
    setThrottleMessage(delayMs > 0 ? `Check again in ${formatDuration(delayMs)}` : null);
    return feed.refreshEntries();
  }

  return {
    hasFetched,
    isFetching,
    statusMessage: throttleMessage ?? getStatusMessage(),
    offlineMessage: hasFetched && isOffline ? formatOfflineMessage(lastFetchedAt, now) : null,
    requestRefresh,
  };
}
