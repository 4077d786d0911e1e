import { useInfiniteQuery } from '@tanstack/react-query';

import { useDatabase } from '@/infrastructure/database/databaseContext';
import { useDatabaseMutation, type Mutate } from '@/shared/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/shared/hooks/useDatabaseQuery';

import {
  buildActivityWeeks,
  getCalendarStart,
  type ActivityWeek,
} from '../domain/activityCalendar';
import type { HistoryTotals, Session, SessionReview } from '../domain/session';
import {
  readDailyWork,
  readHistoryTotals,
  readTrainingDates,
} from '../repositories/historyStatsRepository';
import {
  deleteSession,
  readSession,
  readSessionPage,
  SESSION_PAGE_SIZE,
  updateSessionReview,
  type SessionCursor,
} from '../repositories/sessionRepository';

/** The prefix of every query whose data changes when a session is stored, edited or deleted. */
export const HISTORY_QUERY_KEY = ['history'];

export function useSession(sessionId: string): Session | null {
  return useDatabaseQuery([...HISTORY_QUERY_KEY, 'session', sessionId], (database) =>
    readSession(database, sessionId),
  );
}

export function useLastSession(): Session | null {
  return useDatabaseQuery(
    [...HISTORY_QUERY_KEY, 'lastSession'],
    (database) => readSessionPage(database, null, 1)[0] ?? null,
  );
}

export function useHistoryTotals(): HistoryTotals {
  return useDatabaseQuery([...HISTORY_QUERY_KEY, 'totals'], readHistoryTotals);
}

export function useTrainingDates(): string[] {
  return useDatabaseQuery([...HISTORY_QUERY_KEY, 'trainingDates'], readTrainingDates);
}

export function useActivityWeeks(today: string): ActivityWeek[] {
  return useDatabaseQuery([...HISTORY_QUERY_KEY, 'activityWeeks', today], (database) =>
    buildActivityWeeks(readDailyWork(database, getCalendarStart(today)), today),
  );
}

export function useSessionList(): { sessions: Session[]; loadNextPage: () => void } {
  const database = useDatabase();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: [...HISTORY_QUERY_KEY, 'pages'],
    queryFn: ({ pageParam }) => readSessionPage(database, pageParam),
    initialPageParam: null as SessionCursor | null,
    initialData: () => ({ pages: [readSessionPage(database, null)], pageParams: [null] }),
    getNextPageParam: (lastPage): SessionCursor | undefined => lastPage[SESSION_PAGE_SIZE - 1],
    throwOnError: true,
  });
  return {
    sessions: data.pages.flat(),
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}

export function useUpdateSessionReview(): Mutate<SessionReview & { id: string }> {
  return useDatabaseMutation(updateSessionReview, [HISTORY_QUERY_KEY]);
}

export function useDeleteSession(): Mutate<string> {
  return useDatabaseMutation(deleteSession, [HISTORY_QUERY_KEY]);
}
