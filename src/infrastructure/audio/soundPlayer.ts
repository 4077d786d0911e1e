import { createAudioPlayer } from 'expo-audio';

export type SoundPlayer = {
  play(): void;
  release(): void;
};

/**
 * Creates a player for a sound that is played many times. It rewinds as soon as the sound ends,
 * so `play` waits for a seek only when it restarts a sound that is still playing.
 */
export function createSoundPlayer(source: number, onError: () => void): SoundPlayer {
  const player = createAudioPlayer(source);
  let state: 'rewound' | 'playing' | 'rewinding' | 'released' = 'rewound';
  let shouldPlayAfterRewind = false;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) onError();
    else if (status.didJustFinish && state === 'playing') rewind();
  });

  function rewind(): void {
    state = 'rewinding';
    // Without the pause, Android restarts a finished sound on the seek.
    player.pause();
    player.seekTo(0, 0, 0).then(finishRewind).catch(onError);
  }

  function finishRewind(): void {
    if (state === 'released') return;
    state = 'rewound';
    if (shouldPlayAfterRewind) play();
  }

  function play(): void {
    shouldPlayAfterRewind = state !== 'rewound';
    if (state === 'playing') {
      rewind();
    } else if (state === 'rewound') {
      state = 'playing';
      player.play();
    }
  }

  function release(): void {
    state = 'released';
    subscription.remove();
    player.release();
  }

  return { play, release };
}
