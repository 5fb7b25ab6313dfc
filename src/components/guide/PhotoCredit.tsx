import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCredit } from '../../services/guide/mediaLabels';
import { colors, spacing } from '../../theme';
import type { Photo } from '../../types/species';
import { AppText } from '../common/AppText';

/** Larger text would cover the photo. */
const MAX_FONT_SCALE = 1.3;

interface PhotoCreditProps {
  photos: readonly Photo[];
  photoIndex: number;
}

export function PhotoCredit({ photos, photoIndex }: PhotoCreditProps): ReactElement {
  const photo = photos[photoIndex];
  const counter = photos.length > 1 ? `${photoIndex + 1} / ${photos.length} · ` : '';
  return (
    <View accessible aria-live="polite" style={styles.credit}>
      {photo.caption !== '' && (
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {photo.caption}
        </AppText>
      )}
      <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {counter + formatCredit(photo)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: spacing.md,
    backgroundColor: colors.overlay,
  },
});
