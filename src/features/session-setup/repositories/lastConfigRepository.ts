import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { readSetting, writeSetting } from '@/infrastructure/database/settingsTable';

import { sessionConfigSchema, type SessionConfig } from '../domain/sessionConfig';

/** Null until Session Setup has started a session or changed an exclusion. */
export function readLastConfig(database: AppDatabase): SessionConfig | null {
  return sessionConfigSchema.nullable().parse(readSetting(database, 'lastConfig') ?? null);
}

export function saveLastConfig(database: AppDatabase, config: SessionConfig): void {
  writeSetting(database, 'lastConfig', sessionConfigSchema.parse(config));
}
