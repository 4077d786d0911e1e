import { Asset } from 'expo-asset';

import type { AudioService, SessionAudioListeners } from '@/infrastructure/audio/audioService';
import { BELL_SOURCES, CLAP_SOURCE, WHISTLE_SOURCE } from '@/infrastructure/audio/soundSources';

const TICK_INTERVAL_MS = 20;

let openListeners: SessionAudioListeners | null = null;

function playAsset(assetModule: number): void {
  // A browser may refuse playback, which must not stop the preview's session.
  new Audio(Asset.fromModule(assetModule).uri).play().catch(() => undefined);
}

export function interruptPreviewAudio(): void {
  openListeners?.onInterruption();
}

/** A browser reports playback only a few times a second, so the preview ticks on a timer. */
export const previewAudio: AudioService = {
  openSession({ bell }, _lockScreenTitle, listeners) {
    const openedAtMs = performance.now();
    const intervalId = setInterval(
      () => listeners.onTick(performance.now() - openedAtMs),
      TICK_INTERVAL_MS,
    );
    openListeners = listeners;
    return {
      playSound: (name) =>
        playAsset({ bell: BELL_SOURCES[bell], clap: CLAP_SOURCE, whistle: WHISTLE_SOURCE }[name]),
      setLockScreenTitle: (title) => {
        document.title = title;
      },
      close() {
        clearInterval(intervalId);
        openListeners = null;
      },
    };
  },
  previewBell: async ({ bell }) => playAsset(BELL_SOURCES[bell]),
};
