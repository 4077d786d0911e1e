import { Stack, usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { closeSheet } from '@/shared/ui';
import { useThemeColors } from '@/theme';

export function RootLayout(): ReactElement {
  const colors = useThemeColors();
  const pathname = usePathname();

  // A link can change the screen while one of its sheets is open.
  useEffect(() => closeSheet, [pathname]);

  // No screen is a native modal, which on iOS would cover the sheet and the toast.
  return (
    // expo-router's provider reports zero insets in a browser, so screenshots would hide a clash.
    <SafeAreaProvider>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.canvas } }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="live" dangerouslySingular options={{ animation: 'fade' }} />
        <Stack.Screen name="summary/[sessionId]" options={{ animation: 'fade' }} />
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </SafeAreaProvider>
  );
}
