import type { PlannedCallout, PlannedRound, SessionPlan } from '@/features/session-setup';

export function createCallout(
  stepNames: string[],
  overrides: Partial<PlannedCallout> = {},
): PlannedCallout {
  return {
    sequenceKey: stepNames.join('+'),
    stepNames,
    weight: 1,
    followUpNames: [],
    ...overrides,
  };
}

export function createRound(overrides: Partial<PlannedRound> = {}): PlannedRound {
  return {
    title: 'Beginner',
    announcement: 'Round 1',
    durationSec: 30,
    gapMs: 2500,
    combinationShare: 0.4,
    techniquePool: [
      createCallout(['Teep']),
      createCallout(['Cross']),
      createCallout(['Rear kick']),
    ],
    combinationPool: [
      createCallout(['Jab', 'Cross']),
      createCallout(['Jab', 'Cross', 'Lead hook']),
    ],
    ...overrides,
  };
}

export type PlanOptions = Partial<Omit<SessionPlan, 'rounds'>> & {
  roundCount?: number;
  /** Applied to every round. */
  round?: Partial<PlannedRound>;
};

/** By default: 10 s of `ready`, then 2 rounds of 30 s with a 15 s rest. */
export function createPlan({ roundCount = 2, round, ...overrides }: PlanOptions = {}): SessionPlan {
  const rounds = Array.from({ length: roundCount }, (_, index) =>
    createRound({
      announcement: index === roundCount - 1 ? 'Last round' : `Round ${index + 1}`,
      ...round,
    }),
  );
  return { readySec: 10, restSec: 15, introduction: null, restExercises: [], rounds, ...overrides };
}
