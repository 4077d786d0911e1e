import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import { applyAudioMode } from './audioMode';
import type { AudioOptions } from './audioOptions';
import type { AudioService } from './audioService';
import { openSessionAudio } from './sessionAudio';
import { BELL_SOURCES } from './soundSources';

export function createDeviceAudio(): AudioService {
  let previewPlayer: AudioPlayer | null = null;

  function releasePreview(): void {
    previewPlayer?.release();
    previewPlayer = null;
  }

  async function previewBell(options: AudioOptions): Promise<void> {
    await applyAudioMode(options.audioMixMode);
    releasePreview();
    const player = createAudioPlayer(BELL_SOURCES[options.bell]);
    previewPlayer = player;

    let hasStarted = false;
    player.addListener('playbackStatusUpdate', (status) => {
      hasStarted ||= status.playing;
      const hasEnded = status.error || status.didJustFinish || (hasStarted && !status.playing);
      if (hasEnded && previewPlayer === player) releasePreview();
    });
    player.play();
  }

  return {
    openSession(options, lockScreenTitle, listeners) {
      releasePreview();
      return openSessionAudio(options, lockScreenTitle, listeners);
    },
    previewBell,
  };
}
