import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCallPlayback } from '../../hooks/useCallPlayback';
import { usePreference } from '../../hooks/usePreference';
import { formatCredit } from '../../services/guide/mediaLabels';
import { colors, spacing } from '../../theme';
import type { Sound } from '../../types/species';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { CallControl } from './CallControl';

const CONTROLS_BY_STATUS = {
  idle: { label: 'Play call', icon: 'play' },
  loading: { label: 'Stop call', icon: 'stop' },
  playing: { label: 'Stop call', icon: 'stop' },
  failed: { label: 'Try again', icon: 'refresh' },
} as const;

interface CallCardProps {
  sound: Sound;
}

export function CallCard({ sound }: CallCardProps): ReactElement {
  const { status, elapsedSec, playCall, stopCall } = useCallPlayback(sound);
  const [hasAcceptedNotice, setHasAcceptedNotice] = usePreference('hasAcceptedCallNotice');
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);

  function togglePlayback(): void {
    if (status === 'loading' || status === 'playing') {
      stopCall();
    } else if (hasAcceptedNotice) {
      playCall();
    } else {
      setIsNoticeOpen(true);
    }
  }

  function acceptNotice(): void {
    setHasAcceptedNotice(true);
    setIsNoticeOpen(false);
    playCall();
  }

  return (
    <>
      <Card style={styles.card}>
        <CallControl
          {...CONTROLS_BY_STATUS[status]}
          elapsedSec={elapsedSec}
          durationSec={sound.durationSec}
          onPress={togglePlayback}
        />
        {status === 'failed' && (
          <Banner tone="error" icon="volume-off" message="This call could not be played." />
        )}
        <View>
          {sound.caption !== '' && (
            <AppText variant="captionStrong" color={colors.textSubtle}>
              {sound.caption}
            </AppText>
          )}
          <AppText variant="caption" color={colors.textHint}>
            {formatCredit(sound)}
          </AppText>
        </View>
      </Card>
      {isNoticeOpen && (
        <ConfirmDialog
          icon="volume-high"
          title="Calls disturb wildlife"
          message="Keep the volume low, and never play a call to attract an animal. Calls play even when your phone is on silent."
          confirmLabel="Play the call"
          cancelLabel="Not now"
          onConfirm={acceptNotice}
          onCancel={() => setIsNoticeOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
});
