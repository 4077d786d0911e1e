import { HISTORY_QUERY_KEY } from '@/features/history';
import { useDatabaseQuery } from '@/shared/hooks/useDatabaseQuery';

import type { LevelProgress } from '../domain/levelProgress';
import { readLevels } from '../repositories/levelRepository';

export function useLevels(): LevelProgress[] {
  return useDatabaseQuery([...HISTORY_QUERY_KEY, 'levels'], readLevels);
}
