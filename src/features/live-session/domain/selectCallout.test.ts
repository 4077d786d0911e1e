import fc from 'fast-check';

import type { PlannedRound } from '@/features/session-setup';
import { createRandomSequence } from '@tests/support/randomSequence';
import { createCallout, createRound } from '@tests/support/sessionPlans';

import { selectCallout, selectFollowUp } from './selectCallout';

const jab = createCallout(['Jab']);
const teep = createCallout(['Teep'], { weight: 3 });
const jabCross = createCallout(['Jab', 'Cross']);

function measureFrequency(round: PlannedRound, sequenceKey: string): number {
  const random = createRandomSequence(1);
  const draws = Array.from({ length: 20_000 }, () => selectCallout(round, null, random));
  return draws.filter((callout) => callout?.sequenceKey === sequenceKey).length / draws.length;
}

test('entries of one kind are drawn in proportion to their weights', () => {
  const round = createRound({ techniquePool: [jab, teep], combinationPool: [] });
  expect(measureFrequency(round, 'Teep')).toBeCloseTo(0.75, 1.7);
});

test('the combination share does not depend on the weights', () => {
  const pools = { techniquePool: [jab, teep], combinationPool: [jabCross] };
  const round = createRound({ ...pools, combinationShare: 0.7 });
  expect(measureFrequency(round, 'Jab+Cross')).toBeCloseTo(0.7, 1.7);
});

test('a pool of one kind uses that kind, whatever the share', () => {
  const round = createRound({
    techniquePool: [],
    combinationPool: [jabCross],
    combinationShare: 0,
  });
  expect(selectCallout(round, null, () => 0.9)).toBe(jabCross);
});

test('the no-repeat rule takes precedence over the combination share', () => {
  const pools = { techniquePool: [jab], combinationPool: [jabCross] };
  const round = createRound({ ...pools, combinationShare: 1 });
  expect(selectCallout(round, 'Jab+Cross', () => 0)).toBe(jab);
});

test('a pool of one entry repeats', () => {
  const round = createRound({ techniquePool: [jab], combinationPool: [] });
  expect(selectCallout(round, 'Jab', () => 0)).toBe(jab);
});

test('empty pools give no callout', () => {
  const round = createRound({ techniquePool: [], combinationPool: [] });
  expect(selectCallout(round, null, () => 0)).toBeNull();
});

test('the previous callout is never drawn while another entry exists', () => {
  const property = fc.property(
    fc.array(fc.double({ min: 0.5, max: 10, noNaN: true }), { minLength: 2, maxLength: 8 }),
    fc.nat(8),
    fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
    (weights, techniqueCount, randomValue) => {
      const entries = weights.map((weight, index) => createCallout([`${index}`], { weight }));
      const round = createRound({
        techniquePool: entries.slice(0, techniqueCount),
        combinationPool: entries.slice(techniqueCount),
      });
      expect(entries.slice(1)).toContain(selectCallout(round, '0', () => randomValue));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  [0.49, 'Jab'],
  [0.5, 'Check'],
])('a random value of %p selects the follow-up %p', (randomValue, expectedName) => {
  const callout = createCallout(['Jab', 'Cross'], { followUpNames: ['Jab', 'Check'] });
  expect(selectFollowUp(callout, () => randomValue)).toBe(expectedName);
});
