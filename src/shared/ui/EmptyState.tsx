import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Figure } from './figure';
import { IconTile } from './IconTile';

export type EmptyStateProps = {
  /** An icon, or the technique id of a figure. */
  illustration: LucideIcon | string;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {typeof illustration === 'string' ? (
        <Figure techniqueId={illustration} size={140} />
      ) : (
        <IconTile icon={illustration} size={80} isRound />
      )}
      <View style={styles.texts}>
        <AppText variant="numeral" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  texts: { maxWidth: 320, gap: spacing.sm },
  action: { minWidth: 200 },
});
