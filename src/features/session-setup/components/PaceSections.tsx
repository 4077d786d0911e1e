import type { ReactElement } from 'react';

import { Section, SegmentedControl } from '@/shared/ui';

import { SPEED_LABELS } from '../domain/configText';
import { computeCalloutGapMs, computeCombinationShare } from '../domain/pace';
import { CALLOUT_SPEEDS, DIFFICULTIES } from '../domain/sessionConfig';
import { useSetupDraft } from '../hooks/useSetupDraft';

export function PaceSections(): ReactElement {
  const { config, updateConfig } = useSetupDraft();
  const gapSec = (computeCalloutGapMs(config.speed, config.difficulty) / 1000).toFixed(1);
  const combinationPercent = Math.round(computeCombinationShare(config.difficulty) * 100);
  return (
    <>
      <Section title="Callout speed" hint={`At least ${gapSec} s apart`}>
        <SegmentedControl
          label="Callout speed"
          values={CALLOUT_SPEEDS}
          selectedValue={config.speed}
          getLabel={(speed) => SPEED_LABELS[speed]}
          onChange={(speed) => updateConfig({ speed })}
        />
      </Section>
      <Section title="Difficulty" hint={`About ${combinationPercent}% combinations`}>
        <SegmentedControl
          label="Difficulty"
          values={DIFFICULTIES}
          selectedValue={config.difficulty}
          onChange={(difficulty) => updateConfig({ difficulty })}
        />
      </Section>
    </>
  );
}
