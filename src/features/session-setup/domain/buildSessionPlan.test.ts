import { saveCustomGroup } from '@/features/catalog';
import { sumBy } from '@/shared/utils/collections';
import { CREATED_AT, createStyleEntry, insertStyle } from '@tests/support/customRecords';
import {
  createPlanBuilder,
  createRoundSchedule,
  listCallouts,
  listPoolPhrases,
  type PlanBuilder,
} from '@tests/support/planBuilder';

import type { PlannedSession } from './buildSessionPlan';

let builder: PlanBuilder;

beforeAll(async () => {
  builder = await createPlanBuilder((database) => {
    saveCustomGroup(database, {
      id: 'gym',
      name: 'Gym',
      sourceGroupId: null,
      techniqueNames: { jab: 'Poke', cross: 'Straight', check: 'Shield' },
      createdAt: CREATED_AT,
    });
    insertStyle(database, {
      id: 'custom',
      name: 'Style custom',
      entries: [createStyleEntry('combination', 'one_two', { groupId: 'gym', weight: 1 })],
    });
  });
});

function findCallouts(planned: PlannedSession, sequenceKey: string) {
  return listCallouts(planned).filter((callout) => callout.sequenceKey === sequenceKey);
}

describe('timing', () => {
  test('the plan has the configured rounds and rest', () => {
    const { plan } = builder.buildSession({ rounds: 2, roundSec: 45, restSec: 15 });

    expect(plan).toMatchObject({ restSec: 15, rounds: [{ durationSec: 45 }, { durationSec: 45 }] });
  });

  test('Ready follows the preference', () => {
    expect(builder.buildSession({}, { preferences: { readySec: 5 } }).plan.readySec).toBe(5);
  });

  test.each([
    ['novice', 1, 4000],
    ['novice', 5, 3200],
    ['amateur', 1, 2500],
    ['amateur', 2, 2375],
    ['pro', 1, 1500],
    ['pro', 5, 1200],
  ] as const)('%s speed at difficulty %i has a gap of %i ms', (speed, difficulty, gapMs) => {
    expect(builder.buildSession({ speed, difficulty }).plan.rounds[0].gapMs).toBe(gapMs);
  });

  test('the combination share rises from 10% by 15 points a step', () => {
    const shares = [1, 2, 3, 4, 5].map(
      (difficulty) => builder.buildSession({ difficulty }).plan.rounds[0].combinationShare,
    );

    expect(shares).toEqual([0.1, 0.25, 0.4, 0.55, 0.7]);
  });
});

describe('styles', () => {
  test('Beginner has 10 techniques and 8 combinations', () => {
    const [round] = builder.buildSession({}).plan.rounds;

    expect([round.techniquePool.length, round.combinationPool.length]).toEqual([10, 8]);
  });

  test('an entry in two styles counts once, at its highest weight', () => {
    const planned = builder.buildSession({ styleIds: ['muay_mat', 'high_percentage'] });

    expect(findCallouts(planned, 'cross')).toMatchObject([{ weight: 5 }]);
  });

  test('no style and no freestyle leaves nothing to call', () => {
    expect(listCallouts(builder.buildSession({ styleIds: [] }))).toEqual([]);
  });

  test.each([
    ['shadow', 4],
    ['pads', 4],
    ['bag', 2],
  ] as const)('%s mode gives the parry of Counters a weight of %i', (mode, weight) => {
    const planned = builder.buildSession({ styleIds: ['counters'], mode });

    expect(findCallouts(planned, 'parry')).toMatchObject([{ weight }]);
  });

  test('bag mode halves a combination only when a step needs a partner', () => {
    const planned = builder.buildSession({ styleIds: ['boxing'], mode: 'bag' });

    expect(findCallouts(planned, 'slip cross lead_hook')).toMatchObject([{ weight: 1.5 }]);
    expect(findCallouts(planned, 'jab cross')).toMatchObject([{ weight: 3 }]);
  });
});

describe('freestyle', () => {
  test('alone, it calls the Beginner techniques', () => {
    const [round] = builder.buildSession({ styleIds: [], freestyle: true }).plan.rounds;

    expect(round.techniquePool).toEqual(builder.buildSession({}).plan.rounds[0].techniquePool);
  });

  test.each([
    [2, [2]],
    [3, [2, 3]],
  ])('at difficulty %i its combinations have %j steps', (difficulty, stepCounts) => {
    const { plan } = builder.buildSession({ styleIds: [], freestyle: true, difficulty });

    const actualCounts = plan.rounds[0].combinationPool.map(({ stepNames }) => stepNames.length);
    expect([...new Set(actualCounts)]).toEqual(stepCounts);
  });

  test('beside a style, it doubles the combination weight of 24', () => {
    const [round] = builder.buildSession({ freestyle: true }).plan.rounds;

    expect(sumBy(round.combinationPool, ({ weight }) => weight)).toBeCloseTo(48);
  });
});

describe('follow-ups', () => {
  test('only a combination has them', () => {
    const planned = builder.buildSession({ betweenCallouts: true });

    expect(findCallouts(planned, 'jab cross')[0].followUpNames).toEqual(['Jab', 'Check']);
    expect(findCallouts(planned, 'cross')[0].followUpNames).toEqual([]);
  });

  test('there are none with the option off', () => {
    expect(findCallouts(builder.buildSession({}), 'jab cross')[0].followUpNames).toEqual([]);
  });
});

describe('names', () => {
  test("an entry's group names its steps and its follow-ups", () => {
    const planned = builder.buildSession({ styleIds: ['custom'], betweenCallouts: true });

    expect(listCallouts(planned)).toMatchObject([
      { stepNames: ['Poke', 'Straight'], followUpNames: ['Poke', 'Shield'] },
    ]);
  });

  test.each([[['beginner', 'custom']], [['custom', 'beginner']]])(
    'where %j share an entry, the one with a group takes precedence',
    (styleIds) => {
      expect(findCallouts(builder.buildSession({ styleIds }), 'jab cross')).toMatchObject([
        { stepNames: ['Poke', 'Straight'], weight: 3 },
      ]);
    },
  );

  test.each([
    ['a built-in group is free', 'number_codes', false, '1, 2'],
    ['a custom group applies with Pro', 'gym', true, 'Poke, Straight'],
    ['a locked group falls back', 'gym', false, 'Jab, Cross'],
    ['a deleted group falls back', 'deleted', true, 'Jab, Cross'],
  ])('calloutGroupId: %s', (_, calloutGroupId, hasPro, phrase) => {
    const planned = builder.buildSession({}, { hasPro, preferences: { calloutGroupId } });

    expect(listPoolPhrases(planned)).toContain(phrase);
  });

  test.each([
    ['leadRear', false, ['Lead check', 'Rear kick']],
    ['leadRear', true, ['Rear check', 'Lead kick']],
    ['leftRight', false, ['Left check', 'Right kick']],
    ['leftRight', true, ['Right check', 'Left kick']],
  ] as const)('%s with southpaw %s calls %j', (sideTerminology, southpaw, stepNames) => {
    const planned = builder.buildSession({ southpaw }, { preferences: { sideTerminology } });

    expect(findCallouts(planned, 'check rear_body_kick')).toMatchObject([{ stepNames }]);
  });

  test('the Southpaw style swaps no side word', () => {
    expect(listPoolPhrases(builder.buildSession({ styleIds: ['southpaw'] }))).toContain(
      'Cross, Rear kick',
    );
  });
});

describe('calisthenics', () => {
  test.each([
    [false, 'mixed', []],
    [true, 'squats', ['Squats']],
    [true, 'mixed', ['Push-ups', 'Squats', 'Burpees']],
  ] as const)('%s with the set %s gives %j', (calisthenics, calisthenicsSet, exercises) => {
    const { plan } = builder.buildSession({ calisthenics, calisthenicsSet });

    expect(plan.restExercises).toEqual(exercises);
  });
});

describe('the round schedule', () => {
  test('without one, a round is announced by its number alone', () => {
    const { rounds } = builder.buildSession({ rounds: 3 }).plan;

    expect(rounds.slice(1).map(({ announcement }) => announcement)).toEqual([
      'Round 2',
      'Last round',
    ]);
  });

  test("a style per round calls and announces that round's style alone", () => {
    const planned = builder.buildSession({
      styleIds: ['beginner', 'custom'],
      roundSchedule: createRoundSchedule({ stylePerRound: true }),
    });

    expect(listPoolPhrases(planned, 1)).toEqual(['Poke, Straight']);
    expect(planned.plan.rounds[1].announcement).toBe('Round 2. Style custom');
  });

  test('only the warm-up round has no combinations', () => {
    const { plan } = builder.buildSession({ roundSchedule: createRoundSchedule({ warmUp: true }) });

    expect(plan.rounds.map(({ combinationPool }) => combinationPool.length)).toEqual([0, 8, 8]);
  });

  test('the warm-up of a style with no single technique calls the steps of its combinations', () => {
    const roundSchedule = createRoundSchedule({ warmUp: true });

    expect(listPoolPhrases(builder.buildSession({ styleIds: ['custom'], roundSchedule }))).toEqual([
      'Poke',
      'Straight',
    ]);
  });

  test("a curve sets each round's gap, share and title", () => {
    const roundSchedule = createRoundSchedule({ difficultyCurve: 'building' });

    expect(builder.buildSession({ difficulty: 5, roundSchedule }).plan.rounds).toMatchObject([
      { gapMs: 4000, combinationShare: 0.1, title: 'Beginner, difficulty 1' },
      { gapMs: 3600, combinationShare: 0.4, title: 'Beginner, difficulty 3' },
      { gapMs: 3200, combinationShare: 0.7, title: 'Beginner, difficulty 5' },
    ]);
  });
});
