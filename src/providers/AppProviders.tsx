import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { BillingClientContext } from '@/features/billing';
import { AppServicesContext, type AppServices } from '@/infrastructure/appServices';
import { DatabaseContext } from '@/infrastructure/database/databaseContext';
import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';
import { SheetHost, ToastHost } from '@/shared/ui';
import { useThemeColors } from '@/theme';

import type { AppRuntime } from './startApp';
import { StartupGate } from './StartupGate';

export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.canvas }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppServicesContext value={services}>
            <StartupGate services={services}>
              {(runtime) => <RuntimeProviders runtime={runtime}>{children}</RuntimeProviders>}
            </StartupGate>
          </AppServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RuntimeProviders({
  runtime,
  children,
}: {
  runtime: AppRuntime;
  children: ReactNode;
}): ReactElement {
  useForegroundEffect(() => void runtime.billingClient.refreshEntitlement());
  return (
    <DatabaseContext value={runtime.database}>
      <QueryClientProvider client={runtime.queryClient}>
        <BillingClientContext value={runtime.billingClient}>
          <SheetHost>{children}</SheetHost>
          <ToastHost />
        </BillingClientContext>
      </QueryClientProvider>
    </DatabaseContext>
  );
}
