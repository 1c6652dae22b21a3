import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/navigation/app-providers';
import type { Services } from '@/services/services';

/** Starts the app on the given platform services. Both entry points call it. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const routes = require.context('./app');

  function App(): ReactNode {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
