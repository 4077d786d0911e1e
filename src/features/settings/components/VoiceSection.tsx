import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import {
  MAX_RATE_OFFSET,
  usePreferences,
  useUpdatePreferences,
  useVoicePreview,
} from '@/features/preferences';
import { useAppServices } from '@/infrastructure/appServices';
import type { VoiceOptions } from '@/infrastructure/speech/voiceOptions';
import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';
import { RowCard, Section, StepperRow } from '@/shared/ui';

import { listLanguageOptions } from '../domain/languageOptions';
import { OptionRow } from './OptionRow';

const SAMPLE_PHRASE = 'Jab, cross, rear kick';

// The steppers count whole percent, so that repeated steps add no floating-point error.
const RATE_PERCENT_RANGE = { min: -MAX_RATE_OFFSET * 100, max: MAX_RATE_OFFSET * 100, step: 5 };
const VOLUME_PERCENT_RANGE = { min: 0, max: 100, step: 10 };

export function VoiceSection(): ReactElement {
  const { speech } = useAppServices();
  const { voiceLang, rateOffset, volume } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const previewPhrase = useVoicePreview();
  const { data: installedTags, refetch } = useQuery({
    queryKey: ['voiceLanguages'],
    queryFn: () => speech.getLanguages(),
  });
  // The user may have left to install a voice.
  useForegroundEffect(() => void refetch());

  function changeVoice(changes: Partial<VoiceOptions>): void {
    updatePreferences(changes);
    previewPhrase(SAMPLE_PHRASE, changes);
  }

  return (
    <Section
      title="Voice"
      action={{ label: 'Hear a sample', onPress: () => previewPhrase(SAMPLE_PHRASE) }}
    >
      <RowCard>
        <OptionRow
          title="Language"
          message={
            installedTags?.length === 0
              ? "No voices were found. Install one in your phone's text-to-speech settings."
              : "The voices installed on this phone. They change the accent; the technique names aren't translated."
          }
          options={listLanguageOptions(installedTags ?? [], voiceLang)}
          selectedValue={voiceLang}
          onSelect={(selectedTag) => changeVoice({ voiceLang: selectedTag })}
        />
        <StepperRow
          title="Speed"
          value={Math.round(rateOffset * 100)}
          range={RATE_PERCENT_RANGE}
          formatValue={(percent) => `${100 + percent}%`}
          onChange={(percent) => changeVoice({ rateOffset: percent / 100 })}
        />
        <StepperRow
          title="Volume"
          value={Math.round(volume * 100)}
          range={VOLUME_PERCENT_RANGE}
          formatValue={(percent) => `${percent}%`}
          onChange={(percent) => changeVoice({ volume: percent / 100 })}
        />
      </RowCard>
    </Section>
  );
}
