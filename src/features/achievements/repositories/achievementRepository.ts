import { computeBestStreakLength, readHistoryTotals, readTrainingDates } from '@/features/history';
import { listCompletions, readLevels } from '@/features/level-path';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { unlockedAchievements } from '@/infrastructure/database/schema';

import {
  evaluateAchievements,
  type Achievement,
  type AchievementUnlock,
} from '../domain/achievements';

export function readAchievementUnlocks(database: AppDatabase): AchievementUnlock[] {
  return database
    .select()
    .from(unlockedAchievements)
    .orderBy(unlockedAchievements.id)
    .all() as AchievementUnlock[];
}

/** An achievement that is already unlocked keeps its date. */
export function insertAchievementUnlock(database: AppDatabase, unlock: AchievementUnlock): void {
  database.insert(unlockedAchievements).values(unlock).onConflictDoNothing().run();
}

export function readAchievements(database: AppDatabase, today: string): Achievement[] {
  const { workSec, ...counts } = readHistoryTotals(database);
  const metrics = {
    ...counts,
    workMinutes: Math.floor(workSec / 60),
    bestStreakLength: computeBestStreakLength(readTrainingDates(database), today),
    completedLevelCount: listCompletions(readLevels(database)).length,
  };
  return evaluateAchievements(metrics, readAchievementUnlocks(database));
}

export function unlockEarnedAchievements(
  database: AppDatabase,
  today: string,
  unlockedAt: string,
): void {
  for (const achievement of readAchievements(database, today)) {
    if (achievement.unlockedAt === null && achievement.progress === achievement.target) {
      insertAchievementUnlock(database, { id: achievement.id, unlockedAt });
    }
  }
}
