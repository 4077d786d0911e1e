import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import type { AppServices } from '@/infrastructure/appServices';

import { AppProviders } from './AppProviders';
import { createRootMountHandler } from './runtimeReload';

const routeContext = require.context('../app');

/** Starts the app with `services`. `overlay` renders above the screens, inside the providers. */
export function registerApp(services: AppServices, overlay?: ReactNode): void {
  void preventAutoHideAsync();
  const handleRootMount = createRootMountHandler();
  registerRootComponent(function App(): ReactElement {
    useEffect(() => handleRootMount(), []);
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
        {overlay}
      </AppProviders>
    );
  });
}
