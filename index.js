import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { createPhoneAdapters, createPhoneHttpClient } from './src/adapters';
import { App } from './src/App';

const adapters = createPhoneAdapters();
const httpClient = createPhoneHttpClient();

function PhoneApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App adapters={adapters} httpClient={httpClient} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
