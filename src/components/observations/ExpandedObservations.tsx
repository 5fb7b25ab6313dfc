import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useObservations } from '../../hooks/useObservations';
import { spacing } from '../../theme';
import type { Species } from '../../types/species';
import { ObservationsCaption } from './ObservationsCaption';
import { ObservationsMap } from './ObservationsMap';
import { ObservationsNotice } from './ObservationsNotice';

/** Fills a screen with the map and its caption. A pack update can remove the records meanwhile. */
export function ExpandedObservations({ species }: { species: Species }): ReactElement | null {
  const insets = useSafeAreaInsets();
  const observations = useObservations(species);
  if (!observations) {
    return null;
  }
  const hasRecords = observations.records.length > 0;
  return (
    <>
      {hasRecords && <ObservationsMap records={observations.records} />}
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        {hasRecords ? (
          <ObservationsCaption {...observations} />
        ) : (
          <ObservationsNotice species={species} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
