import { createTestDatabase } from '@tests/support/testDatabase';

import { completeLevel, readLevels } from './levelRepository';

/** Completes `levels` in order, and returns the state of all ten. */
async function readStatesAfter(levels: number[]): Promise<string[]> {
  const database = await createTestDatabase();
  for (const level of levels) {
    completeLevel(database, {
      level,
      completedAt: '2027-01-14T18:00:00.000Z',
      bestSessionId: null,
    });
  }
  return readLevels(database).map(({ state }) => state);
}

test('on a new install only level 1 is available', async () => {
  expect(await readStatesAfter([])).toEqual(['available', ...Array(9).fill('locked')]);
});

test('a replay leaves the next level completed', async () => {
  expect((await readStatesAfter([1, 2, 1])).slice(0, 4)).toEqual([
    'completed',
    'completed',
    'available',
    'locked',
  ]);
});

test('level 10 is the last', async () => {
  expect(await readStatesAfter([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])).toEqual(
    Array(10).fill('completed'),
  );
});
