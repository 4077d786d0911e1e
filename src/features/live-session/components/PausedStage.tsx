import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, AppText, useAnnouncement } from '@/shared/ui';
import { COMPACT_FONT_SCALE, spacing } from '@/theme';

import type { PauseReason } from '../domain/sessionSnapshot';

const EXPLANATIONS: Record<PauseReason, { icon: LucideIcon; text: string }> = {
  user: { icon: Pause, text: 'Take your time' },
  interruption: { icon: PhoneIncoming, text: 'A call or another app took the audio' },
  audioUnavailable: { icon: VolumeX, text: 'Audio is unavailable. End any call, then resume.' },
};

export function PausedStage({ reason }: { reason: PauseReason }): ReactElement {
  const { icon, text } = EXPLANATIONS[reason];
  useAnnouncement(`Paused. ${text}`);
  return (
    <View style={styles.stage}>
      <AppIcon icon={icon} size={36} color="onPrimary" />
      <AppText
        variant="screenTitle"
        color="onPrimary"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    opacity: 0.85,
  },
  text: { maxWidth: 260 },
});
