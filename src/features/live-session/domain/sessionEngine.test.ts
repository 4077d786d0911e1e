import { EngineDriver } from '@tests/support/engineDriver';
import { createCallout, createPlan, type PlanOptions } from '@tests/support/sessionPlans';

import {
  advanceSession,
  pauseSession,
  recordUtteranceOutcome,
  skipRest,
  startIntroduction,
} from './sessionEngine';

const TIMER_ONLY = { techniquePool: [], combinationPool: [] };
// The estimated durations are 600 ms for "Teep" and 1050 ms for "Jab, Cross".
const TEEP_ONLY = { techniquePool: [createCallout(['Teep'])], combinationPool: [] };
const COMBINATION_WITH_FOLLOW_UP = {
  techniquePool: [],
  combinationPool: [createCallout(['Jab', 'Cross'], { followUpNames: ['Check'] })],
};

function createTimerOnlyDriver(options: PlanOptions = {}): EngineDriver {
  return new EngineDriver(createPlan({ round: TIMER_ONLY, ...options }));
}

describe('sounds', () => {
  test('a bell starts and ends each round, and a clap comes 10 s before the end', () => {
    expect(createTimerOnlyDriver().runUntil(120_000).sounds).toEqual([
      ['bell', 10_000],
      ['clap', 30_000],
      ['bell', 40_000],
      ['bell', 55_000],
      ['clap', 75_000],
      ['bell', 85_000],
    ]);
  });

  test('with a rest of 0, one bell ends a round and starts the next', () => {
    const { sounds } = createTimerOnlyDriver({ restSec: 0 }).runUntil(120_000);
    expect(sounds.filter(([name]) => name === 'bell')).toEqual([
      ['bell', 10_000],
      ['bell', 40_000],
      ['bell', 70_000],
    ]);
  });

  test('the clap does not stop a phrase', () => {
    const driver = new EngineDriver(createPlan({ round: TEEP_ONLY })).tickAt(10_000);
    driver.tickAt(29_900).runUntil(31_000);
    expect(driver.sounds).toContainEqual(['clap', 30_000]);
    expect(driver.speechStopTimes).toEqual([]);
  });
});

describe('announcements', () => {
  test('a timer-only session speaks its announcements and nothing else', () => {
    expect(createTimerOnlyDriver().runUntil(120_000).phrases).toEqual([
      ['Rest', 41_000],
      ['Last round', 50_000],
      ['Session complete', 86_000],
    ]);
  });

  test('with a rest of 0, the round is announced after the bell and before its first callout', () => {
    const driver = new EngineDriver(createPlan({ restSec: 0, round: TEEP_ONLY }));
    expect(driver.runUntil(42_000).phrases.slice(-2)).toEqual([
      ['Last round', 41_000],
      ['Teep', 42_000],
    ]);
  });

  test('the introduction starts on the tick after startIntroduction', () => {
    const driver = createTimerOnlyDriver({ introduction: 'The jab' }).runUntil(1000);
    driver.state = startIntroduction(driver.state);
    expect(driver.runUntil(10_000).phrases).toEqual([['The jab', 1025]]);
  });

  test('without startIntroduction, the introduction is timed to end 1 s before the bell', () => {
    const driver = createTimerOnlyDriver({ introduction: 'The jab' });
    expect(driver.runUntil(10_000).phrases).toEqual([['The jab', 8175]]);
  });
});

describe('calisthenics', () => {
  const restExercises = ['Push-ups', 'Squats', 'Burpees'];

  test('exercises come every 10 s in the first half of the rest, then "Breathe"', () => {
    const driver = createTimerOnlyDriver({ restSec: 60, restExercises });
    expect(driver.runUntil(100_000).phrases).toEqual([
      ['Push-ups', 41_000],
      ['Squats', 50_000],
      ['Burpees', 60_000],
      ['Breathe', 70_000],
      ['Last round', 95_000],
    ]);
  });

  test('each exercise has a whistle', () => {
    const { sounds } = createTimerOnlyDriver({ restSec: 30, restExercises }).runUntil(70_000);
    expect(sounds.filter(([name]) => name === 'whistle')).toEqual([
      ['whistle', 41_000],
      ['whistle', 50_000],
    ]);
  });

  test('the rotation continues in the next rest', () => {
    const driver = createTimerOnlyDriver({ roundCount: 3, restExercises });
    expect(driver.runUntil(86_000).phrases.at(-1)).toEqual(['Squats', 86_000]);
  });
});

describe('callouts', () => {
  test('the first callout comes 1 s after the bell', () => {
    const driver = new EngineDriver(createPlan({ round: TEEP_ONLY }));
    expect(driver.runUntil(12_000).phrases).toEqual([['Teep', 11_000]]);
  });

  test('the silence after a callout is the gap plus the time that the phrase took', () => {
    const driver = new EngineDriver(createPlan({ round: TEEP_ONLY }), { speechDurationMs: 900 });
    expect(driver.runUntil(16_000).phrases.at(-1)).toEqual(['Teep', 15_300]);
  });

  test('no phrase starts that is estimated to run past the bell', () => {
    const driver = new EngineDriver(createPlan({ round: TEEP_ONLY })).tickAt(10_000);
    expect(driver.tickAt(39_401).runUntil(40_000).phrases).toEqual([]);
  });

  test('the bell stops a phrase that takes longer than its estimate', () => {
    const driver = new EngineDriver(createPlan({ round: TEEP_ONLY }), { speechDurationMs: 900 });
    expect(driver.tickAt(10_000).tickAt(39_400).runUntil(40_000).speechStopTimes).toEqual([40_000]);
  });

  test('the first callout after a pause comes 1 s after the resume', () => {
    const driver = new EngineDriver(createPlan({ round: TEEP_ONLY })).runUntil(11_200);
    driver.state = pauseSession(driver.state, 11_200);
    expect(driver.runUntil(13_000).phrases.at(-1)).toEqual(['Teep', 12_200]);
  });
});

describe('follow-ups', () => {
  const plan = createPlan({ round: COMBINATION_WITH_FOLLOW_UP });

  test('a follow-up starts 0.8 s after the combination, and the gap runs from its end', () => {
    expect(new EngineDriver(plan).runUntil(16_000).phrases).toEqual([
      ['Jab, Cross', 11_000],
      ['Check', 12_300],
      ['Jab, Cross', 15_800],
    ]);
  });

  test('a follow-up is not counted as a callout', () => {
    expect(new EngineDriver(plan).runUntil(14_000).state.calloutCount).toBe(1);
  });

  test('a pause drops the follow-up', () => {
    const driver = new EngineDriver(plan).runUntil(12_000);
    driver.state = pauseSession(driver.state, 12_000);
    expect(driver.runUntil(12_900).phrases).toEqual([['Jab, Cross', 11_000]]);
  });

  test('a stall drops a follow-up that it makes stale', () => {
    const driver = new EngineDriver(plan).runUntil(12_000).tickAt(14_000).runUntil(14_400);
    expect(driver.phrases).toEqual([['Jab, Cross', 11_000]]);
  });
});

describe('speech faults', () => {
  const plan = createPlan({ round: TEEP_ONLY });

  test('an utterance with no outcome is stopped at twice its estimate plus 1 s', () => {
    const driver = new EngineDriver(plan, { speechDurationMs: Infinity });
    expect(driver.runUntil(14_000).speechStopTimes).toEqual([13_200]);
  });

  test.each([
    ['times out', { speechDurationMs: Infinity }],
    ['fails', { speechDurationMs: 0, outcome: 'failed' as const }],
  ])('an utterance that %s counts as having taken its estimate', (_description, options) => {
    const driver = new EngineDriver(plan, options);
    expect(driver.runUntil(15_000).phrases.at(-1)).toEqual(['Teep', 14_700]);
  });

  test('the outcome of an earlier utterance is ignored', () => {
    const { state } = new EngineDriver(plan).runUntil(14_600);
    expect(recordUtteranceOutcome(state, 0, 'spoken').utterance).toMatchObject({
      id: 1,
      outcome: null,
    });
  });
});

describe('skipRest', () => {
  test('the next round starts at once and lasts its full duration', () => {
    const driver = createTimerOnlyDriver().runUntil(43_000);
    driver.state = skipRest(driver.state, 43_000);
    expect(driver.runUntil(80_000).sounds.slice(-3)).toEqual([
      ['bell', 43_025],
      ['clap', 63_000],
      ['bell', 73_000],
    ]);
  });

  test('a round is not skipped', () => {
    const { state } = createTimerOnlyDriver().runUntil(20_000);
    expect(skipRest(state, 20_000)).toBe(state);
  });
});

describe('stalls', () => {
  test('a late bell does not move the end of the next phase', () => {
    const driver = createTimerOnlyDriver().runUntil(39_000).tickAt(41_500).runUntil(56_000);
    expect(driver.sounds.slice(-2)).toEqual([
      ['bell', 41_500],
      ['bell', 55_000],
    ]);
  });

  test('a tick that passes several phase ends rings one bell', () => {
    expect(createTimerOnlyDriver().tickAt(56_000).sounds).toEqual([['bell', 56_000]]);
  });

  test('of several due announcements, only the latest is spoken', () => {
    const driver = createTimerOnlyDriver().runUntil(40_000).tickAt(51_000).runUntil(55_000);
    expect(driver.phrases).toEqual([['Last round', 51_000]]);
  });
});

test('an idle tick returns the same state and no cues', () => {
  const { state } = new EngineDriver(createPlan()).runUntil(12_000);
  const update = advanceSession(state, 12_020, () => 0);
  expect(update.state).toBe(state);
  expect(update.cues).toEqual([]);
});
