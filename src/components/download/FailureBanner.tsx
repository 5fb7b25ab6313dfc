import type { ComponentProps, ReactElement } from 'react';
import { getFailureLabels } from '../../services/pack/failureLabels';
import type { DownloadPurpose, FailedDownload, PackFailure } from '../../types/pack';
import { Banner } from '../common/Banner';

type Appearance = Pick<ComponentProps<typeof Banner>, 'tone' | 'icon'>;

const APPEARANCES: Record<PackFailure['reason'], Appearance> = {
  noNetwork: { tone: 'warning', icon: 'wifi-off' },
  lowStorage: { tone: 'warning', icon: 'sd' },
  appTooOld: { tone: 'warning', icon: 'cellphone-arrow-down' },
  invalidPack: { tone: 'error', icon: 'alert-circle-outline' },
  transferFailed: { tone: 'error', icon: 'alert-circle-outline' },
};

interface FailureBannerProps {
  download: FailedDownload;
  purpose: DownloadPurpose;
}

export function FailureBanner({ download, purpose }: FailureBannerProps): ReactElement {
  return (
    <Banner {...APPEARANCES[download.failure.reason]} {...getFailureLabels(download, purpose)} />
  );
}
