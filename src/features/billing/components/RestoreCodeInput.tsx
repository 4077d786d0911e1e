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
  isDisabled: boolean;
  onChange: (code: string) => void;
  onFilled: (code: string) => void;
};

export function RestoreCodeInput({
  isDisabled,
  onChange,
  onFilled,
}: RestoreCodeInputProps): ReactElement {
  const styles = useStyles();
  return (
    <OtpInput
      type="numeric"
      numberOfDigits={RESTORE_CODE_LENGTH}
      disabled={isDisabled}
      focusColor={useThemeColors().primary}
      onTextChange={onChange}
      onFilled={onFilled}
      textInputProps={{ 'aria-label': 'Six-digit code' }}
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
