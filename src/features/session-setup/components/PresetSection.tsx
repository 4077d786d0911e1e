import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip, ChipScroller, Section } from '@/shared/ui';

import { applyPreset, BUILT_IN_PRESETS, matchesPreset } from '../domain/presets';
import { useSetupDraft } from '../hooks/useSetupDraft';
import { usePresets } from '../queries/setupQueries';

export function PresetSection(): ReactElement {
  const { config, updateConfig } = useSetupDraft();
  const presets = usePresets();
  return (
    <Section
      title="Presets"
      action={{ label: 'My presets', onPress: () => router.navigate('/presets') }}
    >
      <ChipScroller>
        {[...presets, ...BUILT_IN_PRESETS].map((preset) => (
          <Chip
            key={preset.id}
            role="radio"
            label={preset.name}
            isChecked={matchesPreset(config, preset.config)}
            onPress={() => updateConfig(applyPreset(config, preset.config))}
          />
        ))}
      </ChipScroller>
    </Section>
  );
}
