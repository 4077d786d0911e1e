import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/infrastructure/haptics';
import { Touchable } from '@/shared/ui';
import { cornerRadii, type PhaseColors } from '@/theme';

const MAIN_BUTTON_SIZE = 104;
const SIDE_BUTTON_SIZE = 64;

type RunningControlsProps = {
  palette: PhaseColors;
  onPause: () => void;
  onStop: () => void;
  onSkipRest?: () => void;
};

export function RunningControls({
  palette,
  onPause,
  onStop,
  onSkipRest,
}: RunningControlsProps): ReactElement {
  const sideButton = {
    size: SIDE_BUTTON_SIZE,
    color: palette.foreground,
    backgroundColor: palette.fill,
  };
  return (
    <View style={styles.controls}>
      <RoundButton {...sideButton} label="Stop" icon={Square} onPress={onStop} />
      <RoundButton
        label="Pause"
        icon={Pause}
        size={MAIN_BUTTON_SIZE}
        color={palette.background}
        backgroundColor={palette.foreground}
        onPress={onPause}
      />
      {onSkipRest ? (
        <RoundButton {...sideButton} label="Skip rest" icon={SkipForward} onPress={onSkipRest} />
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
}

type RoundButtonProps = {
  label: string;
  icon: LucideIcon;
  size: number;
  color: string;
  backgroundColor: string;
  onPress: () => void;
};

function RoundButton({
  label,
  icon: Icon,
  size,
  color,
  backgroundColor,
  onPress,
}: RoundButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <Icon size={size * 0.4} color={color} fill={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: cornerRadii.pill },
  spacer: { width: SIDE_BUTTON_SIZE },
});
