import { useState, type ComponentPropsWithRef, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { cornerRadii, createThemedStyles, fonts, spacing, useThemeColors } from '@/theme';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export type TextFieldProps = ComponentPropsWithRef<typeof TextInput> & {
  label: string;
  errorMessage?: string;
  hint?: string;
  /** A control beside the input. */
  accessory?: ReactElement;
};

export function TextField({
  label,
  errorMessage,
  hint,
  accessory,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText variant="label" aria-hidden style={styles.label}>
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="footnote" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          errorMessage !== undefined && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primaryMuted}
          cursorColor={colors.primaryText}
          selectionHandleColor={colors.primaryText}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {accessory}
      </View>
      {errorMessage !== undefined && (
        <AppText variant="detail" color="primaryText" role="alert">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: cornerRadii.input,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.text },
  invalidBox: { borderColor: colors.primaryText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 17,
    color: colors.text,
  },
  multilineInput: { minHeight: 104, maxHeight: 180, textAlignVertical: 'top' },
}));
