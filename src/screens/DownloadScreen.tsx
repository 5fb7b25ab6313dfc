import { type ReactElement, useLayoutEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard';
import { DownloadFooter } from '../components/download/DownloadFooter';
import { FailureBanner } from '../components/download/FailureBanner';
import { PackContents } from '../components/download/PackContents';
import { SunsetScene } from '../components/download/SunsetScene';
import { useServices } from '../context/ServicesContext';
import { useIsCompactHeight } from '../hooks/useIsCompactHeight';
import { usePackState } from '../hooks/usePackState';
import { getDownloadPurpose } from '../services/pack/downloadState';
import { colors, spacing } from '../theme';

/** At a compact height the introduction is smaller, and a failure replaces the pack's contents. */
export function DownloadScreen(): ReactElement {
  const { packManager } = useServices();
  const download = usePackState(state => state.download);
  const purpose = usePackState(getDownloadPurpose);
  const isCompact = useIsCompactHeight();
  const hasFailed = download.status === 'failed';

  // A layout effect, so that the idle state is never drawn.
  useLayoutEffect(() => {
    if (download.status === 'idle') {
      packManager.checkForUpdate();
    }
  }, [packManager, download.status]);

  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <SunsetScene />
        <View style={[styles.panel, isCompact && styles.compactPanel]}>
          <View style={hasFailed ? styles.failure : styles.introduction}>
            <AppText role="heading" variant="title">
              Veldmark
            </AppText>
            {hasFailed ? (
              <FailureBanner download={download} purpose={purpose} />
            ) : (
              <AppText variant={isCompact ? 'small' : 'body'} color={colors.textSubtle}>
                {purpose === 'repair'
                  ? 'Some park data is missing or damaged and needs repair. Your checklist is safe.'
                  : 'Kruger’s map and field guide. Download once, and it all works with no signal.'}
              </AppText>
            )}
          </View>
          {!(isCompact && hasFailed) && <PackContents download={download} />}
        </View>
      </ScrollView>
      <DownloadFooter download={download} purpose={purpose} />
      {download.status === 'downloading' && <DoubleTapGuard />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  panel: { gap: spacing.lg, paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
  compactPanel: { gap: spacing.md, paddingTop: spacing.xs },
  introduction: { gap: spacing.xs },
  failure: { gap: spacing.md },
});
