import { EngineDriver } from '@tests/support/engineDriver';
import { createCallout, createPlan } from '@tests/support/sessionPlans';

import { getProgress, getSnapshot, hasFinalAudioEnded } from './sessionSelectors';
import type { SessionSnapshot } from './sessionSnapshot';

const plan = createPlan({
  round: {
    techniquePool: [],
    combinationPool: [createCallout(['Jab', 'Cross'], { followUpNames: ['Check'] })],
  },
});

function getSnapshotAt(elapsedMs: number): SessionSnapshot {
  return getSnapshot(new EngineDriver(plan).runUntil(elapsedMs).state, elapsedMs, null);
}

test.each([
  [0, { phase: 'ready', roundIndex: 0, remainingSec: 10 }],
  [10_100, { phase: 'round', roundIndex: 0, remainingSec: 30 }],
  [40_000, { phase: 'rest', roundIndex: 0, remainingSec: 15 }],
  [55_000, { phase: 'round', roundIndex: 1, remainingSec: 30 }],
  [87_000, { phase: 'round', roundIndex: 1, remainingSec: 0 }],
])('at %i ms the snapshot shows %j', (elapsedMs, expectedFields) => {
  expect(getSnapshotAt(elapsedMs)).toMatchObject(expectedFields);
});

test('a follow-up is shown beside its combination', () => {
  expect(getSnapshotAt(12_500)).toMatchObject({
    spokenLines: ['Jab', 'Cross'],
    followUpName: 'Check',
  });
});

test('a new phase starts with no spoken lines', () => {
  expect(getSnapshotAt(40_000)).toMatchObject({ spokenLines: [], followUpName: null });
});

test('the next callout is the one that is spoken next', () => {
  const driver = new EngineDriver(createPlan()).runUntil(12_000);
  const { nextCalloutLines } = getSnapshot(driver.state, 12_000, null);
  expect(driver.runUntil(15_000).state.spokenLines).toBe(nextCalloutLines);
});

test('a next callout that would run past the bell is not shown', () => {
  expect(getSnapshotAt(39_500).nextCalloutLines).toEqual([]);
});

test.each([
  [9000, { roundsCompleted: 0, workSec: 0 }],
  [22_900, { roundsCompleted: 0, workSec: 12 }],
  [50_000, { roundsCompleted: 1, workSec: 30 }],
  [60_000, { roundsCompleted: 1, workSec: 35 }],
  [88_000, { roundsCompleted: 2, workSec: 60 }],
])('at %i ms the progress is %j', (elapsedMs, expectedFields) => {
  const { state } = new EngineDriver(plan).runUntil(elapsedMs);
  expect(getProgress(state, elapsedMs)).toMatchObject(expectedFields);
});

test.each([
  { speechDurationMs: 500, endMs: 88_000 },
  { speechDurationMs: 3000, endMs: 89_000 },
])('the final audio ends with the later of bell and announcement: %j', (example) => {
  const driver = new EngineDriver(plan, example).runUntil(example.endMs - 25);
  expect(hasFinalAudioEnded(driver.state, driver.elapsedMs)).toBe(false);
  driver.runUntil(example.endMs);
  expect(hasFinalAudioEnded(driver.state, driver.elapsedMs)).toBe(true);
});
