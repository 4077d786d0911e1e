import { createAudioPlayer, type AudioMetadata, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { CLOCK_SOURCE } from './soundSources';

const TICK_INTERVAL_MS = 20;

export type ClockPlayer = {
  play(): void;
  showOnLockScreen(title: string): void;
  release(): void;
};

function buildMetadata(title: string): AudioMetadata {
  return { title, artist: 'Kru Corner' };
}

/** Creates the player of the near-silent loop that keeps the process running on a locked phone. */
export function createClockPlayer(onStatus: (status: AudioStatus) => void): ClockPlayer {
  const player = createAudioPlayer(CLOCK_SOURCE, {
    updateInterval: TICK_INTERVAL_MS,
    // On Android this option would keep other apps' music ducked while the player is paused.
    keepAudioSessionActive: Platform.OS === 'ios',
  });
  player.loop = true;
  const subscription = player.addListener('playbackStatusUpdate', onStatus);
  let isOnLockScreen = false;

  /** The first call starts Android's media service, which background playback requires. */
  function showOnLockScreen(title: string): void {
    if (Platform.OS !== 'android') return;
    if (isOnLockScreen) {
      player.updateLockScreenMetadata(buildMetadata(title));
    } else {
      player.setActiveForLockScreen(true, buildMetadata(title), { isLiveStream: true });
      isOnLockScreen = true;
    }
  }

  function release(): void {
    subscription.remove();
    player.release();
  }

  return { play: () => player.play(), showOnLockScreen, release };
}
