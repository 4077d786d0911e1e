import { setAudioModeAsync, type InterruptionMode } from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioMixMode } from './audioOptions';

function getInterruptionMode(audioMixMode: AudioMixMode): InterruptionMode {
  if (audioMixMode === 'exclusive') return 'doNotMix';
  // Under `mixWithOthers` Android requests no audio focus, so it would not report a call.
  return Platform.OS === 'android' ? 'duckOthers' : 'mixWithOthers';
}

/** Sets all three fields in one call, because expo-audio resets an omitted field. */
export function applyAudioMode(audioMixMode: AudioMixMode): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: getInterruptionMode(audioMixMode),
  });
}
