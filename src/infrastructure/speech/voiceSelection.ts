import { getAvailableVoicesAsync, type SpeechOptions, type Voice } from 'expo-speech';
import { Platform } from 'react-native';

import type { VoiceOptions } from './voiceOptions';

export type VoiceSelection = {
  isFallback: boolean;
  speechOptions: SpeechOptions;
};

/** Lists the voices that work offline. On Android the first call also starts the engine. */
export async function getInstalledVoices(): Promise<Voice[]> {
  // An engine that cannot list its voices is treated as no engine.
  const voices = await getAvailableVoicesAsync().catch(() => []);
  return voices.filter((voice) => !voice.identifier.includes('network'));
}

function getBaseLanguage(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

function findLanguageOptions(voices: Voice[], voiceLang: string): SpeechOptions | null {
  const baseLanguage = getBaseLanguage(voiceLang);
  const isRegional = baseLanguage !== voiceLang;
  const voice = voices.find(
    ({ language }) => (isRegional ? language : getBaseLanguage(language)) === voiceLang,
  );
  if (!voice) return null;
  // Android replaces a regional `language` with the device locale, so a voice selects the region.
  if (isRegional && Platform.OS === 'android') {
    return { language: baseLanguage, voice: voice.identifier };
  }
  return { language: voiceLang };
}

/** Resolves `options` against the installed voices. Null when there is no voice at all. */
export async function selectVoice(options: VoiceOptions): Promise<VoiceSelection | null> {
  const voices = await getInstalledVoices();
  if (voices.length === 0) return null;
  const languageOptions = findLanguageOptions(voices, options.voiceLang);
  return {
    isFallback: languageOptions === null,
    speechOptions: {
      ...languageOptions,
      // Both platforms keep some options of the previous utterance, so each one is always passed.
      rate: 1 + options.rateOffset,
      volume: options.volume,
      useApplicationAudioSession: true,
    },
  };
}
