import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../context/ContentContext';
import { formatPackSize } from '../../services/pack/progressLabels';
import { colors, spacing } from '../../theme';
import { formatParkDate } from '../../utils/parkTime';
import { AppText } from '../common/AppText';

/** The version is a hash, and this prefix is enough to tell packs apart. */
const VERSION_PREFIX_LENGTH = 8;

export function PackFacts(): ReactElement {
  const { manifest, downloadedAt } = useContent().pack;
  const facts = [
    { label: 'Version', value: manifest.version.slice(0, VERSION_PREFIX_LENGTH) },
    { label: 'Downloaded', value: formatParkDate(downloadedAt) },
    { label: 'Size', value: formatPackSize(manifest) },
  ];
  return (
    <View style={styles.facts}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <AppText variant="small" color={colors.textSubtle}>
            {label}
          </AppText>
          <AppText variant="smallStrong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm, padding: spacing.lg },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
