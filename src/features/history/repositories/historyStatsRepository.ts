import { count, gte, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { sessions } from '@/infrastructure/database/schema';

import type { DailyWork } from '../domain/activityCalendar';
import type { HistoryTotals } from '../domain/session';
import { MIN_STREAK_WORK_SEC } from '../domain/streak';

const EMPTY_TOTALS: HistoryTotals = { sessionCount: 0, roundCount: 0, workSec: 0, calloutCount: 0 };

function sumColumn(column: SQLiteColumn): SQL<number> {
  return sql<number>`total(${column})`;
}

export function readHistoryTotals(database: AppDatabase): HistoryTotals {
  const totals = database
    .select({
      sessionCount: count(),
      roundCount: sumColumn(sessions.roundsCompleted),
      workSec: sumColumn(sessions.workSec),
      calloutCount: sumColumn(sessions.calloutCount),
    })
    .from(sessions)
    .get();
  return totals ?? EMPTY_TOTALS;
}

/** The distinct dates that count towards a streak, ascending. SQLite returns them as one value. */
export function readTrainingDates(database: AppDatabase): string[] {
  const dates = database
    .selectDistinct({ localDate: sessions.localDate })
    .from(sessions)
    .where(gte(sessions.workSec, MIN_STREAK_WORK_SEC))
    .orderBy(sessions.localDate)
    .as('dates');
  const row = database
    .select({ json: sql<string>`json_group_array(${dates.localDate})` })
    .from(dates)
    .get();
  return JSON.parse(row?.json ?? '[]') as string[];
}

export function readDailyWork(database: AppDatabase, fromDate: string): DailyWork[] {
  return database
    .select({ localDate: sessions.localDate, workSec: sumColumn(sessions.workSec) })
    .from(sessions)
    .where(gte(sessions.localDate, fromDate))
    .groupBy(sessions.localDate)
    .all();
}
