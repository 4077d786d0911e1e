import * as Speech from 'expo-speech';

import { applyAudioMode } from '../audio/audioMode';
import type { LoadedVoice, PreviewResult, SpeechService } from './speechService';
import type { VoiceOptions } from './voiceOptions';
import { getInstalledVoices, selectVoice, type VoiceSelection } from './voiceSelection';

/** Android's engine start has no timeout of its own, and iOS reports no speech failure. */
const ENGINE_TIMEOUT_MS = 5000;

/** Resolves to null when `promise` has not settled within `ENGINE_TIMEOUT_MS`. */
function waitForEngine<T>(promise: Promise<T>): Promise<T | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), ENGINE_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function loadVoice(options: VoiceOptions): Promise<LoadedVoice | null> {
  const selection = await selectVoice(options);
  if (!selection) return null;
  const { isFallback, speechOptions } = selection;
  return {
    isFallback,
    warmUp: () => Speech.speak(' ', { ...speechOptions, volume: 0 }),
    speak: (text, onEnd) =>
      Speech.speak(text, {
        ...speechOptions,
        onDone: () => onEnd('spoken'),
        onStopped: () => onEnd('failed'),
        onError: () => onEnd('failed'),
      }),
  };
}

async function getLanguages(): Promise<string[]> {
  const voices = (await waitForEngine(getInstalledVoices())) ?? [];
  return [...new Set(voices.map((voice) => voice.language))].sort();
}

function getPreviewResult({ isFallback }: VoiceSelection): PreviewResult {
  return isFallback ? 'voiceMissing' : 'spoken';
}

function speakPreview(text: string, selection: VoiceSelection): Promise<PreviewResult> {
  return new Promise((resolve) => {
    Speech.speak(text, {
      ...selection.speechOptions,
      onStart: () => resolve(getPreviewResult(selection)),
      onStopped: () => resolve(getPreviewResult(selection)),
      onError: () => resolve('unavailable'),
    });
  });
}

export function createDeviceSpeech(): SpeechService {
  let currentPreviewId = 0;

  function stop(): void {
    currentPreviewId += 1;
    void Speech.stop();
  }

  async function previewPhrase(text: string, options: VoiceOptions): Promise<PreviewResult> {
    stop();
    const previewId = currentPreviewId;

    async function startPreview(): Promise<PreviewResult> {
      // Speech uses the app's audio session, which the iOS silent switch mutes by default.
      const [selection] = await Promise.all([selectVoice(options), applyAudioMode('mix')]);
      if (!selection) return 'unavailable';
      if (previewId !== currentPreviewId) return getPreviewResult(selection);
      return speakPreview(text, selection);
    }

    const result = await waitForEngine(startPreview()).catch(() => null);
    // A preview that was reported as unavailable must not start later.
    if (result === null && previewId === currentPreviewId) stop();
    return result ?? 'unavailable';
  }

  return { loadVoice, getLanguages, previewPhrase, stop };
}
