import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../context/ContentContext';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface GuideHeaderProps {
  /** The size of the selected category, or null while all species are listed. */
  filteredCount: number | null;
  onOpenAbout(): void;
}

export function GuideHeader({ filteredCount, onOpenAbout }: GuideHeaderProps): ReactElement {
  const totalLabel = `${useContent().species.length} species`;
  return (
    <View style={styles.header}>
      <View>
        <AppText role="heading" variant="title">
          Field guide
        </AppText>
        <AppText variant="small" color={colors.textSubtle}>
          {filteredCount === null ? totalLabel : `${filteredCount} of ${totalLabel}`}
        </AppText>
      </View>
      <IconButton icon="information-outline" label="About Veldmark" onPress={onOpenAbout} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
