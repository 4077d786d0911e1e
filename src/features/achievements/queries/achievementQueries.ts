import { HISTORY_QUERY_KEY } from '@/features/history';
import { useDatabaseQuery } from '@/shared/hooks/useDatabaseQuery';
import { useToday } from '@/shared/hooks/useToday';

import type { Achievement } from '../domain/achievements';
import { readAchievements } from '../repositories/achievementRepository';

export function useAchievements(): Achievement[] {
  const today = useToday();
  return useDatabaseQuery([...HISTORY_QUERY_KEY, 'achievements', today], (database) =>
    readAchievements(database, today),
  );
}
