import {
  DefaultTheme,
  Stack,
  ThemeProvider,
  usePathname,
  type UnknownOutputParams,
} from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { closeSheet } from '@/shared/ui';
import { useThemeColors } from '@/theme';

function getEditorId(routeName: string, params: UnknownOutputParams): string {
  return [routeName, params.styleId, params.groupId, params.combinationId, params.presetId].join();
}

export function RootLayout(): ReactElement {
  const colors = useThemeColors();
  const pathname = usePathname();

  // A link can change the screen while one of its sheets is open.
  useEffect(() => closeSheet, [pathname]);

  // No screen is a native modal, which on iOS would cover the sheet and the toast.
  return (
    // expo-router's provider reports zero insets in a browser, so screenshots would omit them.
    <SafeAreaProvider>
      <ThemeProvider
        value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.canvas } }}
      >
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          {/* From iOS 26 a drag anywhere is the back gesture, which would cancel a press that slides. */}
          <Stack.Screen
            name="live"
            dangerouslySingular
            options={{ animation: 'fade', fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="summary/[sessionId]" options={{ animation: 'fade' }} />
          {/* A link to another record opens a second editor, and the first keeps its typed text. */}
          <Stack.Screen name="styles/edit" dangerouslySingular={getEditorId} />
          <Stack.Screen name="combinations/edit" dangerouslySingular={getEditorId} />
          <Stack.Screen name="presets/edit" dangerouslySingular={getEditorId} />
          <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
