import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import type { MediaCredit } from '../../services/content/creditQueries';
import { formatCredit } from '../../services/guide/mediaLabels';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { formatHost } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export const CREDIT_THUMBNAIL_SIZE = 44;

const KINDS = {
  photo: { icon: 'camera-outline', label: 'Photo' },
  call: { icon: 'volume-high', label: 'Call' },
} as const;

const WEB_URL_PATTERN = /^https?:\/\//;

interface MediaCreditLineProps {
  credit: MediaCredit;
}

function openSourcePage(url: string): void {
  Linking.openURL(url).catch(error => console.warn(`Cannot open sourceUrl ${url}`, error));
}

/** Links to the source's web page, if the credit has one. */
export function MediaCreditLine({ credit }: MediaCreditLineProps): ReactElement {
  const { author, license, sourceUrl } = credit;
  const { icon, label } = KINDS[credit.kind];
  const isLink = WEB_URL_PATTERN.test(sourceUrl);
  const accessibilityLabel = `${label} by ${formatCredit(credit)}`;
  const content = (
    <>
      <View style={styles.icon}>
        <Icon name={icon} size={20} color={colors.textHint} />
      </View>
      <View style={styles.texts}>
        <AppText variant="small">{author}</AppText>
        <AppText variant="caption" color={colors.textHint}>
          {isLink ? `${license} · ${formatHost(sourceUrl)}` : license}
        </AppText>
      </View>
    </>
  );

  return isLink ? (
    <Touchable
      role="link"
      aria-label={accessibilityLabel}
      onPress={() => openSourcePage(sourceUrl)}
      style={styles.line}
    >
      {content}
      <Icon name="open-in-new" size={18} color={colors.textHint} />
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={styles.line}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  icon: { width: CREDIT_THUMBNAIL_SIZE, alignItems: 'center' },
  texts: { flex: 1 },
});
