import { readAchievementUnlocks } from '@/features/achievements';
import {
  customCombinationSchema,
  customGroupSchema,
  customStyleSchema,
  listCustomRecords,
  readCatalog,
} from '@/features/catalog';
import { readAllSessions } from '@/features/history';
import { listCompletions, readLevels } from '@/features/level-path';
import { readPreferences } from '@/features/preferences';
import { readLastConfig, readPresets } from '@/features/session-setup';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';

import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from '../domain/backupFormat';

export function exportBackup(database: AppDatabase): Backup {
  const catalog = readCatalog(database);
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date().toISOString(),
    preferences: readPreferences(database),
    lastConfig: readLastConfig(database),
    presets: readPresets(database),
    // Parsing drops the fields that only built-in records use.
    groups: listCustomRecords(catalog.groups).map((group) => customGroupSchema.parse(group)),
    combinations: listCustomRecords(catalog.combinations).map((combination) =>
      customCombinationSchema.parse(combination),
    ),
    styles: listCustomRecords(catalog.styles).map((style) => customStyleSchema.parse(style)),
    levels: listCompletions(readLevels(database)),
    achievements: readAchievementUnlocks(database),
    sessions: readAllSessions(database),
  };
}
