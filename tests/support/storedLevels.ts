import { LEVELS } from '@/features/catalog';
import { completeLevel } from '@/features/level-path';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';

/** Stores levels 1 to `levelCount` as completed. */
export function completeLevels(database: AppDatabase, levelCount: number): void {
  for (const { level } of LEVELS.slice(0, levelCount)) {
    completeLevel(database, {
      level,
      completedAt: '2027-01-02T12:00:00.000Z',
      bestSessionId: null,
    });
  }
}
