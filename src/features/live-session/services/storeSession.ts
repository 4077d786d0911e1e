import { unlockEarnedAchievements } from '@/features/achievements';
import { insertSessions, sessionSchema, type Session } from '@/features/history';
import { completeLevel } from '@/features/level-path';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { toLocalDate } from '@/shared/utils/localDate';

import { deleteCheckpoint } from '../repositories/checkpointRepository';

/** Stores the session, its level progress and its achievements in one transaction. */
export function storeSession(database: AppDatabase, session: Session): void {
  const { id, config, status, endedAt } = session;
  database.transaction((transaction) => {
    insertSessions(transaction, [sessionSchema.parse(session)]);
    if (config.levelId !== null && status === 'completed') {
      completeLevel(transaction, {
        level: config.levelId,
        completedAt: endedAt,
        bestSessionId: id,
      });
    }
    unlockEarnedAchievements(transaction, toLocalDate(new Date()), endedAt);
    deleteCheckpoint(transaction, id);
  });
}
