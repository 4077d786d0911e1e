import { z } from 'zod';

import { achievementUnlockSchema } from '@/features/achievements';
import { customCombinationSchema, customGroupSchema, customStyleSchema } from '@/features/catalog';
import { sessionSchema } from '@/features/history';
import { levelCompletionSchema } from '@/features/level-path';
import { preferencesSchema } from '@/features/preferences';
import { presetSchema, sessionConfigSchema } from '@/features/session-setup';
import { instantSchema } from '@/shared/utils/recordSchemas';

export const BACKUP_FORMAT = 'kru-corner-backup';
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** docs/data-formats.md documents this format. It never holds the entitlement. */
export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  preferences: preferencesSchema,
  lastConfig: sessionConfigSchema.nullable(),
  presets: z.array(presetSchema),
  groups: z.array(customGroupSchema),
  combinations: z.array(customCombinationSchema),
  styles: z.array(customStyleSchema),
  levels: z.array(levelCompletionSchema),
  achievements: z.array(achievementUnlockSchema),
  sessions: z.array(sessionSchema),
});
export type Backup = z.infer<typeof backupSchema>;

/** The user-facing name of one record of each list. */
export const RECORD_NOUNS = {
  sessions: 'session',
  levels: 'completed level',
  achievements: 'achievement',
  styles: 'style',
  combinations: 'combination',
  groups: 'technique group',
  presets: 'preset',
} satisfies Partial<Record<keyof Backup, string>>;

export type RecordKind = keyof typeof RECORD_NOUNS;

export const RECORD_KINDS = Object.keys(RECORD_NOUNS) as RecordKind[];
