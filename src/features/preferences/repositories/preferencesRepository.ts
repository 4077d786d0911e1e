import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { readSetting, writeSetting } from '@/infrastructure/database/settingsTable';

import { preferencesSchema, type Preferences } from '../domain/preferences';

export function readPreferences(database: AppDatabase): Preferences {
  return preferencesSchema.parse(readSetting(database, 'preferences') ?? {});
}

export function updatePreferences(database: AppDatabase, changes: Partial<Preferences>): void {
  writeSetting(
    database,
    'preferences',
    preferencesSchema.parse({ ...readPreferences(database), ...changes }),
  );
}
