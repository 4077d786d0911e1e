import { sql } from 'drizzle-orm';

import { LEVELS } from '@/features/catalog';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { levelProgress } from '@/infrastructure/database/schema';

import type { LevelCompletion, LevelProgress } from '../domain/levelProgress';

export function readLevels(database: AppDatabase): LevelProgress[] {
  const rows = database.select().from(levelProgress).all();
  return LEVELS.map((definition) => ({
    ...definition,
    state: definition.level === 1 ? 'available' : 'locked',
    completedAt: null,
    bestSessionId: null,
    ...rows.find(({ level }) => level === definition.level),
  }));
}

/** Makes the next level available. A replay keeps the first `completedAt`. */
export function completeLevel(
  database: AppDatabase,
  { level, completedAt, bestSessionId }: LevelCompletion,
): void {
  database
    .insert(levelProgress)
    .values({ level, state: 'completed', completedAt, bestSessionId })
    .onConflictDoUpdate({
      target: levelProgress.level,
      set: {
        state: 'completed',
        completedAt: sql`coalesce(${levelProgress.completedAt}, ${completedAt})`,
        bestSessionId,
      },
    })
    .run();
  if (level < LEVELS.length) {
    database
      .insert(levelProgress)
      .values({ level: level + 1, state: 'available' })
      .onConflictDoNothing()
      .run();
  }
}
