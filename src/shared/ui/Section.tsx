import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type SectionProps = {
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
};

export function Section({ title, hint, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText variant="overline" color="textSecondary" role="heading">
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText variant="footnote" color="textSecondary">
            {hint}
          </AppText>
        )}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color="primaryText">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // The padding makes a 44 pt target, and the margin keeps the heading's height.
  action: { padding: spacing.md, margin: -spacing.md },
});
