import { type ReactElement, useEffect } from 'react';
import {
  AccessibilityInfo,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICON_COLORS = {
  info: colors.textSubtle,
  warning: colors.statusWarning,
  error: colors.statusError,
};

interface BannerProps {
  tone: keyof typeof ICON_COLORS;
  icon: IconName;
  title?: string;
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, icon, title, message, style }: BannerProps): ReactElement {
  const announcement = [title, message].filter(Boolean).join('. ');
  useEffect(() => {
    // iOS does not implement aria-live.
    if (tone === 'error' && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [tone, announcement]);

  return (
    <View
      accessible
      role={tone === 'info' ? undefined : 'alert'}
      aria-live="polite"
      style={[styles.banner, styles[tone], style]}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[tone]} />
      <View style={styles.texts}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant="small" color={title === undefined ? colors.text : colors.textSubtle}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  info: { backgroundColor: colors.surface, borderColor: colors.border },
  warning: {
    backgroundColor: colors.statusWarningBackground,
    borderColor: colors.statusWarningBorder,
  },
  error: { backgroundColor: colors.statusErrorBackground, borderColor: colors.statusErrorBorder },
  texts: { flex: 1, gap: 2 },
});
