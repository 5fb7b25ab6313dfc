import type {
  DownloadPurpose,
  DownloadState,
  PackFailure,
  PackProgress,
  PackState,
} from '../../types/pack';

/** Failures that a new connection or freed storage can resolve. */
const TRANSIENT_REASONS: PackFailure['reason'][] = ['noNetwork', 'transferFailed', 'lowStorage'];

export function getProgress(download: DownloadState): PackProgress | null {
  return 'progress' in download ? download.progress : null;
}

export function getDownloadPurpose({ installed, needsRepair }: PackState): DownloadPurpose {
  if (needsRepair) {
    return 'repair';
  }
  return installed ? 'update' : 'install';
}

export function isRunning({ status }: DownloadState): boolean {
  return status === 'checking' || status === 'downloading' || status === 'verifying';
}

export function isInterrupted(download: DownloadState): boolean {
  return download.status === 'failed' && TRANSIENT_REASONS.includes(download.failure.reason);
}
