import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  SIDE_TERMINOLOGIES,
  SIDE_TERMINOLOGY_LABELS,
  usePreferences,
  useUpdatePreferences,
  type SideTerminology,
} from '@/features/preferences';
import { ChoiceRow, SwitchRow } from '@/shared/ui';

import { useSetupDraft } from '../hooks/useSetupDraft';

const SOUTHPAW_EXAMPLES: Record<SideTerminology, string> = {
  leadRear: '“Lead kick” is called “Rear kick”: the same leg as an orthodox partner.',
  leftRight: '“Lead kick” is called “Right kick”: the mirror image of an orthodox partner.',
};

export function SouthpawOption(): ReactElement {
  const { config, updateConfig } = useSetupDraft();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      <SwitchRow
        title="Southpaw"
        subtitle="Right foot forward"
        isOn={config.southpaw}
        onChange={(southpaw) => updateConfig({ southpaw })}
      />
      {config.southpaw && (
        <View role="radiogroup" aria-label="Side words">
          {SIDE_TERMINOLOGIES.map((sideTerminology) => (
            <ChoiceRow
              key={sideTerminology}
              role="radio"
              title={SIDE_TERMINOLOGY_LABELS[sideTerminology]}
              subtitle={SOUTHPAW_EXAMPLES[sideTerminology]}
              isChecked={sideTerminology === preferences.sideTerminology}
              onPress={() => updatePreferences({ sideTerminology })}
            />
          ))}
        </View>
      )}
    </>
  );
}
