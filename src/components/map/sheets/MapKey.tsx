import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useMapPalette } from '../../../hooks/useMapAppearance';
import { PLACE_TYPE_LABELS } from '../../../services/map/placeLabels';
import { colors, spacing } from '../../../theme';
import type { PlaceType } from '../../../types/park';
import { AppText } from '../../common/AppText';
import { IconBadge } from '../../common/IconBadge';
import { Section } from '../../common/Section';
import { MARKER_BADGES } from '../markerBadges';

const SYMBOL_SIZE = 26;
const PLACE_TYPES = Object.keys(PLACE_TYPE_LABELS) as PlaceType[];

function KeyEntry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.entry}>
      {children}
      <AppText variant="small" color={colors.textSubtle} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function MapKey(): ReactElement {
  const palette = useMapPalette();
  const roads = [
    { label: 'Tar road', stroke: palette.tarRoad, strokeWidth: 5 },
    { label: 'Gravel road', stroke: palette.gravelRoad, strokeWidth: 4 },
    { label: 'Closed road', stroke: palette.closedRoad, strokeWidth: 2, strokeDasharray: '5 3' },
  ];
  return (
    <View style={styles.key}>
      <Section title="Key">
        <View style={styles.entries}>
          {PLACE_TYPES.map(type => (
            <KeyEntry key={type} label={PLACE_TYPE_LABELS[type]}>
              <IconBadge {...MARKER_BADGES[type]} size={SYMBOL_SIZE} />
            </KeyEntry>
          ))}
          {roads.map(({ label, ...lineProps }) => (
            <KeyEntry key={label} label={label}>
              <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE} aria-hidden>
                <Line x1="0" y1="50%" x2="100%" y2="50%" {...lineProps} />
              </Svg>
            </KeyEntry>
          ))}
        </View>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  entries: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  entry: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
