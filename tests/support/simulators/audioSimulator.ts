import type { AudioMode, AudioPlayerOptions, InterruptionMode } from 'expo-audio';
import { Platform } from 'react-native';

import type { SoundName } from '@/infrastructure/audio/audioService';

import {
  SimulatedPlayer,
  type AssetName,
  type AudioSimulatorOptions,
  type PlayerHost,
  type SoundLogEntry,
} from './simulatedPlayer';
import type { CancelTask, SimulatedProcess } from './simulatedProcess';

const IOS_SESSION_DEACTIVATION_DELAY_MS = 100;
/** How long Android plays in the background without the media service. */
const ANDROID_BACKGROUND_LIMIT_MS = 180_000;

/** The native side of expo-audio. The simulated iPhone's silent switch is always on. */
export class AudioSimulator implements PlayerHost {
  readonly sounds: SoundLogEntry[] = [];
  readonly players = new Set<SimulatedPlayer>();
  playsInSilentMode = Platform.OS === 'android';
  shouldPlayInBackground = false;
  interruptionMode: InterruptionMode | null = Platform.OS === 'ios' ? 'mixWithOthers' : null;
  isCallActive = false;
  /** When false, `setAudioModeAsync` rejects. */
  isAvailable = true;
  onSessionDeactivated: () => void = () => {};

  private cancelBackgroundLimit: CancelTask | null = null;

  constructor(
    readonly process: SimulatedProcess,
    readonly options: AudioSimulatorOptions,
  ) {}

  createAudioPlayer(assetName: AssetName, options: AudioPlayerOptions = {}): SimulatedPlayer {
    const player = new SimulatedPlayer(this, assetName, options);
    this.players.add(player);
    return player;
  }

  setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
    return new Promise((resolve, reject) => {
      if (!this.isAvailable) throw new Error('setAudioModeAsync failed: audio is unavailable');
      const playsInSilentMode = mode.playsInSilentMode ?? Platform.OS === 'android';
      if (Platform.OS === 'ios' && mode.shouldPlayInBackground && !playsInSilentMode) {
        return reject(new Error('shouldPlayInBackground requires playsInSilentMode on iOS'));
      }
      this.playsInSilentMode = playsInSilentMode;
      this.shouldPlayInBackground = mode.shouldPlayInBackground ?? false;
      this.interruptionMode =
        mode.interruptionMode ?? (Platform.OS === 'ios' ? 'mixWithOthers' : this.interruptionMode);
      this.process.sendToJavaScript(resolve);
    });
  }

  isAudible(): boolean {
    return Platform.OS === 'android' || (this.playsInSilentMode && !this.isCallActive);
  }

  isAnyPlayerPlaying(): boolean {
    for (const player of this.players) if (player.isPlaying) return true;
    return false;
  }

  requestPlayback(player: SimulatedPlayer): void {
    if (!this.isCallActive || this.ignoresAudioFocus()) player.startPlayback();
    // Android grants the audio focus when the call ends. iOS drops the request.
    else if (Platform.OS === 'android') player.shouldResumeAfterCall = true;
  }

  removePlayer(player: SimulatedPlayer): void {
    this.players.delete(player);
  }

  logSound(name: SoundName, assetName: AssetName, isResumed: boolean): SoundLogEntry | null {
    if (!this.isAudible()) return null;
    const entry = { name, assetName, timeMs: this.process.getTimeMs(), endMs: null, isResumed };
    this.sounds.push(entry);
    return entry;
  }

  scheduleSessionDeactivation(): void {
    if (Platform.OS !== 'ios') return;
    this.process.scheduleNativeTask(IOS_SESSION_DEACTIVATION_DELAY_MS, () => {
      const isInUse = [...this.players].some(
        (player) => player.isPlaying || player.options.keepAudioSessionActive,
      );
      if (!isInUse) this.onSessionDeactivated();
    });
  }

  handleLock(): void {
    if (!this.shouldPlayInBackground) this.pauseAllPlayers();
    if (Platform.OS !== 'android') return;
    this.cancelBackgroundLimit ??= this.process.scheduleNativeTask(
      ANDROID_BACKGROUND_LIMIT_MS,
      () => {
        if (this.getLockScreenTitle() === null) this.pauseAllPlayers();
      },
    );
  }

  handleUnlock(): void {
    this.cancelBackgroundLimit?.();
    this.cancelBackgroundLimit = null;
  }

  startCall(emitsEvent: boolean): void {
    this.isCallActive = true;
    if (this.ignoresAudioFocus()) return;
    for (const player of this.players) {
      player.shouldResumeAfterCall ||= player.isPlaying;
      player.pausePlayback({ emitsEvent: emitsEvent || Platform.OS === 'android' });
    }
  }

  endCall(): void {
    this.isCallActive = false;
    for (const player of this.players) {
      if (player.shouldResumeAfterCall) player.startPlayback({ isResumed: true });
      player.shouldResumeAfterCall = false;
    }
  }

  startOtherMusicApp(): void {
    if (this.interruptionMode !== 'mixWithOthers') this.pauseAllPlayers();
  }

  pauseAllPlayers(): void {
    this.players.forEach((player) => player.pausePlayback({ emitsEvent: true }));
  }

  getLockScreenTitle(): string | null {
    const player = [...this.players].find(({ lockScreenMetadata }) => lockScreenMetadata);
    return player?.lockScreenMetadata?.title ?? null;
  }

  private ignoresAudioFocus(): boolean {
    return Platform.OS === 'android' && this.interruptionMode === 'mixWithOthers';
  }
}
