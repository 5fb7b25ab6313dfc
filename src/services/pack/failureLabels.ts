import type { DownloadPurpose, FailedDownload } from '../../types/pack';
import { formatSize } from './progressLabels';

interface FailureLabels {
  title: string;
  message: string;
}

const NO_NETWORK_TITLES: Record<DownloadPurpose, string> = {
  install: 'Connect once to download the park data',
  repair: 'Connect once to repair the park data',
  update: 'No connection',
};

const TRANSFER_FAILED_TITLES: Record<DownloadPurpose, string> = {
  install: 'The download stopped',
  repair: 'The repair stopped',
  update: 'The update stopped',
};

export function getFailureLabels(
  { failure, progress }: FailedDownload,
  purpose: DownloadPurpose,
): FailureLabels {
  switch (failure.reason) {
    case 'noNetwork':
      return {
        title: NO_NETWORK_TITLES[purpose],
        message: 'Veldmark tries again by itself as soon as you are back online.',
      };
    case 'lowStorage':
      return {
        title: `Free ${formatSize(failure.missingBytes)} to continue`,
        message: 'Remove a few videos or apps from this phone, then come back.',
      };
    case 'appTooOld':
      return {
        title: 'Update Veldmark first',
        message: 'The latest park data needs a newer version from your app store.',
      };
    case 'invalidPack':
      return {
        title: 'The new park data is faulty',
        message: 'The fault is on our side, so please try again later.',
      };
    case 'transferFailed':
      return progress
        ? {
            title: TRANSFER_FAILED_TITLES[purpose],
            message: 'Retry carries on from where it left off.',
          }
        : { title: 'Could not check for park data', message: 'Please try again in a few minutes.' };
  }
}
