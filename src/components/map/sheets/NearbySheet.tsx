import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../../context/ContentContext';
import { useRecentSightings } from '../../../context/SightingsContext';
import { findNearbyItems, NEARBY_RADIUS_M } from '../../../services/map/nearby';
import { colors, spacing } from '../../../theme';
import type { Coordinate } from '../../../types/geo';
import { findWithinRadius } from '../../../utils/geo';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { Icon } from '../../common/Icon';
import { NearbyRow } from './NearbyRow';
import { SheetLayout } from './SheetLayout';

const RADIUS_LABEL = `${NEARBY_RADIUS_M / 1000} km`;

interface NearbySheetProps {
  coordinate: Coordinate;
  vegetationName: string | null;
}

function NothingNearby({ coordinate }: { coordinate: Coordinate }): ReactElement {
  const nearest = findWithinRadius(useContent().places, coordinate, Infinity).at(0);
  return (
    <>
      <Banner
        tone="info"
        icon="map-marker-radius-outline"
        title={`Nothing marked within ${RADIUS_LABEL}`}
        message="This is the nearest place."
        style={styles.banner}
      />
      {nearest && (
        <NearbyRow item={{ kind: 'place', place: nearest.item, distanceM: nearest.distanceM }} />
      )}
    </>
  );
}

export function NearbySheet({ coordinate, vegetationName }: NearbySheetProps): ReactElement {
  const { places, fieldNotes } = useContent();
  const sightings = useRecentSightings();
  const items = useMemo(
    () => findNearbyItems(coordinate, { places, fieldNotes, sightings }),
    [coordinate, places, fieldNotes, sightings],
  );

  return (
    <SheetLayout title="Nearby" subtitle={`Within ${RADIUS_LABEL} of this spot`} isList>
      {vegetationName !== null && (
        <View accessible aria-label={`Vegetation: ${vegetationName}`} style={styles.vegetation}>
          <Icon name="grass" size={20} color={colors.statusSuccess} />
          <AppText variant="small" color={colors.textSubtle} style={styles.vegetationName}>
            {vegetationName}
          </AppText>
        </View>
      )}
      {items.length === 0 && <NothingNearby coordinate={coordinate} />}
      {items.map((item, index) => (
        <NearbyRow key={index} item={item} />
      ))}
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  vegetation: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  vegetationName: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
