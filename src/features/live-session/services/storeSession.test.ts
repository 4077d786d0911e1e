import { sql } from 'drizzle-orm';

import { readAllSessions, type Session } from '@/features/history';
import { readLevels } from '@/features/level-path';
import { createLevelConfig, DEFAULT_SESSION_CONFIG } from '@/features/session-setup';
import { createTestDatabase } from '@tests/support/testDatabase';

import { readCheckpoints, saveCheckpoint } from '../repositories/checkpointRepository';
import { storeSession } from './storeSession';

const LEVEL_SESSION: Session = {
  id: 'first',
  startedAt: '2027-01-14T18:00:00.000Z',
  endedAt: '2027-01-14T18:04:10.000Z',
  localDate: '2027-01-14',
  status: 'completed',
  roundsCompleted: 3,
  workSec: 180,
  calloutCount: 30,
  effort: null,
  note: '',
  styleNames: ['Level 1 · Jab'],
  config: createLevelConfig(1, DEFAULT_SESSION_CONFIG),
};

test('a checkpoint replaces the earlier one of its session', async () => {
  const database = await createTestDatabase();

  saveCheckpoint(database, { ...LEVEL_SESSION, workSec: 5 });
  saveCheckpoint(database, { ...LEVEL_SESSION, workSec: 10 });

  expect(readCheckpoints(database)).toEqual([{ ...LEVEL_SESSION, workSec: 10 }]);
});

test("storing a session deletes its checkpoint and no other session's", async () => {
  const database = await createTestDatabase();
  saveCheckpoint(database, LEVEL_SESSION);
  saveCheckpoint(database, { ...LEVEL_SESSION, id: 'other' });

  storeSession(database, LEVEL_SESSION);

  expect(readCheckpoints(database)).toMatchObject([{ id: 'other' }]);
});

test('storing a session twice gives one row', async () => {
  const database = await createTestDatabase();

  storeSession(database, LEVEL_SESSION);
  storeSession(database, LEVEL_SESSION);

  expect(readAllSessions(database)).toEqual([LEVEL_SESSION]);
});

test('a completed level session completes its level and makes only the next available', async () => {
  const database = await createTestDatabase();

  storeSession(database, LEVEL_SESSION);

  expect(readLevels(database).slice(0, 3)).toMatchObject([
    { state: 'completed' },
    { state: 'available' },
    { state: 'locked' },
  ]);
});

test('a replay keeps the first completedAt and becomes the best session', async () => {
  const database = await createTestDatabase();
  storeSession(database, LEVEL_SESSION);

  storeSession(database, { ...LEVEL_SESSION, id: 'replay', endedAt: '2027-01-15T09:00:00.000Z' });

  expect(readLevels(database)[0]).toMatchObject({
    completedAt: '2027-01-14T18:04:10.000Z',
    bestSessionId: 'replay',
  });
});

test('a failure in the last write stores neither the session nor its level', async () => {
  const database = await createTestDatabase();
  database.run(sql`DROP TABLE session_checkpoints`);

  expect(() => storeSession(database, LEVEL_SESSION)).toThrow('session_checkpoints');

  expect(readAllSessions(database)).toEqual([]);
  expect(readLevels(database)[0].state).toBe('available');
});
