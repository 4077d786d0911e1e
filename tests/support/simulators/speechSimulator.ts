import type { SpeechOptions } from 'expo-speech';
import { Platform } from 'react-native';

import type { CancelTask, SimulatedProcess } from './simulatedProcess';

// These differ from the app's estimate, as a real voice does.
const UTTERANCE_OVERHEAD_MS = 250;
const MS_PER_CHARACTER = 65;

const DEVICE_LANGUAGE = 'de-DE';

export type SimulatedVoice = { identifier: string; language: string };

export type UtteranceLogEntry = {
  text: string;
  options: SpeechOptions;
  /** The language that was heard, which is the device's `de-DE` when no voice matches. */
  language: string;
  /** The time of the `speak()` call. It precedes `startMs` for an utterance that was queued. */
  requestedMs: number;
  startMs: number;
  /** For an utterance in flight, the time at which it will end unless it is stopped. */
  endMs: number;
};

export type SpeechSimulatorOptions = {
  /** `lostCallbacks` speaks but never reports an end. `noEngine` has no voices and is silent. */
  speechMode: 'normal' | 'lostCallbacks' | 'noEngine';
  /** The time from the first use of the engine until it lists its voices. */
  speechEngineStartMs: number;
  voices: readonly SimulatedVoice[];
};

type SpeechRequest = { text: string; options: SpeechOptions; requestedMs: number };

type CurrentUtterance = {
  options: SpeechOptions;
  logEntry: UtteranceLogEntry;
  cancelEnd: CancelTask;
};

/** The native side of expo-speech. */
export class SpeechSimulator {
  /** Audible utterances only. */
  readonly utterances: UtteranceLogEntry[] = [];

  private engineState: 'idle' | 'starting' | 'started' = 'idle';
  /** Work that waits for the engine to start. `stop()` does not clear it. */
  private delayedTasks: (() => void)[] = [];
  private queue: SpeechRequest[] = [];
  private current: CurrentUtterance | null = null;

  constructor(
    private readonly process: SimulatedProcess,
    readonly options: SpeechSimulatorOptions,
    private readonly isAudible: () => boolean,
  ) {}

  getAvailableVoicesAsync(): Promise<SimulatedVoice[]> {
    return new Promise((resolve) => {
      this.runAfterEngineStart(() => {
        const voices = this.options.speechMode === 'noEngine' ? [] : [...this.options.voices];
        this.process.sendToJavaScript(() => resolve(voices));
      });
    });
  }

  speak(text: string, options: SpeechOptions = {}): void {
    const request = { text, options, requestedMs: this.process.getTimeMs() };
    if (Platform.OS === 'android') this.runAfterEngineStart(() => this.enqueue(request));
    else this.enqueue(request);
  }

  stop(): Promise<void> {
    for (const { options } of this.current ? [this.current, ...this.queue] : []) {
      this.reportEnd(options.onStopped);
    }
    this.silence();
    return Promise.resolve();
  }

  /** Ends all speech with no callback, as the loss of the iOS audio session does. */
  silence(): void {
    this.queue = [];
    if (!this.current) return;
    this.current.cancelEnd();
    this.current.logEntry.endMs = this.process.getTimeMs();
    this.current = null;
  }

  kill(): void {
    this.silence();
    this.delayedTasks = [];
    this.engineState = 'idle';
  }

  private runAfterEngineStart(task: () => void): void {
    if (this.engineState === 'started') return task();
    this.delayedTasks.push(task);
    if (this.engineState === 'starting') return;
    this.engineState = 'starting';
    this.process.scheduleNativeTask(this.options.speechEngineStartMs, () => {
      this.engineState = 'started';
      this.delayedTasks.splice(0).forEach((delayedTask) => delayedTask());
    });
  }

  private enqueue(request: SpeechRequest): void {
    const { voice, onError } = request.options;
    if (this.options.speechMode === 'noEngine') {
      const error = new Error('The speech engine failed to start');
      if (Platform.OS === 'android') this.process.sendToJavaScript(() => onError?.(error));
      return;
    }
    if (Platform.OS === 'ios' && voice !== undefined && !this.findVoice(voice)) {
      // On a phone this is an unhandled rejection, with no callback.
      throw new Error(`voice must identify an installed voice, received ${voice}`);
    }
    this.queue.push(request);
    this.startNextUtterance();
  }

  private startNextUtterance(): void {
    const request = this.current ? undefined : this.queue.shift();
    if (!request) return;
    const { text, options } = request;
    const isBlank = text.trim() === '';
    const normalDurationMs = isBlank ? 0 : UTTERANCE_OVERHEAD_MS + MS_PER_CHARACTER * text.length;
    const durationMs = Math.round(normalDurationMs / (options.rate ?? 1));
    const startMs = this.process.getTimeMs();
    const language = this.getSpokenLanguage(options);
    const logEntry = { ...request, language, startMs, endMs: startMs + durationMs };
    if (!isBlank && this.isAudible()) this.utterances.push(logEntry);

    this.process.sendToJavaScript(() => options.onStart?.());
    const cancelEnd = this.process.scheduleNativeTask(durationMs, () => {
      this.current = null;
      this.reportEnd(options.onDone);
      this.startNextUtterance();
    });
    this.current = { options, logEntry, cancelEnd };
  }

  private reportEnd(callback: (() => void) | undefined): void {
    if (callback && this.options.speechMode !== 'lostCallbacks') {
      this.process.sendToJavaScript(callback);
    }
  }

  private findVoice(identifier: string | undefined): SimulatedVoice | undefined {
    return this.options.voices.find((voice) => voice.identifier === identifier);
  }

  private getSpokenLanguage({ voice, language }: SpeechOptions): string {
    const isHonoured = Platform.OS === 'ios' || !language?.includes('-');
    const languageVoice = this.options.voices.find(
      (candidate) => language && isHonoured && candidate.language.startsWith(language),
    );
    return (this.findVoice(voice) ?? languageVoice)?.language ?? DEVICE_LANGUAGE;
  }
}
