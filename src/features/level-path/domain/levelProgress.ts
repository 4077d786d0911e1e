import { z } from 'zod';

import { isProLevel, LEVELS, type LevelDefinition } from '@/features/catalog';
import { idSchema, instantSchema } from '@/shared/utils/recordSchemas';

export type LevelProgress = LevelDefinition & {
  state: 'locked' | 'available' | 'completed';
  completedAt: string | null;
  bestSessionId: string | null;
};

export const levelCompletionSchema = z.object({
  level: z.int().min(1).max(LEVELS.length),
  completedAt: instantSchema,
  bestSessionId: idSchema.nullable(),
});
export type LevelCompletion = z.infer<typeof levelCompletionSchema>;

/** Why a level cannot be started, or null when it can. */
export function getLevelLock(
  { level, state }: LevelProgress,
  hasPro: boolean,
): 'pro' | 'previousLevel' | null {
  if (isProLevel(level) && !hasPro) return 'pro';
  return state === 'locked' ? 'previousLevel' : null;
}

/** The first level that is not completed. Undefined when the path is finished. */
export function findNextLevel(levels: readonly LevelProgress[]): LevelProgress | undefined {
  return levels.find(({ state }) => state !== 'completed');
}

export function listCompletions(levels: readonly LevelProgress[]): LevelCompletion[] {
  return levels.flatMap(({ level, completedAt, bestSessionId }) =>
    completedAt === null ? [] : [{ level, completedAt, bestSessionId }],
  );
}

export function listReachedLevels(levels: readonly LevelProgress[]): number[] {
  return levels.filter(({ state }) => state !== 'locked').map(({ level }) => level);
}
