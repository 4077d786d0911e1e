import { useIsFocused } from 'expo-router';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Sets the status bar style only while its screen is focused, since covered screens stay mounted. */
export function FocusedStatusBar({ style }: { style: StatusBarStyle }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
