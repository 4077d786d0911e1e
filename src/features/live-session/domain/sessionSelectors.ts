import { sumBy } from '@/shared/utils/collections';
import { buildPhrase } from '@/shared/utils/phrase';

import type { PauseReason, SessionProgress, SessionSnapshot } from './sessionSnapshot';
import type { SessionState } from './sessionState';
import { MAX_BELL_DURATION_MS } from './sessionTiming';
import { canFinishBeforeBell } from './utteranceStart';

export function getRemainingSec(state: SessionState, elapsedMs: number): number {
  return Math.ceil(Math.max(0, state.phaseEndMs - elapsedMs) / 1000);
}

function getNextCalloutLines(state: SessionState, elapsedMs: number): readonly string[] {
  if (!state.nextCallout) return [];
  const { stepNames } = state.nextCallout;
  const startMs = Math.max(state.calloutDueMs, elapsedMs);
  return canFinishBeforeBell(state, buildPhrase(stepNames), startMs) ? stepNames : [];
}

export function getSnapshot(
  state: SessionState,
  elapsedMs: number,
  pauseReason: PauseReason | null,
): SessionSnapshot {
  return {
    phase: state.phase,
    roundIndex: state.roundIndex,
    remainingSec: getRemainingSec(state, elapsedMs),
    spokenLines: state.spokenLines,
    followUpName: state.followUpName,
    nextCalloutLines: getNextCalloutLines(state, elapsedMs),
    pauseReason,
  };
}

function areLinesEqual(left: readonly string[], right: readonly string[]): boolean {
  return left.length === right.length && left.every((line, index) => line === right[index]);
}

export function areSnapshotsEqual(left: SessionSnapshot, right: SessionSnapshot): boolean {
  return (
    left.phase === right.phase &&
    left.roundIndex === right.roundIndex &&
    left.remainingSec === right.remainingSec &&
    left.followUpName === right.followUpName &&
    left.pauseReason === right.pauseReason &&
    areLinesEqual(left.spokenLines, right.spokenLines) &&
    areLinesEqual(left.nextCalloutLines, right.nextCalloutLines)
  );
}

export function getProgress(state: SessionState, elapsedMs: number): SessionProgress {
  const { phase, plan, roundIndex, calloutCount } = state;
  const hasRoundEnded = phase === 'rest' || state.completedAtMs !== null;
  const roundsCompleted = hasRoundEnded ? roundIndex + 1 : roundIndex;
  const completedSec = sumBy(
    plan.rounds.slice(0, roundsCompleted),
    ({ durationSec }) => durationSec,
  );
  const partialMs = phase === 'round' && !hasRoundEnded ? elapsedMs - state.phaseStartMs : 0;
  return { roundsCompleted, workSec: completedSec + Math.floor(partialMs / 1000), calloutCount };
}

/** True once the final bell and the final announcement have both ended. */
export function hasFinalAudioEnded(state: SessionState, elapsedMs: number): boolean {
  return (
    state.completedAtMs !== null &&
    elapsedMs >= state.completedAtMs + MAX_BELL_DURATION_MS &&
    state.announcements.length === 0 &&
    state.utterance === null
  );
}

export function getLockScreenTitle({ phase, plan, roundIndex }: SessionState): string {
  switch (phase) {
    case 'ready':
      return 'Get ready';
    case 'round':
      return `Round ${roundIndex + 1} of ${plan.rounds.length}`;
    case 'rest':
      return `Rest before round ${roundIndex + 2} of ${plan.rounds.length}`;
  }
}
