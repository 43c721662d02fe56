import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProvider } from './hooks/AppProvider';
import type { Services } from './services/Services';

export function registerApp(services: Services): void {
  function App() {
    return (
      <AppProvider services={services}>
        <ExpoRoot context={require.context('./app')} />
      </AppProvider>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
