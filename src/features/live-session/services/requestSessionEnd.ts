import { MIN_STREAK_WORK_SEC } from '@/features/history';
import { requestChoice } from '@/shared/ui';
import { formatClock } from '@/shared/utils/format';

import type { LiveSession } from './liveSession';

/** Pauses and asks "End session?". Dismissing the question leaves the session paused. */
export async function requestSessionEnd(liveSession: LiveSession): Promise<void> {
  liveSession.pause();
  const workSec = liveSession.getWorkSec();
  const hasStarted = liveSession.store.getState().snapshot?.phase !== 'ready';
  const canDiscard = hasStarted && workSec < MIN_STREAK_WORK_SEC;

  const action = await requestChoice({
    title: 'End session?',
    message: hasStarted
      ? `Your ${formatClock(workSec)} of work will be saved.`
      : "The first round hasn't started, so nothing is saved.",
    choices: [
      { value: liveSession.end, label: 'End session', variant: 'primary' },
      ...(canDiscard
        ? [{ value: liveSession.discard, label: 'Discard', variant: 'tinted' } as const]
        : []),
      { value: liveSession.resume, label: 'Keep training', variant: 'neutral' },
    ],
  });
  action?.();
}
