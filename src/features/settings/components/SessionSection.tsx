import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { READY_DURATIONS_SEC, usePreferences, useUpdatePreferences } from '@/features/preferences';
import { useAppServices } from '@/infrastructure/appServices';
import { BELL_SOUNDS, type BellSound } from '@/infrastructure/audio/audioOptions';
import { RowCard, Section, showToast } from '@/shared/ui';

import { OptionRow } from './OptionRow';

const BELL_TEXTS: Record<BellSound, { title: string; subtitle: string }> = {
  classic: { title: 'Classic', subtitle: 'One strike of a ring bell' },
  triple: { title: 'Triple', subtitle: 'Three quick strikes' },
  gong: { title: 'Gong', subtitle: 'Deeper and longer' },
};

export function SessionSection(): ReactElement {
  const { audio } = useAppServices();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();

  function previewBell(bell: BellSound): void {
    audio
      .previewBell({ bell, audioMixMode: preferences.audioMixMode })
      .catch(() => showToast("The bell couldn't be played right now."));
  }

  return (
    <Section
      title="Session"
      action={{ label: 'Hear the bell', onPress: () => previewBell(preferences.bell) }}
    >
      <RowCard>
        <OptionRow
          title="Bell"
          options={BELL_SOUNDS.map((value) => ({ value, ...BELL_TEXTS[value] }))}
          selectedValue={preferences.bell}
          onSelect={(bell) => {
            updatePreferences({ bell });
            previewBell(bell);
          }}
        />
        <OptionRow
          title="Time to get ready"
          message="The countdown before the first bell."
          options={READY_DURATIONS_SEC.map((value) => ({ value, title: `${value} seconds` }))}
          selectedValue={preferences.readySec}
          onSelect={(readySec) => updatePreferences({ readySec })}
        />
        <OptionRow
          title="Your music"
          options={[
            {
              value: 'mix',
              title:
                Platform.OS === 'android'
                  ? 'Keeps playing, lowered for the session'
                  : 'Keeps playing at its own volume',
            },
            { value: 'exclusive', title: 'Stops when a session starts' },
          ]}
          selectedValue={preferences.audioMixMode}
          onSelect={(audioMixMode) => updatePreferences({ audioMixMode })}
        />
      </RowCard>
    </Section>
  );
}
