import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, floatingSurface, radii, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

interface NoticePillProps {
  icon: IconName;
  title: string;
  detail?: string;
  onPress?(): void;
}

export function NoticePill({ icon, title, detail, onPress }: NoticePillProps): ReactElement {
  const pill = (
    <View style={styles.pill}>
      <Icon name={icon} size={20} color={colors.accent} />
      <View style={styles.texts}>
        <AppText variant="smallStrong" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={colors.textSubtle} maxFontSizeMultiplier={1.3}>
            {detail}
          </AppText>
        )}
      </View>
      {onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={18} color={colors.textHint} />
        </View>
      )}
    </View>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.container}>
      {pill}
    </Touchable>
  ) : (
    <View accessible aria-live="polite" style={styles.container}>
      {pill}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start', maxWidth: '100%' },
  pill: {
    ...floatingSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.sheet,
  },
  chevron: { marginHorizontal: -6 },
  texts: { flexShrink: 1 },
});
