import fc from 'fast-check';

import { LEVELS } from '@/features/catalog';
import type { SessionPlan } from '@/features/session-setup';
import { EngineDriver } from '@tests/support/engineDriver';
import {
  createPlanBuilder,
  createRoundSchedule,
  type PlanBuilder,
} from '@tests/support/planBuilder';

const LEVEL_TECHNIQUE_NAMES = [
  'Jab',
  'Cross',
  'Lead teep',
  'Rear kick',
  'Check',
  'Lead hook',
  'Rear low kick',
  'Lead kick',
  'Rear knee',
  'Rear elbow',
];

let builder: PlanBuilder;

beforeAll(async () => {
  builder = await createPlanBuilder();
});

/** The step names of each phrase that is spoken in each round. `plan` must have a rest. */
function runRounds(plan: SessionPlan, seed: number): string[][][] {
  const driver = new EngineDriver(plan, { seed, tickIntervalMs: 250 });
  return plan.rounds.map(({ durationSec }, roundIndex) => {
    const startMs = (plan.readySec + roundIndex * (durationSec + plan.restSec)) * 1000;
    return driver
      .runUntil(startMs + durationSec * 1000)
      .phrases.filter(([, timeMs]) => timeMs >= startMs)
      .map(([text]) => text.split(', '));
  });
}

function findSpokenExclusions(plan: SessionPlan, excludedIds: string[], seed: number): string[] {
  const excludedNames = excludedIds.map((id) => builder.catalog.techniques.get(id)?.name);
  // The built-in content has one side override, which is called "Lead check".
  return runRounds(plan, seed)
    .flat(2)
    .filter((name) => excludedNames.includes(name === 'Lead check' ? 'Check' : name));
}

describe.each(LEVEL_TECHNIQUE_NAMES.map((name, index) => [index + 1, name] as const))(
  'level %i, over 30 seeds',
  (levelId, newName) => {
    const learnedNames = LEVEL_TECHNIQUE_NAMES.slice(0, levelId);
    let roundsBySeed: string[][][][];

    beforeAll(() => {
      const { plan } = builder.buildSession({ levelId });
      roundsBySeed = Array.from({ length: 30 }, (_, seed) => runRounds(plan, seed));
    });

    const listRoundCallouts = (roundIndex: number) =>
      roundsBySeed.flatMap((rounds) => rounds[roundIndex]);

    test('round 1 calls only the new technique', () => {
      expect(new Set(listRoundCallouts(0).map(String))).toEqual(new Set([newName]));
    });

    test('round 2 calls only pairs of the new technique and a learned one', () => {
      const isValidPair = (names: string[]) =>
        names.length === 2 &&
        names.includes(newName) &&
        names.every((name) => learnedNames.includes(name));

      expect(new Set(listRoundCallouts(1).map(isValidPair))).toEqual(new Set([true]));
    });

    test('round 3 calls everything learned and nothing else', () => {
      expect(new Set(listRoundCallouts(2).flat())).toEqual(new Set(learnedNames));
    });
  },
);

test('an excluded technique is never spoken in a session of styles', () => {
  const { techniques, styles } = builder.catalog;
  const changesArbitrary = fc.record({
    styleIds: fc.subarray([...styles.keys()], { maxLength: 3 }),
    freestyle: fc.boolean(),
    betweenCallouts: fc.boolean(),
    difficulty: fc.integer({ min: 1, max: 5 }),
    excludedTechniqueIds: fc.subarray([...techniques.keys()], { minLength: 1 }),
    roundSchedule: fc
      .record({ stylePerRound: fc.boolean(), warmUp: fc.boolean() })
      .map(createRoundSchedule),
  });

  const property = fc.property(changesArbitrary, fc.integer(), (changes, seed) => {
    const { plan } = builder.buildSession({ ...changes, speed: 'pro' });
    expect(findSpokenExclusions(plan, changes.excludedTechniqueIds, seed)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('an excluded technique is never spoken in a level', () => {
  const property = fc.property(
    fc.constantFrom(...LEVELS),
    fc.subarray(LEVELS.map(({ techniqueId }) => techniqueId)),
    fc.integer(),
    ({ level, techniqueId }, techniqueIds, seed) => {
      const excludedTechniqueIds = techniqueIds.filter((id) => id !== techniqueId);
      const { plan } = builder.buildSession({ levelId: level, excludedTechniqueIds });
      expect(findSpokenExclusions(plan, excludedTechniqueIds, seed)).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 100 });
});
