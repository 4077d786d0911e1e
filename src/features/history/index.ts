export { SessionReviewFields } from './components/SessionReviewFields';
export { SessionStats } from './components/SessionStats';
export { buildHistoryCsv } from './domain/historyCsv';
export { sessionSchema, type Session } from './domain/session';
export { computeBestStreakLength, computeStreakLength, MIN_STREAK_WORK_SEC } from './domain/streak';
export { useSessionReviewForm } from './hooks/useSessionReviewForm';
export {
  HISTORY_QUERY_KEY,
  useLastSession,
  useSession,
  useTrainingDates,
} from './queries/historyQueries';
export { readHistoryTotals, readTrainingDates } from './repositories/historyStatsRepository';
export { insertSessions, readAllSessions, readSessionIds } from './repositories/sessionRepository';
