import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { StatusBar } from 'expo-status-bar';

import { createThemedStyles, spacing } from '@/theme';

import { EmptyState, type EmptyStateProps } from '../EmptyState';

/** A whole screen for one failure. It needs no navigator, so it works before the app has started. */
export function MessageScreen({
  children,
  ...emptyStateProps
}: EmptyStateProps & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="auto" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...emptyStateProps} />
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { flexGrow: 1, padding: spacing.page },
}));
