import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/common/Banner';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { NoSightings } from '../components/sightings/NoSightings';
import { PeriodFilter } from '../components/sightings/PeriodFilter';
import { SightingList } from '../components/sightings/SightingList';
import { useRecentSightings, useSightingsFeed } from '../context/SightingsContext';
import { useFeedStatus } from '../hooks/useFeedStatus';
import { useSightingsInPeriod } from '../hooks/useSightingsInPeriod';
import { MAX_PERIOD_HOURS } from '../services/sightings/recentSightings';
import { spacing } from '../theme';

export function SightingsScreen(): ReactElement {
  const feed = useSightingsFeed();
  const feedStatus = useFeedStatus();
  const recentSightings = useRecentSightings();
  const [periodHours, setPeriodHours] = useState(MAX_PERIOD_HOURS);
  const sightings = useSightingsInPeriod(recentSightings, periodHours);
  const { statusMessage, offlineMessage, isFetching, requestRefresh } = feedStatus;

  useFocusEffect(
    useCallback(() => {
      feed.refreshEntries();
    }, [feed]),
  );

  return (
    <Screen
      title="Sightings"
      subtitle={statusMessage}
      action={
        <IconButton
          icon="refresh"
          label="Refresh sightings"
          isDisabled={isFetching}
          onPress={requestRefresh}
        />
      }
    >
      <View style={styles.controls}>
        {offlineMessage !== null && (
          <Banner tone="warning" icon="cloud-off-outline" message={offlineMessage} />
        )}
        {recentSightings.length > 0 && (
          <PeriodFilter value={periodHours} onChange={setPeriodHours} />
        )}
      </View>
      {sightings.length > 0 ? (
        <SightingList key={periodHours} sightings={sightings} onRefresh={requestRefresh} />
      ) : (
        <NoSightings
          feedStatus={feedStatus}
          periodHours={periodHours}
          onPeriodChange={setPeriodHours}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
