import type { AudioOptions } from './audioOptions';

export type SoundName = 'bell' | 'clap' | 'whistle';

/** No listener is called from inside `openSession`, or after `close`. */
export type SessionAudioListeners = {
  /** Called about every 20 ms, also on a locked phone. `elapsedMs` is 0 on the first call. */
  onTick(elapsedMs: number): void;
  /** Playback stopped after the first tick. No tick follows. */
  onInterruption(): void;
  /** Playback did not start. No tick follows. */
  onUnavailable(): void;
};

/** The players of a session, from a start or a resume to the next pause. */
export type SessionAudio = {
  playSound(name: SoundName): void;
  setLockScreenTitle(title: string): void;
  /** Silences and releases every player. Idempotent. */
  close(): void;
};

export type AudioService = {
  openSession(
    options: AudioOptions,
    lockScreenTitle: string,
    listeners: SessionAudioListeners,
  ): SessionAudio;
  /** Plays `options.bell` once, in place of the previous preview. Resolves when it starts. */
  previewBell(options: AudioOptions): Promise<void>;
};
