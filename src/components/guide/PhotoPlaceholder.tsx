import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, spacing } from '../../theme';
import type { Category } from '../../types/species';
import { AppText } from '../common/AppText';
import { CATEGORY_SILHOUETTES, Silhouette } from '../common/Silhouette';

const FAR_HILLS_PATH = 'M0 66Q12 52 26 62T54 64T80 58T100 60V100H0Z';
const NEAR_HILLS_PATH = 'M0 80Q22 68 48 76T100 72V100H0Z';

interface PhotoPlaceholderProps {
  category: Category;
}

export function PhotoPlaceholder({ category }: PhotoPlaceholderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none" aria-hidden>
        <Path d={FAR_HILLS_PATH} fill={colors.surfaceRaised} />
        <Path d={NEAR_HILLS_PATH} fill={colors.border} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content, { paddingTop: insets.top }]}>
        <View style={styles.disc}>
          <Silhouette name={CATEGORY_SILHOUETTES[category]} size={60} color={colors.textSubtle} />
        </View>
        <AppText variant="small" color={colors.textSubtle}>
          No photo of this species yet
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  disc: {
    padding: 20,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
});
