import { insertSessions, type Session } from '@/features/history';
import { DEFAULT_SESSION_CONFIG } from '@/features/session-setup';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { completeLevels } from '@tests/support/storedLevels';
import { createSession, insertDailySessions } from '@tests/support/storedSessions';
import { createTestDatabase } from '@tests/support/testDatabase';

import { readAchievements, unlockEarnedAchievements } from './achievementRepository';

const TODAY = '2027-01-14';
const NOW = '2027-01-14T18:00:00.000Z';
const LONGEST_CONFIG = { ...DEFAULT_SESSION_CONFIG, rounds: 20, roundSec: 600 };

let database: AppDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

/** Inserts sessions whose `field` adds up to `total`, with at most `maxPerSession` in each. */
function insertTotal(field: keyof Session, total: number, maxPerSession: number) {
  for (let remaining = total; remaining > 0; remaining -= maxPerSession) {
    const overrides = { [field]: Math.min(remaining, maxPerSession), config: LONGEST_CONFIG };
    insertSessions(database, [createSession(TODAY, { id: `session-${remaining}`, ...overrides })]);
  }
}

const insertByUnit = {
  sessions: (count: number) => insertTotal('roundsCompleted', count, 1),
  rounds: (count: number) => insertTotal('roundsCompleted', count, 20),
  seconds: (count: number) => insertTotal('workSec', count, 12_000),
  callouts: (count: number) => insertTotal('calloutCount', count, 1000),
  days: (count: number) => insertDailySessions(database, TODAY, count),
  levels: (count: number) => completeLevels(database, count),
};

function readAchievement(achievementId: string) {
  return readAchievements(database, TODAY).find(({ id }) => id === achievementId);
}

describe.each([
  ['first_session', 1, 'sessions'],
  ['sessions_25', 25, 'sessions'],
  ['first_level', 1, 'levels'],
  ['all_levels', 10, 'levels'],
  ['streak_3', 3, 'days'],
  ['streak_7', 7, 'days'],
  ['streak_30', 30, 'days'],
  ['hours_1', 3600, 'seconds'],
  ['hours_10', 36_000, 'seconds'],
  ['rounds_100', 100, 'rounds'],
  ['rounds_500', 500, 'rounds'],
  ['callouts_5000', 5000, 'callouts'],
] as const)('%s, at %i %s', (achievementId, threshold, unit) => {
  test('is locked one below the threshold', () => {
    insertByUnit[unit](threshold - 1);

    unlockEarnedAchievements(database, TODAY, NOW);

    expect(readAchievement(achievementId)?.unlockedAt).toBeNull();
  });

  test('unlocks at the threshold', () => {
    insertByUnit[unit](threshold);

    unlockEarnedAchievements(database, TODAY, NOW);

    expect(readAchievement(achievementId)?.unlockedAt).toBe(NOW);
  });
});

test('an achievement unlocks when a session passes its threshold', () => {
  insertByUnit.rounds(110);

  unlockEarnedAchievements(database, TODAY, NOW);

  expect(readAchievement('rounds_100')).toMatchObject({ progress: 100, unlockedAt: NOW });
});

test('an unlocked achievement keeps its first date', () => {
  insertByUnit.sessions(1);
  unlockEarnedAchievements(database, TODAY, NOW);

  unlockEarnedAchievements(database, '2027-01-15', '2027-01-15T18:00:00.000Z');

  expect(readAchievement('first_session')?.unlockedAt).toBe(NOW);
});
