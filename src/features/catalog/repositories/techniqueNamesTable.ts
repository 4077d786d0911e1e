import { sql } from 'drizzle-orm';

import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { techniqueNames } from '@/infrastructure/database/schema';

export function upsertTechniqueNames(
  database: AppDatabase,
  groupId: string,
  namesById: Record<string, string>,
): void {
  database
    .insert(techniqueNames)
    .values(
      Object.entries(namesById).map(([techniqueId, name]) => ({ groupId, techniqueId, name })),
    )
    .onConflictDoUpdate({
      target: [techniqueNames.groupId, techniqueNames.techniqueId],
      set: { name: sql`excluded.name` },
    })
    .run();
}
