import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { cornerRadii, createThemedStyles, shadows, spacing } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.surface, styles.padded, style]} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactElement {
  const styles = useStyles();
  return <Touchable {...touchableProps} style={[styles.surface, styles.padded, style]} />;
}

/** A card of rows with a divider between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.rows]}>
      {Children.toArray(children).map((row, rowIndex) => (
        <View key={(row as ReactElement).key} style={rowIndex > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderRadius: cornerRadii.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
  rows: { paddingHorizontal: spacing.lg },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
