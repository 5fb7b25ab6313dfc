import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, floatingSurface, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

const SEARCH_LABEL = 'Search places and roads';

interface MapTopBarProps {
  onSearchPress(): void;
  onLayersPress(): void;
}

export function MapTopBar({ onSearchPress, onLayersPress }: MapTopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <Touchable aria-label={SEARCH_LABEL} onPress={onSearchPress} style={styles.search}>
        <Icon name="magnify" size={22} color={colors.textSubtle} />
        <AppText
          color={colors.textSubtle}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {SEARCH_LABEL}
        </AppText>
      </Touchable>
      <IconButton
        icon="layers-outline"
        label="Map layers"
        variant="floating"
        onPress={onLayersPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  search: {
    ...floatingSurface,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.full,
  },
  label: { flex: 1 },
});
