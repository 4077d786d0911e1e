import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';

import type { AppServices } from '@/infrastructure/appServices';

import { AppProviders } from './AppProviders';

const routeContext = require.context('../app');

/** Starts the app with `services`. `overlay` renders above the screens, inside the providers. */
export function registerApp(services: AppServices, overlay?: ReactNode): void {
  void preventAutoHideAsync();
  registerRootComponent(function App(): ReactElement {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
        {overlay}
      </AppProviders>
    );
  });
}
