import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type ViewProps } from 'react-native';

import {
  cornerRadii,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  spacing,
  useThemeColors,
  type ColorToken,
} from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  tinted: 'primaryText',
  neutral: 'text',
  text: 'primaryText',
} satisfies Record<string, ColorToken>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

type ButtonProps = Pick<ViewProps, 'style'> & {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && (
        <AppIcon icon={icon} size={18} color={labelColor} isFilled={variant === 'primary'} />
      )}
      <AppText
        variant={variant === 'text' ? 'label' : 'title'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadii.card,
  },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.primaryTint },
  neutral: { backgroundColor: colors.controlFill },
  text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
