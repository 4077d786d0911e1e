import {
  createPlanBuilder,
  listCallouts,
  listPoolPhrases,
  type PlanBuilder,
} from '@tests/support/planBuilder';

const LEAD_KICK = { refType: 'technique', refId: 'lead_body_kick' } as const;

let builder: PlanBuilder;

beforeAll(async () => {
  builder = await createPlanBuilder();
});

describe('a level', () => {
  test("has fixed settings, in the user's mode", () => {
    const { config } = builder.buildSession({
      levelId: 2,
      mode: 'bag',
      rounds: 1,
      roundSec: 30,
      speed: 'pro',
      difficulty: 5,
    });

    expect(config).toMatchObject({
      mode: 'bag',
      rounds: 3,
      roundSec: 60,
      restSec: 30,
      speed: 'novice',
      difficulty: 1,
    });
  });

  test('stores its number and technique as its name', () => {
    expect(builder.buildSession({ levelId: 2 }).styleNames).toEqual(['Level 2 · Cross']);
  });

  test.each([
    [5, 9],
    [20, 20],
  ] as const)('with a Ready preference of %i s is introduced in %i s', (readySec, expectedSec) => {
    const { plan } = builder.buildSession({ levelId: 1 }, { preferences: { readySec } });

    expect(plan.introduction).toMatch(/^Level one\. The jab\./);
    expect(plan.readySec).toBe(expectedSec);
  });

  test('has a longer Ready for a slower voice', () => {
    const { plan } = builder.buildSession({ levelId: 1 }, { preferences: { rateOffset: -0.3 } });

    expect(plan.readySec).toBe(12);
  });

  test('calls the double jab in round 2 of level 1', () => {
    expect(listPoolPhrases(builder.buildSession({ levelId: 1 }), 1)).toEqual(['Jab, Jab']);
  });

  test('has 40% combinations and the new technique at double weight in round 3', () => {
    expect(builder.buildSession({ levelId: 2 }).plan.rounds[2]).toMatchObject({
      combinationShare: 0.4,
      techniquePool: [
        { sequenceKey: 'jab', weight: 1 },
        { sequenceKey: 'cross', weight: 2 },
      ],
    });
  });

  test('calls its technique alone in round 2 when exclusions remove every pair', () => {
    const planned = builder.buildSession({ levelId: 2, excludedTechniqueIds: ['jab'] });

    expect(listPoolPhrases(planned, 1)).toEqual(['Cross']);
  });

  test('introduces, titles and calls its technique with the same side word', () => {
    const planned = builder.buildSession(
      { levelId: 8, southpaw: true },
      { preferences: { sideTerminology: 'leftRight' } },
    );

    expect(planned.plan.introduction).toMatch(/^Level eight\. The right kick\./);
    expect(planned.plan.rounds[0].title).toBe('Right kick alone');
    expect(listPoolPhrases(planned)).toEqual(['Right kick']);
  });
});

describe('a drill', () => {
  test('is 2 rounds of 60 s with 30 s rest', () => {
    expect(builder.buildSession({ drillEntry: LEAD_KICK }).plan).toMatchObject({
      restSec: 30,
      rounds: [{ durationSec: 60 }, { durationSec: 60 }],
    });
  });

  test('calls its entry alone, with no follow-up', () => {
    const planned = builder.buildSession({
      drillEntry: { refType: 'combination', refId: 'one_two' },
      betweenCallouts: true,
    });

    expect(listCallouts(planned)).toMatchObject([
      { stepNames: ['Jab', 'Cross'], followUpNames: [] },
    ]);
  });

  test('of a deleted combination is refused', () => {
    expect(builder.buildResult({ drillEntry: { refType: 'combination', refId: 'gone' } })).toEqual({
      refusal: 'That combination was deleted.',
    });
  });
});

describe.each([
  ['a level', { levelId: 8 }],
  ['a drill', { drillEntry: LEAD_KICK }],
])('%s of the lead kick', (_, guidedChanges) => {
  test.each([
    ['leadRear', true, 'Lead kick'],
    ['leftRight', false, 'Left kick'],
    ['leftRight', true, 'Right kick'],
  ] as const)('under %s with southpaw %s calls "%s"', (sideTerminology, southpaw, phrase) => {
    const planned = builder.buildSession(
      { ...guidedChanges, southpaw },
      { preferences: { sideTerminology } },
    );

    expect(listPoolPhrases(planned)).toEqual([phrase]);
  });

  test('is refused while that technique is excluded', () => {
    expect(
      builder.buildResult({ ...guidedChanges, excludedTechniqueIds: ['lead_body_kick'] }),
    ).toEqual({ refusal: 'This session needs a technique that you leave out.' });
  });
});

test('a guided session ignores calloutGroupId', () => {
  const planned = builder.buildSession(
    { levelId: 1 },
    { preferences: { calloutGroupId: 'number_codes' } },
  );

  expect(listPoolPhrases(planned)).toEqual(['Jab']);
});
