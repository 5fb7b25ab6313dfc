import type { ReactElement } from 'react';
import type { PhotoSource, PlantMatching } from '../../../hooks/usePlantMatching';
import type { UploadFailure } from '../../../services/api/plantMatches';
import { Banner } from '../../common/Banner';

const PICKER_MESSAGES: Record<PhotoSource, string> = {
  camera: 'The camera did not open. Allow it in your phone’s settings, or use your library.',
  library: 'That photo did not open. Try another, or check photo access in your phone’s settings.',
};

const UPLOAD_MESSAGES: Record<UploadFailure, string> = {
  network: 'Your photos did not get through. Try again where the signal is stronger.',
  serverBusy: 'Photo matching is busy. Try again in a minute.',
  photoRejected: 'One of these photos could not be read. Try a different one.',
  serverError: 'Photo matching did not work this time. Please try again.',
};

interface PhotoStatusBannerProps {
  matching: PlantMatching;
  isOnline: boolean;
}

export function PhotoStatusBanner({
  matching,
  isOnline,
}: PhotoStatusBannerProps): ReactElement | null {
  const { failedSource, uploadFailure, isUploading } = matching;
  if (failedSource) {
    return (
      <Banner tone="error" icon="camera-off-outline" message={PICKER_MESSAGES[failedSource]} />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message="You are offline. Connect to find matches."
      />
    );
  }
  if (uploadFailure) {
    return (
      <Banner tone="error" icon="alert-circle-outline" message={UPLOAD_MESSAGES[uploadFailure]} />
    );
  }
  if (isUploading) {
    return (
      <Banner
        tone="info"
        icon="cloud-upload-outline"
        message="Sending your photos. On a weak signal this can take a minute."
      />
    );
  }
  return null;
}
