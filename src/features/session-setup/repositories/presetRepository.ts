import { eq } from 'drizzle-orm';

import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { presets } from '@/infrastructure/database/schema';
import { upsertRow } from '@/infrastructure/database/upsertRow';

import { presetSchema, type Preset } from '../domain/presets';

export function readPresets(database: AppDatabase): Preset[] {
  return database.select().from(presets).orderBy(presets.createdAt, presets.id).all() as Preset[];
}

export function savePreset(database: AppDatabase, preset: Preset): void {
  upsertRow(database, presets, presetSchema.parse(preset));
}

export function deletePreset(database: AppDatabase, presetId: string): void {
  database.delete(presets).where(eq(presets.id, presetId)).run();
}
