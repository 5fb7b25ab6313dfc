import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { useServices } from '../context/ServicesContext';
import { usePackState } from '../hooks/usePackState';

export function DownloadScreen(): ReactElement {
  const { packManager } = useServices();
  const download = usePackState(state => state.download);
  return (
    <Screen title="Veldmark" subtitle={JSON.stringify(download)}>
      <Button label="Download" onPress={() => packManager.startDownload()} />
    </Screen>
  );
}
