import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/infrastructure/haptics';
import { cornerRadii, createThemedStyles } from '@/theme';

import { Row } from './Row';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

type SwitchRowProps = {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch's touch target. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
    >
      <Row
        title={title}
        subtitle={subtitle}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Thumb isOn={isOn} />
          </View>
        }
      />
    </Touchable>
  );
}

function Thumb({ isOn }: { isOn: boolean }): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return <Animated.View style={[useStyles().thumb, slideStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.controlOutline,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.onPrimary,
  },
}));
