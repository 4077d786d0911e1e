import fc from 'fast-check';

import { estimateSpeechDurationMs } from '@/shared/utils/speechDuration';
import { EngineDriver } from '@tests/support/engineDriver';
import { createPlan } from '@tests/support/sessionPlans';

import { getProgress } from './sessionSelectors';

const READY_MS = 10_000;

const setupArbitrary = fc.record({
  roundCount: fc.integer({ min: 1, max: 4 }),
  durationSec: fc.constantFrom(30, 45, 60, 120),
  restSec: fc.constantFrom(0, 15, 30, 45),
  gapMs: fc.integer({ min: 1000, max: 4000 }),
  seed: fc.integer(),
  tickIntervalMs: fc.integer({ min: 20, max: 60 }),
  speechDurationMs: fc.integer({ min: 200, max: 1500 }),
});

type Setup = typeof setupArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function runSession(setup: Setup): EngineDriver {
  const { roundCount, durationSec, restSec, gapMs } = setup;
  const plan = createPlan({ roundCount, restSec, round: { durationSec, gapMs } });
  const endMs = READY_MS + roundCount * (durationSec + restSec) * 1000 + 5000;
  return new EngineDriver(plan, setup).runUntil(endMs);
}

function checkSessions(assertSession: (driver: EngineDriver, setup: Setup) => void): void {
  const property = fc.property(setupArbitrary, (setup) => assertSession(runSession(setup), setup));
  fc.assert(property, { seed: 1, numRuns: 50 });
}

function getCallouts({ phrases }: EngineDriver): EngineDriver['phrases'] {
  return phrases.filter(([text]) => !/^(Rest|Round \d|Last round|Session complete)$/.test(text));
}

function getBellTimes({ roundCount, durationSec, restSec }: Setup): number[] {
  const times = Array.from({ length: roundCount }, (_, index) => {
    const startMs = READY_MS + index * (durationSec + restSec) * 1000;
    return [startMs, startMs + durationSec * 1000];
  });
  return [...new Set(times.flat())];
}

test('each bell rings once, on the first tick at or after its time', () => {
  checkSessions(({ sounds }, setup) => {
    const { tickIntervalMs } = setup;
    expect(sounds.filter(([name]) => name === 'bell').map(([, timeMs]) => timeMs)).toEqual(
      getBellTimes(setup).map((timeMs) => Math.ceil(timeMs / tickIntervalMs) * tickIntervalMs),
    );
  });
});

test('each callout starts in a round and is estimated to end in it', () => {
  checkSessions((driver, { durationSec, restSec }) => {
    for (const [text, timeMs] of getCallouts(driver)) {
      const roundElapsedMs = (timeMs - READY_MS) % ((durationSec + restSec) * 1000);
      const endMs = roundElapsedMs + estimateSpeechDurationMs(text, 0);
      expect(endMs).toBeLessThanOrEqual(durationSec * 1000);
    }
  });
});

test('no callout repeats the previous one, across rounds too', () => {
  checkSessions((driver) => {
    const texts = getCallouts(driver).map(([text]) => text);
    expect(texts.filter((text, index) => text === texts[index - 1])).toEqual([]);
  });
});

test('within a round, the silence between callouts is never below the gap', () => {
  checkSessions((driver, { durationSec, gapMs, speechDurationMs }) => {
    const times = getCallouts(driver)
      .map(([, timeMs]) => timeMs)
      .filter((timeMs) => timeMs < READY_MS + durationSec * 1000);
    const intervals = times.slice(1).map((timeMs, index) => timeMs - (times[index] ?? 0));
    expect(Math.min(...intervals) - speechDurationMs).toBeGreaterThanOrEqual(gapMs);
  });
});

test('the final progress counts every round, second of work and callout', () => {
  checkSessions((driver, { roundCount, durationSec }) => {
    expect(getProgress(driver.state, driver.elapsedMs)).toEqual({
      roundsCompleted: roundCount,
      workSec: roundCount * durationSec,
      calloutCount: getCallouts(driver).length,
    });
  });
});

test('a seed reproduces a session', () => {
  checkSessions((driver, setup) => {
    expect(runSession(setup).phrases).toEqual(driver.phrases);
  });
});
