import type { ReactElement } from 'react';
import { useRecentSightings } from '../../context/SightingsContext';
import type { FeedStatusView } from '../../hooks/useFeedStatus';
import { MAX_PERIOD_HOURS } from '../../services/sightings/recentSightings';
import type { PeriodHours } from '../../types/sighting';
import { formatCount } from '../../utils/format';
import { EmptyState } from '../common/EmptyState';
import { FeedRefreshControl } from './FeedRefreshControl';
import { SightingListSkeleton } from './SightingListSkeleton';

interface NoSightingsProps {
  feedStatus: FeedStatusView;
  periodHours: PeriodHours;
  onPeriodChange(periodHours: PeriodHours): void;
}

/** Explains why the list has no rows. */
export function NoSightings({
  feedStatus,
  periodHours,
  onPeriodChange,
}: NoSightingsProps): ReactElement {
  const { hasFetched, isFetching, offlineMessage, requestRefresh } = feedStatus;
  const earlierCount = useRecentSightings().length;
  const refreshControl = <FeedRefreshControl onRefresh={requestRefresh} />;

  if (!hasFetched && isFetching) {
    return <SightingListSkeleton />;
  }
  if (earlierCount > 0) {
    return (
      <EmptyState
        icon="clock-outline"
        title={`None in the last ${periodHours} hours`}
        message={`${formatCount(earlierCount, 'sighting was', 'sightings were')} reported earlier.`}
        action={{
          label: `Show ${MAX_PERIOD_HOURS} hours`,
          onPress: () => onPeriodChange(MAX_PERIOD_HOURS),
        }}
        refreshControl={refreshControl}
      />
    );
  }
  // Without the server, an empty cache does not mean that nothing has been reported.
  if (!hasFetched || offlineMessage !== null) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Connect to get sightings"
        message="Reports need a signal, which most rest camps have."
        action={{ label: 'Try again', isBusy: isFetching, onPress: requestRefresh }}
        refreshControl={refreshControl}
      />
    );
  }
  return (
    <EmptyState
      icon="binoculars"
      title="No sightings reported"
      message={`Nothing has come in over the last ${MAX_PERIOD_HOURS} hours.`}
      action={{ label: 'Check again', isBusy: isFetching, onPress: requestRefresh }}
      refreshControl={refreshControl}
    />
  );
}
