import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatTimeLeft } from '../../services/pack/progressLabels';
import { colors, spacing, typography } from '../../theme';
import type { DownloadPurpose, DownloadState } from '../../types/pack';
import { AppText } from '../common/AppText';
import { PackActionButton } from './PackActionButton';

const CAPTIONS: Partial<Record<DownloadState['status'], string>> = {
  checking: 'Looking for the latest park data',
  available: 'Best on Wi-Fi, before you set off',
  paused: 'Paused. Your progress is saved.',
  verifying: 'Making sure everything arrived',
};

interface DownloadFooterProps {
  download: DownloadState;
  purpose: DownloadPurpose;
}

export function DownloadFooter({ download, purpose }: DownloadFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const defaultCaption = purpose === 'repair' ? 'Your checklist is safe' : '';
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
      <PackActionButton download={download} purpose={purpose} />
      <AppText variant="small" color={colors.textHint} isCentered style={styles.caption}>
        {download.status === 'downloading'
          ? formatTimeLeft(download.secondsLeft)
          : (CAPTIONS[download.status] ?? defaultCaption)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
  // An empty caption keeps its line, so that the button does not move between states.
  caption: { minHeight: typography.small.lineHeight },
});
