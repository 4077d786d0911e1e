import { createRoundSchedule } from '@tests/support/planBuilder';

import { scheduleRounds } from './roundSchedule';
import { DEFAULT_SESSION_CONFIG, type RoundSchedule } from './sessionConfig';

function scheduleTwoStyles(rounds: number, changes: Partial<RoundSchedule>) {
  return scheduleRounds({
    ...DEFAULT_SESSION_CONFIG,
    rounds,
    difficulty: 5,
    styleIds: ['a', 'b'],
    roundSchedule: createRoundSchedule(changes),
  });
}

test.each([
  ['steady', [5, 5, 5]],
  ['building', [5]],
  ['building', [1, 5]],
  ['building', [1, 2, 3, 4, 5]],
  ['pyramid', [5]],
  ['pyramid', [1, 5]],
  ['pyramid', [1, 5, 5, 1]],
  ['pyramid', [1, 3, 5, 3, 1]],
] as const)('a %s curve to difficulty 5 gives %j', (difficultyCurve, difficulties) => {
  const rounds = scheduleTwoStyles(difficulties.length, { difficultyCurve });

  expect(rounds.map(({ difficulty }) => difficulty)).toEqual(difficulties);
});

test.each([
  ['blends the styles by default', {}, ['a,b', 'a,b', 'a,b']],
  ['takes the styles in turn', { stylePerRound: true }, ['a', 'b', 'a']],
  ['uses an assigned style', { stylePerRound: true, roundStyleIds: ['b'] }, ['b', 'b', 'a']],
  ['ignores an unselected style', { stylePerRound: true, roundStyleIds: ['c'] }, ['a', 'b', 'a']],
])('the schedule %s', (_, changes, expectedIds) => {
  expect(scheduleTwoStyles(3, changes).map(({ styleIds }) => styleIds.join())).toEqual(expectedIds);
});
