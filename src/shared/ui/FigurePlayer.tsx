import { useIsFocused } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { cornerRadii, createThemedStyles, spacing } from '@/theme';

import { AnimatedFigure } from './figure';
import { IconButton } from './IconButton';

type FigurePlayerProps = {
  techniqueIds: readonly string[];
  size?: number;
  onStepChange?: (stepIndex: number) => void;
};

/** An animated figure with a pause button. It starts paused under Reduce Motion. */
export function FigurePlayer({
  techniqueIds,
  size = 220,
  onStepChange,
}: FigurePlayerProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  return (
    <View style={styles.stage}>
      <AnimatedFigure
        techniqueIds={techniqueIds}
        size={size}
        isPlaying={isFocused && !isPaused}
        onStepChange={onStepChange}
      />
      <IconButton
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Play animation' : 'Pause animation'}
        color="primaryText"
        isFilled
        onPress={() => setIsPaused(!isPaused)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: cornerRadii.sheet,
    backgroundColor: colors.primaryTint,
  },
  button: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.surface,
  },
}));
