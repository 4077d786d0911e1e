import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/infrastructure/haptics';
import { AppIcon, AppText, Touchable } from '@/shared/ui';
import { COMPACT_FONT_SCALE, cornerRadii, createThemedStyles, phaseColors, spacing } from '@/theme';

export function PausedControls({
  onResume,
  onStop,
}: {
  onResume: () => void;
  onStop: () => void;
}): ReactElement {
  const styles = useStyles();
  const textProps = { color: 'onPrimary', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;
  return (
    <View style={styles.controls}>
      <Touchable
        aria-label="Resume"
        onPress={() => {
          playSelectionHaptic();
          onResume();
        }}
        style={[styles.button, styles.resume]}
      >
        <AppIcon icon={Play} size={26} color="onPrimary" isFilled />
        <AppText {...textProps} variant="headline">
          Resume
        </AppText>
      </Touchable>
      <Touchable aria-label="Stop" onPress={onStop} style={[styles.button, styles.stop]}>
        <AppText {...textProps} variant="title">
          Stop
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Resume covers the position of Pause, so that a second tap on Pause cannot land on Stop.
  controls: { flexDirection: 'row-reverse', gap: spacing.md },
  button: {
    height: 104,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: cornerRadii.sheet,
  },
  resume: { flex: 1, backgroundColor: colors.primary },
  stop: { width: 76, backgroundColor: phaseColors.paused.fill },
}));
