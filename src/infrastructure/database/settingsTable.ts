import { eq } from 'drizzle-orm';

import type { AppDatabase } from './appDatabase';
import { settings } from './schema';

type SettingKey = 'contentVersion' | 'preferences' | 'lastConfig';

/** Returns the stored JSON value, or undefined when `key` has none. */
export function readSetting(database: AppDatabase, key: SettingKey): unknown {
  return database.select().from(settings).where(eq(settings.key, key)).get()?.value;
}

export function writeSetting(database: AppDatabase, key: SettingKey, value: unknown): void {
  database
    .insert(settings)
    .values({ key, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } })
    .run();
}
