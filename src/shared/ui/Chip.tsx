import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { playSelectionHaptic } from '@/infrastructure/haptics';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { buildAccessibilityLabel } from './accessibilityLabel';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isChecked?: boolean;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  /** Why the chip cannot be selected, for screen readers. It also dims the label. */
  unavailableReason?: string;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  isChecked,
  icon,
  accessibilityLabel,
  unavailableReason,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const uncheckedColor = unavailableReason ? 'textSecondary' : 'text';
  const color = isChecked ? 'onPrimary' : uncheckedColor;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isChecked}
      aria-label={buildAccessibilityLabel(accessibilityLabel ?? label, unavailableReason)}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.chip, isChecked && styles.checkedChip]}
    >
      {icon && <AppIcon icon={icon} size={15} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().grid}>{children}</View>;
}

/** One line of chips that scrolls to the edges of the page. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.page },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
}));
