import type { ReactElement } from 'react';
import { formatRemainingSize, formatTimeLeft } from '../../services/pack/progressLabels';
import { colors } from '../../theme';
import type { DownloadPurpose, DownloadState } from '../../types/pack';
import { AppText } from '../common/AppText';
import { FailureBanner } from '../download/FailureBanner';
import { IconNote } from './IconNote';
import { UpdateProgress } from './UpdateProgress';

const UPDATE_LABELS = {
  running: 'Updating',
  paused: 'Update paused',
  message: 'Your map and guide still work.',
};

const REPAIR_LABELS = {
  running: 'Repairing',
  paused: 'Repair paused',
  message: 'Some photos or calls are missing. Everything else still works.',
};

const PROGRESS_CAPTIONS = { paused: 'Progress saved', verifying: 'Checking the files' };

interface UpdateStatusProps {
  download: DownloadState;
  purpose: DownloadPurpose;
}

export function UpdateStatus({ download, purpose }: UpdateStatusProps): ReactElement {
  const labels = purpose === 'repair' ? REPAIR_LABELS : UPDATE_LABELS;
  switch (download.status) {
    case 'idle':
    case 'checking':
      return (
        <IconNote
          icon="cellphone-check"
          title="Ready for the park"
          message="The map and guide work with no signal."
        />
      );
    case 'upToDate':
      return (
        <IconNote
          icon="check-circle"
          iconColor={colors.statusSuccess}
          title="Up to date"
          message="You have the latest park data."
        />
      );
    case 'available':
      return (
        <IconNote
          icon="arrow-down-circle"
          iconColor={colors.accent}
          title="Update available"
          message={`${formatRemainingSize(download.progress)} to download.`}
        />
      );
    case 'downloading':
    case 'paused':
    case 'verifying': {
      const isPaused = download.status === 'paused';
      return (
        <>
          <IconNote
            icon={isPaused ? 'pause-circle' : 'arrow-down-circle'}
            iconColor={colors.accent}
            title={isPaused ? labels.paused : labels.running}
            message={labels.message}
          />
          <UpdateProgress
            progress={download.progress}
            caption={
              download.status === 'downloading'
                ? formatTimeLeft(download.secondsLeft)
                : PROGRESS_CAPTIONS[download.status]
            }
          />
        </>
      );
    }
    case 'failed':
      return (
        <>
          <FailureBanner download={download} purpose={purpose} />
          <AppText variant="small" color={colors.textSubtle}>
            {labels.message}
          </AppText>
        </>
      );
  }
}
