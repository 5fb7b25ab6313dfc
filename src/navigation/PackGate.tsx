import { type ReactElement, useCallback } from 'react';
import { ToastHost } from '../components/common/ToastHost';
import { ChecklistProvider } from '../context/ChecklistContext';
import { ContentContext } from '../context/ContentContext';
import { useServices } from '../context/ServicesContext';
import { SightingsProvider } from '../context/SightingsContext';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { usePackRetry } from '../hooks/usePackRetry';
import { usePackState } from '../hooks/usePackState';
import { usePositionTracking } from '../hooks/usePositionTracking';
import { DownloadScreen } from '../screens/DownloadScreen';
import { LaunchScreen } from '../screens/LaunchScreen';
import { loadParkContent } from '../services/content/parkContent';
import { RootNavigator } from './RootNavigator';

/** Shows Download until a pack is installed. An update swaps the content under the open screens. */
export function PackGate(): ReactElement {
  const { packStorage, adapters } = useServices();
  const pack = usePackState(state => state.installed);
  const content = useAsyncValue(
    useCallback(
      async () => pack && loadParkContent(pack, packStorage, adapters.sqlite),
      [pack, packStorage, adapters],
    ),
  );
  usePackRetry();
  usePositionTracking();

  if (!pack) {
    return <DownloadScreen />;
  }
  if (!content) {
    return <LaunchScreen />;
  }
  return (
    <ContentContext value={content}>
      <SightingsProvider>
        <ChecklistProvider>
          <ToastHost>
            <RootNavigator />
          </ToastHost>
        </ChecklistProvider>
      </SightingsProvider>
    </ContentContext>
  );
}
