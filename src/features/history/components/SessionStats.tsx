import type { ReactElement } from 'react';

import { StatCard } from '@/shared/ui';
import { formatClock } from '@/shared/utils/format';

import { createCountStat } from '../domain/historyText';
import type { Session } from '../domain/session';

export function SessionStats({ session }: { session: Session }): ReactElement {
  return (
    <StatCard
      stats={[
        { value: `${session.roundsCompleted}/${session.config.rounds}`, label: 'rounds' },
        { value: formatClock(session.workSec), label: 'work time' },
        createCountStat(session.calloutCount, 'callout'),
      ]}
    />
  );
}
