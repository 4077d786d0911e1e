import type { ReactElement } from 'react';

import { RowCard, StepperRow } from '@/shared/ui';
import { formatClock } from '@/shared/utils/format';

import { REST_SEC_RANGE, ROUND_COUNT_RANGE, ROUND_SEC_RANGE } from '../domain/sessionConfig';
import { useSetupDraft } from '../hooks/useSetupDraft';

export function TimingCard(): ReactElement {
  const { config, updateConfig } = useSetupDraft();
  return (
    <RowCard>
      <StepperRow
        title="Rounds"
        value={config.rounds}
        range={ROUND_COUNT_RANGE}
        formatValue={String}
        onChange={(rounds) => updateConfig({ rounds })}
      />
      <StepperRow
        title="Length"
        value={config.roundSec}
        range={ROUND_SEC_RANGE}
        formatValue={formatClock}
        onChange={(roundSec) => updateConfig({ roundSec })}
      />
      <StepperRow
        title="Rest"
        value={config.restSec}
        range={REST_SEC_RANGE}
        formatValue={formatClock}
        onChange={(restSec) => updateConfig({ restSec })}
      />
    </RowCard>
  );
}
