import { applyAudioMode } from './audioMode';
import type { AudioOptions } from './audioOptions';
import type { SessionAudio, SessionAudioListeners, SoundName } from './audioService';
import { createClockPlayer, type ClockPlayer } from './clockPlayer';
import { startPlaybackClock } from './playbackClock';
import { createSoundPlayer, type SoundPlayer } from './soundPlayer';
import { BELL_SOURCES, CLAP_SOURCE, WHISTLE_SOURCE } from './soundSources';

export function openSessionAudio(
  options: AudioOptions,
  lockScreenTitle: string,
  listeners: SessionAudioListeners,
): SessionAudio {
  const clock = startPlaybackClock(listeners);
  const soundPlayers = new Map<SoundName, SoundPlayer>();
  let clockPlayer: ClockPlayer | null = null;

  async function startPlayback(): Promise<void> {
    soundPlayers.set('bell', createSoundPlayer(BELL_SOURCES[options.bell], clock.reportFailure));
    soundPlayers.set('clap', createSoundPlayer(CLAP_SOURCE, clock.reportFailure));
    soundPlayers.set('whistle', createSoundPlayer(WHISTLE_SOURCE, clock.reportFailure));
    clockPlayer = createClockPlayer(clock.handleStatus);
    // Android starts the media service only while the app is visible, so this precedes the await.
    clockPlayer.showOnLockScreen(lockScreenTitle);
    await applyAudioMode(options.audioMixMode);
    // `close` may have run during the await.
    clockPlayer?.play();
  }

  /** Releases the players, because a player that is only paused can resume after a call. */
  function close(): void {
    clock.stop();
    soundPlayers.forEach((player) => player.release());
    soundPlayers.clear();
    clockPlayer?.release();
    clockPlayer = null;
  }

  startPlayback().catch(clock.reportFailure);

  return {
    playSound: (name) => soundPlayers.get(name)?.play(),
    setLockScreenTitle: (title) => clockPlayer?.showOnLockScreen(title),
    close,
  };
}
