import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useCallback, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { ServicesContext } from './context/ServicesContext';
import { useAsyncValue } from './hooks/useAsyncValue';
import { PackGate } from './navigation/PackGate';
import { LaunchScreen } from './screens/LaunchScreen';
import type { HttpClient } from './services/api/httpClient';
import { getAppServices } from './services/appServices';
import { colors } from './theme';
import type { DeviceAdapters } from './types/adapters';

interface AppProps {
  adapters: DeviceAdapters;
  httpClient: HttpClient;
}

/** Most queries read local data, and screens show network failures themselves. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

function AppContent({ adapters, httpClient }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const services = useAsyncValue(
    useCallback(() => getAppServices(adapters, httpClient), [adapters, httpClient]),
  );
  if (!services) {
    return <LaunchScreen />;
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <PackGate />
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** The entry point provides the safe area insets. */
export function App(props: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary>
        <AppContent {...props} />
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
