import type { AudioMetadata, AudioPlayerOptions, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import type { SoundName } from '@/infrastructure/audio/audioService';

import type { CancelTask, SimulatedProcess } from './simulatedProcess';

const SEEK_DURATION_MS = 10;

type Asset = { name: SoundName | 'clock'; durationMs: number };

/** Keyed by the values that installSimulators.ts gives the asset modules. */
const ASSETS = {
  'bell-classic': { name: 'bell', durationMs: 3000 },
  'bell-triple': { name: 'bell', durationMs: 3000 },
  'bell-gong': { name: 'bell', durationMs: 3000 },
  clap: { name: 'clap', durationMs: 600 },
  whistle: { name: 'whistle', durationMs: 600 },
  clock: { name: 'clock', durationMs: 10_000 },
} satisfies Record<string, Asset>;

export type AssetName = keyof typeof ASSETS;

export type SoundLogEntry = {
  name: SoundName;
  assetName: AssetName;
  timeMs: number;
  /** Null while the sound plays. */
  endMs: number | null;
  /** True when the system started the player at the end of a call. */
  isResumed: boolean;
};

export type AudioSimulatorOptions = {
  /** Added to each interval between status events. */
  tickLatenessMs: number;
  /** On iOS, the time without a playing status at each loop boundary. */
  loopGapMs: number;
};

/** What a player needs from the audio module that created it. */
export type PlayerHost = {
  process: SimulatedProcess;
  options: AudioSimulatorOptions;
  requestPlayback(player: SimulatedPlayer): void;
  removePlayer(player: SimulatedPlayer): void;
  logSound(name: SoundName, assetName: AssetName, isResumed: boolean): SoundLogEntry | null;
  scheduleSessionDeactivation(): void;
};

type StatusListener = (status: Partial<AudioStatus>) => void;

/** An expo-audio `AudioPlayer`. The methods below `release` are the operating system's side. */
export class SimulatedPlayer {
  loop = false;
  isPlaying = false;
  /** Set for a player that starts by itself when the call ends. */
  shouldResumeAfterCall = false;
  lockScreenMetadata: AudioMetadata | null = null;

  private lifecycle: 'active' | 'released' | 'killed' = 'active';
  private readonly listeners = new Set<StatusListener>();
  private readonly asset: Asset;
  private positionMs = 0;
  private startedAtMs = 0;
  /** Android keeps this set at the end of a sound, so a seek alone restarts it. */
  private playWhenReady = false;
  private logEntry: SoundLogEntry | null = null;
  private cancelStatusTask: CancelTask | null = null;
  private cancelEndTask: CancelTask | null = null;

  constructor(
    private readonly audio: PlayerHost,
    private readonly assetName: AssetName,
    readonly options: AudioPlayerOptions,
  ) {
    this.asset = ASSETS[assetName];
    // Both platforms report a player that has loaded as not playing.
    this.emitStatus();
  }

  addListener(_eventName: 'playbackStatusUpdate', listener: StatusListener): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play(): void {
    if (this.acceptCall('play')) this.audio.requestPlayback(this);
  }

  pause(): void {
    if (!this.acceptCall('pause')) return;
    this.playWhenReady = false;
    if (Platform.OS === 'android') this.shouldResumeAfterCall = false;
    this.pausePlayback({ emitsEvent: true });
  }

  seekTo(seconds: number): Promise<void> {
    return new Promise((resolve) => {
      if (!this.acceptCall('seekTo')) return;
      this.audio.process.scheduleNativeTask(SEEK_DURATION_MS, () => {
        const shouldPlay = this.isPlaying || (Platform.OS === 'android' && this.playWhenReady);
        this.stopPlayback();
        this.positionMs = seconds * 1000;
        if (shouldPlay && this.lifecycle === 'active') this.startPlayback();
        this.audio.process.sendToJavaScript(resolve);
      });
    });
  }

  setActiveForLockScreen(isActive: boolean, metadata: AudioMetadata = {}): void {
    if (!this.acceptCall('setActiveForLockScreen')) return;
    // Android does not start a foreground service from the background.
    this.lockScreenMetadata = isActive && !this.audio.process.isLocked ? metadata : null;
  }

  updateLockScreenMetadata(metadata: AudioMetadata): void {
    if (!this.acceptCall('updateLockScreenMetadata')) return;
    if (this.lockScreenMetadata) this.lockScreenMetadata = metadata;
  }

  /** Neither stops nor releases the player. */
  remove(): void {
    this.acceptCall('remove');
  }

  release(): void {
    if (this.lifecycle === 'active') this.destroy('released');
  }

  destroy(lifecycle: 'released' | 'killed'): void {
    this.lifecycle = lifecycle;
    this.listeners.clear();
    this.stopPlayback();
    this.audio.removePlayer(this);
  }

  startPlayback({ isResumed } = { isResumed: false }): void {
    this.playWhenReady = true;
    if (this.isPlaying || this.positionMs >= this.asset.durationMs) return;
    const { process } = this.audio;
    this.isPlaying = true;
    this.startedAtMs = process.getTimeMs();
    if (this.asset.name !== 'clock') {
      this.logEntry = this.audio.logSound(this.asset.name, this.assetName, isResumed);
    }
    this.emitPeriodicStatus();
    this.scheduleEnd(this.asset.durationMs - this.positionMs);
  }

  pausePlayback({ emitsEvent }: { emitsEvent: boolean }): void {
    if (!this.isPlaying) return;
    this.playWhenReady = false;
    this.stopPlayback();
    if (emitsEvent) this.emitStatus();
  }

  emitStatus(fields?: Partial<AudioStatus>): void {
    const status = { playing: this.isPlaying, didJustFinish: false, error: null, ...fields };
    this.audio.process.sendToJavaScript(() => {
      this.listeners.forEach((listener) => listener(status));
    });
  }

  /** Throws for a released player. Returns false for a call from a killed app's JavaScript. */
  private acceptCall(methodName: string): boolean {
    if (this.lifecycle === 'released') {
      throw new Error(`${methodName}() was called on the released player of ${this.assetName}`);
    }
    return this.lifecycle === 'active';
  }

  private stopPlayback(): void {
    if (!this.isPlaying) return;
    const nowMs = this.audio.process.getTimeMs();
    this.isPlaying = false;
    this.positionMs += nowMs - this.startedAtMs;
    if (this.loop) this.positionMs %= this.asset.durationMs;
    if (this.logEntry) this.logEntry.endMs = nowMs;
    this.cancelStatusTask?.();
    this.cancelEndTask?.();
    this.audio.scheduleSessionDeactivation();
  }

  private emitPeriodicStatus(): void {
    this.emitStatus();
    this.scheduleStatus((this.options.updateInterval ?? 500) + this.audio.options.tickLatenessMs);
  }

  private scheduleStatus(delayMs: number): void {
    const emitStatus = () => this.emitPeriodicStatus();
    this.cancelStatusTask = this.audio.process.scheduleNativeTask(delayMs, emitStatus);
  }

  private scheduleEnd(delayMs: number): void {
    this.cancelEndTask = this.audio.process.scheduleNativeTask(delayMs, () => {
      if (this.loop) return this.startNextLoop();
      this.stopPlayback();
      this.emitStatus({ didJustFinish: true });
    });
  }

  private startNextLoop(): void {
    this.scheduleEnd(this.asset.durationMs);
    if (Platform.OS !== 'ios') return;
    this.emitStatus({ playing: false });
    if (this.audio.options.loopGapMs > 0) {
      this.cancelStatusTask?.();
      this.scheduleStatus(this.audio.options.loopGapMs);
    }
  }
}
