import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/infrastructure/haptics';
import { cornerRadii, createThemedStyles } from '@/theme';

import { buildAccessibilityLabel } from './accessibilityLabel';
import { AppIcon } from './AppIcon';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

type ChoiceRowProps = Omit<RowProps, 'leading'> & {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
  /** What `trailing` shows, for screen readers. */
  trailingLabel?: string;
};

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  trailingLabel,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  const mark =
    role === 'radio' ? (
      <View style={styles.dot} />
    ) : (
      <AppIcon icon={Check} size={16} color="onPrimary" />
    );
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      aria-label={buildAccessibilityLabel(rowProps.title, rowProps.subtitle, trailingLabel)}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <Row
        {...rowProps}
        leading={
          <View style={[styles.box, styles[role], isChecked && styles.checked]}>
            {isChecked && mark}
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlOutline,
  },
  radio: { borderRadius: cornerRadii.pill },
  checkbox: { borderRadius: 6 },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.onPrimary },
}));
