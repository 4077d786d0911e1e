import type { SessionSnapshot } from '@/features/live-session/domain/sessionSnapshot';

import type { FaultRun, TimeInterval } from './faultDriver';
import type { FaultScenario } from './faultScenario';
import type { SimulatedPhone } from './simulators/simulatedPhone';

function computeBellCount(scenario: FaultScenario, snapshot: SessionSnapshot | null): number {
  const bellsPerRound = scenario.restSec > 0 ? 2 : 1;
  if (snapshot === null) return (scenario.roundCount - 1) * bellsPerRound + 2;
  if (snapshot.phase === 'ready') return 0;
  return snapshot.roundIndex * bellsPerRound + (snapshot.phase === 'rest' ? 2 : 1);
}

function isOverlapping(left: TimeInterval, right: TimeInterval): boolean {
  return Math.max(left.startMs, right.startMs) < Math.min(left.endMs, right.endMs);
}

/** The seconds of work that had been done when `run` ended. */
export function computeWorkSec(scenario: FaultScenario, { snapshotAtKill }: FaultRun): number {
  if (snapshotAtKill === null) return scenario.roundCount * scenario.roundSec;
  const { phase, roundIndex, remainingSec } = snapshotAtKill;
  if (phase === 'ready') return 0;
  return (roundIndex + 1) * scenario.roundSec - (phase === 'round' ? remainingSec : 0);
}

/**
 * Asserts that no bell was duplicated or missing, that no utterance was requested during another, that
 * nothing sounded while the session was paused, and that every player was released.
 */
export function assertAudioInvariants(
  scenario: FaultScenario,
  phone: SimulatedPhone,
  run: FaultRun,
): void {
  const { sounds, utterances } = phone;

  // A resumed entry is the remainder of a bell that a call interrupted, not a second bell.
  const bells = sounds.filter(({ name, isResumed }) => name === 'bell' && !isResumed);
  expect(bells).toHaveLength(computeBellCount(scenario, run.snapshotAtKill));

  const overlappingUtterances = utterances.filter(
    ({ requestedMs }, index) => requestedMs < (utterances[index - 1]?.endMs ?? 0),
  );
  expect(overlappingUtterances).toEqual([]);

  const audibleIntervals = [
    ...utterances,
    ...sounds.map((sound) => ({ ...sound, startMs: sound.timeMs, endMs: sound.endMs ?? Infinity })),
  ];
  const audibleWhilePaused = audibleIntervals.filter((audible) =>
    run.pausedIntervals.some((paused) => isOverlapping(audible, paused)),
  );
  expect(audibleWhilePaused).toEqual([]);

  expect(phone.getUnreleasedPlayerCount()).toBe(0);
}
