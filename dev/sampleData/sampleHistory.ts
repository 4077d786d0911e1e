import { subDays } from 'date-fns/subDays';

import { unlockEarnedAchievements } from '@/features/achievements';
import { insertSessions, type Session } from '@/features/history';
import { completeLevel } from '@/features/level-path';
import {
  computeTotalSec,
  DEFAULT_SESSION_CONFIG,
  saveLastConfig,
  type SessionConfig,
} from '@/features/session-setup';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { toLocalDate } from '@/shared/utils/localDate';

type SampleSetup = { styleNames: string[]; changes: Partial<SessionConfig> };

const MAIN_SETUP: SampleSetup = {
  styleNames: ['Muay Mat', 'Muay Khao'],
  changes: {
    mode: 'bag',
    styleIds: ['muay_mat', 'muay_khao'],
    rounds: 5,
    roundSec: 180,
    speed: 'amateur',
  },
};

const SETUPS: SampleSetup[] = [
  MAIN_SETUP,
  { styleNames: ['Beginner'], changes: {} },
  {
    styleNames: ['Boxing'],
    changes: { styleIds: ['boxing'], rounds: 8, roundSec: 180, difficulty: 4 },
  },
  {
    styleNames: ['Muay Tae'],
    changes: { mode: 'pads', styleIds: ['muay_tae'], rounds: 4, roundSec: 150 },
  },
  {
    styleNames: ['Freestyle'],
    changes: { styleIds: [], freestyle: true, rounds: 3, roundSec: 60, restSec: 30 },
  },
];

/** A completed session that varies with `sessionIndex`. */
export function createSampleSession(sessionIndex: number, start: Date): Session {
  const { styleNames, changes } = SETUPS[sessionIndex % SETUPS.length] ?? MAIN_SETUP;
  const config = { ...DEFAULT_SESSION_CONFIG, ...changes };
  const workSec = config.rounds * config.roundSec;
  return {
    id: `sample-${sessionIndex}`,
    startedAt: start.toISOString(),
    endedAt: new Date(start.getTime() + computeTotalSec(config) * 1000).toISOString(),
    localDate: toLocalDate(start),
    status: 'completed',
    roundsCompleted: config.rounds,
    workSec,
    calloutCount: Math.round(workSec / 4.9),
    effort: 2 + (sessionIndex % 4),
    note: sessionIndex % 6 === 0 ? 'Hands dropped in the last round. Kicks felt sharp.' : '',
    styleNames,
    config,
  };
}

export function completeSampleLevels(database: AppDatabase, levelCount: number): void {
  for (let level = 1; level <= levelCount; level += 1) {
    completeLevel(database, {
      level,
      completedAt: subDays(new Date(), 20 - level).toISOString(),
      bestSessionId: null,
    });
  }
}

/** A four-day streak up to today, and about four sessions a week for the year before it. */
export function loadSampleHistory(database: AppDatabase): void {
  const now = new Date();
  const isTrainingDay = (daysAgo: number): boolean =>
    daysAgo < 4 || (daysAgo > 4 && Math.abs(Math.sin(daysAgo * daysAgo)) > 0.62);
  const sessions = Array.from({ length: 365 }, (_, daysAgo) => daysAgo)
    .filter(isTrainingDay)
    .map((daysAgo) => createSampleSession(daysAgo, subDays(now, daysAgo)));

  database.transaction((transaction) => {
    insertSessions(transaction, sessions);
    completeSampleLevels(transaction, 3);
    unlockEarnedAchievements(transaction, toLocalDate(now), now.toISOString());
    saveLastConfig(transaction, { ...DEFAULT_SESSION_CONFIG, ...MAIN_SETUP.changes });
  });
}
