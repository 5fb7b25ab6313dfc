import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { formatRemainingSize } from '../../services/pack/progressLabels';
import type { DownloadPurpose, DownloadState } from '../../types/pack';
import { Button } from '../common/Button';

interface PackActionButtonProps {
  download: DownloadState;
  purpose: DownloadPurpose;
}

/** The one action that `download` offers. */
export function PackActionButton({ download, purpose }: PackActionButtonProps): ReactElement {
  const { packManager } = useServices();
  const checkForUpdate = (): Promise<void> => packManager.checkForUpdate();
  const startDownload = (): Promise<void> => packManager.startDownload();

  switch (download.status) {
    case 'idle':
    case 'upToDate':
      return (
        <Button
          label="Check for update"
          icon="refresh"
          variant="secondary"
          onPress={checkForUpdate}
        />
      );
    case 'checking':
      return <Button label="Checking…" variant="secondary" isBusy onPress={checkForUpdate} />;
    case 'available': {
      const label =
        purpose === 'update' ? 'Update now' : `Download ${formatRemainingSize(download.progress)}`;
      return <Button label={label} icon="download" onPress={startDownload} />;
    }
    case 'downloading':
      return (
        <Button
          label="Pause"
          icon="pause"
          variant="secondary"
          onPress={() => packManager.pauseDownload()}
        />
      );
    case 'paused':
      return <Button label="Resume" icon="play" onPress={startDownload} />;
    case 'verifying':
      return <Button label="Finishing…" variant="secondary" isBusy onPress={startDownload} />;
    case 'failed':
      return <Button label="Retry" icon="refresh" onPress={() => packManager.retryOperation()} />;
  }
}
