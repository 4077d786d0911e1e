import { addSeconds } from 'date-fns/addSeconds';

import { insertSessions, sessionSchema, type Session } from '@/features/history';
import { DEFAULT_SESSION_CONFIG } from '@/features/session-setup';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { addDays } from '@/shared/utils/localDate';

/** A completed 3 × 2:00 Beginner session that starts at 07:00 local time on `localDate`. */
export function createSession(localDate: string, overrides: Partial<Session> = {}): Session {
  const startTime = new Date(`${localDate}T07:00:00`);
  return sessionSchema.parse({
    id: `session-${localDate}`,
    startedAt: startTime.toISOString(),
    endedAt: addSeconds(startTime, 480).toISOString(),
    localDate,
    status: 'completed',
    roundsCompleted: 3,
    workSec: 360,
    calloutCount: 60,
    effort: null,
    note: '',
    styleNames: ['Beginner'],
    config: DEFAULT_SESSION_CONFIG,
    ...overrides,
  });
}

/** Inserts one session on each of the `dayCount` consecutive dates that end at `lastDate`. */
export function insertDailySessions(database: AppDatabase, lastDate: string, dayCount: number) {
  insertSessions(
    database,
    Array.from({ length: dayCount }, (_, dayIndex) => createSession(addDays(lastDate, -dayIndex))),
  );
}
