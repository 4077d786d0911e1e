import type { VoiceOptions } from './voiceOptions';

export type UtteranceOutcome = 'spoken' | 'failed';

export type PreviewResult = 'spoken' | 'voiceMissing' | 'unavailable';

/** A voice of a speech engine that has started. */
export type LoadedVoice = {
  /** True when no voice is installed for `voiceLang`, so the system default speaks. */
  isFallback: boolean;
  /** Speaks an inaudible utterance, so that the first audible one starts without delay. */
  warmUp(): void;
  /** `onEnd` is called at most once. An engine may never call it. */
  speak(text: string, onEnd: (outcome: UtteranceOutcome) => void): void;
};

export type SpeechService = {
  /** Resolves to null when there is no engine. Stays pending while the engine starts. Never rejects. */
  loadVoice(options: VoiceOptions): Promise<LoadedVoice | null>;
  /** The distinct BCP 47 tags of the installed voices, sorted. Empty when no engine responds. */
  getLanguages(): Promise<string[]>;
  /** Speaks `text` in place of the previous preview. Resolves when speech starts or is refused. */
  previewPhrase(text: string, options: VoiceOptions): Promise<PreviewResult>;
  /** Stops the current utterance, and cancels a preview that has not started. */
  stop(): void;
};
