import { createStyleEntry, insertStyle } from '@tests/support/customRecords';
import {
  createPlanBuilder,
  createRoundSchedule,
  type PlanBuilder,
} from '@tests/support/planBuilder';

const FREE_USER = { hasPro: false };

let builder: PlanBuilder;

beforeAll(async () => {
  builder = await createPlanBuilder((database) => {
    insertStyle(database, { id: 'custom', entries: [createStyleEntry('technique', 'overhand')] });
    insertStyle(database, { id: 'empty', name: 'Style empty', entries: [] });
  });
});

describe('a free user', () => {
  test('gets the Beginner plan in place of every other style', () => {
    const beginnerPlan = builder.buildSession({}, FREE_USER).plan;

    for (const styleId of builder.catalog.styles.keys()) {
      expect(builder.buildSession({ styleIds: [styleId] }, FREE_USER).plan).toEqual(beginnerPlan);
    }
  });

  test('is told which style was skipped', () => {
    expect(builder.buildSession({ styleIds: ['muay_khao'] }, FREE_USER).notice).toBe(
      'Skipped without Pro: Muay Khao. Using Beginner instead.',
    );
  });

  test('keeps freestyle alone when its style is locked', () => {
    const planned = builder.buildSession({ styleIds: ['boxing'], freestyle: true }, FREE_USER);

    expect(planned.styleNames).toEqual(['Freestyle']);
  });

  test.each([
    ['between callouts', { betweenCallouts: true }],
    ['calisthenics', { calisthenics: true }],
    ['round schedule', { roundSchedule: createRoundSchedule({ stylePerRound: true }) }],
    ['round schedule', { roundSchedule: createRoundSchedule({ warmUp: true }) }],
    ['round schedule', { roundSchedule: createRoundSchedule({ difficultyCurve: 'pyramid' }) }],
  ])('gets a plan without %s', (optionName, changes) => {
    const { plan, notice } = builder.buildSession(changes, FREE_USER);

    expect(plan).toEqual(builder.buildSession({}, FREE_USER).plan);
    expect(notice).toBe(`Skipped without Pro: ${optionName}.`);
  });

  test('cannot add a Pro option or style to level 1', () => {
    const changes = { levelId: 1, styleIds: ['boxing'], betweenCallouts: true, calisthenics: true };

    expect(builder.buildSession(changes, FREE_USER).plan).toEqual(
      builder.buildSession({ levelId: 1 }, FREE_USER).plan,
    );
  });

  test('keeps every free setting', () => {
    const changes = { mode: 'pads', speed: 'pro', difficulty: 5, southpaw: true } as const;

    expect(builder.buildSession(changes, FREE_USER)).toMatchObject({
      config: changes,
      notice: null,
    });
  });

  test.each([2, 10])('is refused level %i', (levelId) => {
    expect(builder.buildResult({ levelId }, FREE_USER)).toEqual({
      refusal: `Level ${levelId} is part of Pro.`,
    });
  });

  test('may drill only the 10 techniques and 8 combinations of Beginner', () => {
    const countDrills = (refType: 'technique' | 'combination', refIds: Iterable<string>) =>
      [...refIds].filter(
        (refId) => 'plan' in builder.buildResult({ drillEntry: { refType, refId } }, FREE_USER),
      ).length;

    expect(countDrills('technique', builder.catalog.techniques.keys())).toBe(10);
    expect(countDrills('combination', builder.catalog.combinations.keys())).toBe(8);
  });
});

describe('a Pro user', () => {
  test('is refused a level that is not reached', () => {
    expect(builder.buildResult({ levelId: 3 }, { reachedLevels: [1, 2] })).toEqual({
      refusal: 'Finish level 2 first.',
    });
  });

  test('keeps the other styles when one was deleted', () => {
    expect(builder.buildSession({ styleIds: ['gone', 'boxing'] })).toMatchObject({
      styleNames: ['Boxing'],
      notice: 'A style in this setup was deleted.',
    });
  });

  test('gets Beginner in place of an empty style', () => {
    expect(builder.buildSession({ styleIds: ['empty'] }).notice).toBe(
      '“Style empty” is empty. Using Beginner instead.',
    );
  });

  test('gets Beginner when the remaining style has only excluded techniques', () => {
    const changes = { styleIds: ['gone', 'custom'], excludedTechniqueIds: ['overhand'] };

    expect(builder.buildSession(changes).styleNames).toContain('Beginner');
  });
});

test('a timer-only setup stays one when an option is dropped', () => {
  const planned = builder.buildSession({ styleIds: [], calisthenics: true }, FREE_USER);

  expect(planned.styleNames).toEqual([]);
});
