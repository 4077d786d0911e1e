import type { AudioStatus, InterruptionMode } from 'expo-audio';
import { Platform } from 'react-native';

import { AudioSimulator } from './audioSimulator';
import { setCurrentSimulators } from './currentSimulators';
import type { AudioSimulatorOptions, SoundLogEntry } from './simulatedPlayer';
import { SimulatedProcess } from './simulatedProcess';
import {
  SpeechSimulator,
  type SimulatedVoice,
  type SpeechSimulatorOptions,
  type UtteranceLogEntry,
} from './speechSimulator';

const DEFAULT_VOICES: readonly SimulatedVoice[] = [
  { identifier: 'en-us-local', language: 'en-US' },
  { identifier: 'en-gb-local', language: 'en-GB' },
  { identifier: 'de-de-local', language: 'de-DE' },
];

export type SimulatedPhoneOptions = Partial<AudioSimulatorOptions & SpeechSimulatorOptions>;

/** The events that a method causes reach JavaScript during the next `advanceTime`. */
export type SimulatedPhone = {
  /** Every audible start of a bell, clap or whistle. */
  sounds: readonly SoundLogEntry[];
  utterances: readonly UtteranceLogEntry[];
  getTimeMs(): number;
  getUnreleasedPlayerCount(): number;
  getLockScreenTitle(): string | null;
  getInterruptionMode(): InterruptionMode | null;

  /** Runs native events, promises and JS timers. Time spent frozen postpones a JS timer. */
  advanceTime(durationMs: number): Promise<void>;
  /** Lets `durationMs` pass at once with no JavaScript running, as a busy loop does. */
  stallJavaScript(durationMs: number): void;
  shiftWallClock(offsetMs: number): void;

  lock(): void;
  unlock(): void;
  /** `emitsEvent: false` applies to iOS. Android always emits the paused status. */
  simulateIncomingCall(options?: { emitsEvent?: boolean }): void;
  endCall(): void;
  unplugHeadphones(): void;
  startOtherMusicApp(): void;
  /** Emits a status with `fields`, such as `error`, from every player. */
  emitPlayerStatus(fields: Partial<AudioStatus>): void;
  setAudioAvailable(isAvailable: boolean): void;
  setSpeechMode(speechMode: SpeechSimulatorOptions['speechMode']): void;
  /** Drops every player, utterance, pending event and JS timer, with no callback. */
  killApp(): void;
};

/** Turns fake timers on and replaces the previous phone. `Platform.OS` selects the behaviour. */
export function createSimulatedPhone({
  tickLatenessMs = 0,
  loopGapMs = 0,
  speechMode = 'normal',
  speechEngineStartMs = 0,
  voices = DEFAULT_VOICES,
}: SimulatedPhoneOptions = {}): SimulatedPhone {
  const process = new SimulatedProcess();
  const audio = new AudioSimulator(process, { tickLatenessMs, loopGapMs });
  const speechOptions = { speechMode, speechEngineStartMs, voices };
  const speech = new SpeechSimulator(process, speechOptions, () => audio.isAudible());
  process.isAudioPlaying = () => audio.isAnyPlayerPlaying();
  audio.onSessionDeactivated = () => speech.silence();
  setCurrentSimulators({ audio, speech });

  return {
    sounds: audio.sounds,
    utterances: speech.utterances,
    getTimeMs: () => process.getTimeMs(),
    getUnreleasedPlayerCount: () => audio.players.size,
    getLockScreenTitle: () => audio.getLockScreenTitle(),
    getInterruptionMode: () => audio.interruptionMode,

    advanceTime: (durationMs) => process.advanceTime(durationMs),
    stallJavaScript: (durationMs) => process.stallJavaScript(durationMs),
    shiftWallClock: (offsetMs) => jest.setSystemTime(Date.now() + offsetMs),

    lock() {
      process.isLocked = true;
      audio.handleLock();
    },
    unlock() {
      process.isLocked = false;
      audio.handleUnlock();
    },
    simulateIncomingCall({ emitsEvent = true } = {}) {
      audio.startCall(emitsEvent);
      if (Platform.OS === 'ios') speech.silence();
    },
    endCall: () => audio.endCall(),
    unplugHeadphones: () => audio.pauseAllPlayers(),
    startOtherMusicApp: () => audio.startOtherMusicApp(),
    emitPlayerStatus: (fields) => audio.players.forEach((player) => player.emitStatus(fields)),
    setAudioAvailable(isAvailable) {
      audio.isAvailable = isAvailable;
    },
    setSpeechMode(nextSpeechMode) {
      speech.options.speechMode = nextSpeechMode;
    },
    killApp() {
      audio.players.forEach((player) => player.destroy('killed'));
      speech.kill();
      process.kill();
    },
  };
}
