import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cornerRadii, createThemedStyles, spacing } from '@/theme';

/** The dark red header with one rounded corner. It extends under the status bar. */
export function RedHeader({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[useStyles().header, { paddingTop: insets.top + spacing.xs }]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: cornerRadii.header,
    backgroundColor: colors.header,
  },
}));
