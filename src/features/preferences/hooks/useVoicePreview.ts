import { useAppServices } from '@/infrastructure/appServices';
import type { VoiceOptions } from '@/infrastructure/speech/voiceOptions';
import { showToast } from '@/shared/ui';

import { usePreferences } from '../queries/preferencesQueries';

export const VOICE_MISSING_MESSAGE =
  "Your chosen voice isn't installed, so the phone's default voice is used.";

/** Returns a function that speaks `text` with the stored voice settings and any `overrides`. */
export function useVoicePreview(): (text: string, overrides?: Partial<VoiceOptions>) => void {
  const { speech } = useAppServices();
  const { voiceLang, rateOffset, volume } = usePreferences();

  async function previewPhrase(text: string, overrides?: Partial<VoiceOptions>): Promise<void> {
    const result = await speech.previewPhrase(text, {
      voiceLang,
      rateOffset,
      volume,
      ...overrides,
    });
    if (result === 'voiceMissing') showToast(VOICE_MISSING_MESSAGE);
    if (result === 'unavailable')
      showToast("No voice is available. Check text-to-speech in your phone's settings.");
  }

  return (text, overrides) => void previewPhrase(text, overrides);
}
