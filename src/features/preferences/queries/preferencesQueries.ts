import { useDatabaseMutation, type Mutate } from '@/shared/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/shared/hooks/useDatabaseQuery';

import type { Preferences } from '../domain/preferences';
import { readPreferences, updatePreferences } from '../repositories/preferencesRepository';

const PREFERENCES_QUERY_KEY = ['preferences'];

export function usePreferences(): Preferences {
  return useDatabaseQuery(PREFERENCES_QUERY_KEY, readPreferences);
}

export function useUpdatePreferences(): Mutate<Partial<Preferences>> {
  return useDatabaseMutation(updatePreferences, [PREFERENCES_QUERY_KEY]);
}
