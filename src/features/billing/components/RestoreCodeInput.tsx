import type { ReactElement } from 'react';
import { OtpInput } from 'react-native-otp-entry';

import {
  COMPACT_FONT_SCALE,
  cornerRadii,
  createThemedStyles,
  spacing,
  textVariants,
  useThemeColors,
} from '@/theme';

import { RESTORE_CODE_LENGTH } from '../domain/restoreInput';

type RestoreCodeInputProps = {
  onChange: (code: string) => void;
  onFilled: (code: string) => void;
};

export function RestoreCodeInput({ onChange, onFilled }: RestoreCodeInputProps): ReactElement {
  const styles = useStyles();
  return (
    <OtpInput
      type="numeric"
      numberOfDigits={RESTORE_CODE_LENGTH}
      focusColor={useThemeColors().primary}
      onTextChange={onChange}
      onFilled={onFilled}
      textInputProps={{ 'aria-label': 'Six-digit code', style: styles.input }}
      textProps={{ maxFontSizeMultiplier: COMPACT_FONT_SCALE }}
      theme={{
        containerStyle: styles.cells,
        pinCodeContainerStyle: styles.cell,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // TalkBack skips a view whose opacity is 0.
  input: { opacity: 0.02, color: 'transparent' },
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    height: 58,
    borderRadius: cornerRadii.input,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  digit: { ...textVariants.headline, color: colors.text },
}));
