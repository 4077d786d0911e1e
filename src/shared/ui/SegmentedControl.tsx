import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/infrastructure/haptics';
import { COMPACT_FONT_SCALE, cornerRadii, createThemedStyles, shadows, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel?: (value: Value) => string;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel = String,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          aria-label={`${label}: ${getLabel(value)}`}
          hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
          onPress={() => {
            playSelectionHaptic();
            onChange(value);
          }}
          style={[styles.segment, value === selectedValue && styles.selectedSegment]}
        >
          <AppText
            variant="label"
            color={value === selectedValue ? 'primaryText' : 'textSecondary'}
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {getLabel(value)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.controlFill,
  },
  segment: {
    flex: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: cornerRadii.pill,
  },
  selectedSegment: { backgroundColor: colors.controlThumb, boxShadow: shadows.card },
}));
