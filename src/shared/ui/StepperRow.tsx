import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { playSelectionHaptic } from '@/infrastructure/haptics';
import { COMPACT_FONT_SCALE, cornerRadii, createThemedStyles, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 110;

type Direction = -1 | 1;

type StepperRowProps = {
  title: string;
  value: number;
  range: { min: number; max: number; step: number };
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
};

/** A row with a minus and a plus button, which repeat while held. */
export function StepperRow({
  title,
  value,
  range,
  formatValue,
  onChange,
}: StepperRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [heldDirection, setHeldDirection] = useState<Direction | null>(null);

  function canStep(direction: Direction): boolean {
    return direction === 1 ? value < range.max : value > range.min;
  }

  function stepValue(direction: Direction): void {
    const nextValue = Math.min(range.max, Math.max(range.min, value + direction * range.step));
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  const repeatStep = useEffectEvent((direction: Direction) => {
    // A button that is disabled while held may not report its release.
    if (canStep(direction)) stepValue(direction);
    else setHeldDirection(null);
  });

  useEffect(() => {
    if (heldDirection === null) return;
    const intervalId = setInterval(() => repeatStep(heldDirection), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [heldDirection]);

  function renderButton(direction: Direction): ReactElement {
    return (
      <IconButton
        icon={direction === 1 ? Plus : Minus}
        label={`${direction === 1 ? 'Increase' : 'Decrease'} ${title.toLowerCase()}`}
        color={canStep(direction) ? 'primaryText' : 'controlOutline'}
        disabled={!canStep(direction)}
        delayLongPress={HOLD_DELAY_MS}
        onPress={() => stepValue(direction)}
        onLongPress={() => setHeldDirection(direction)}
        onPressOut={() => setHeldDirection(null)}
        style={[styles.button, !canStep(direction) && styles.disabledButton]}
      />
    );
  }

  const controls = (
    <View style={styles.controls}>
      {renderButton(-1)}
      <AppText
        variant="numeral"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {formatValue(value)}
      </AppText>
      {renderButton(1)}
    </View>
  );

  if (fontScale <= COMPACT_FONT_SCALE) return <Row title={title} trailing={controls} />;
  // Large text beside the controls would break inside a word.
  return (
    <View style={styles.stacked}>
      <Row title={title} />
      {controls}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stacked: { paddingBottom: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center' },
  button: { borderRadius: cornerRadii.input, backgroundColor: colors.primaryTint },
  disabledButton: { backgroundColor: colors.controlFill },
  value: { minWidth: 76 },
}));
