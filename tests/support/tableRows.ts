import { getTableName } from 'drizzle-orm';

import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import * as schema from '@/infrastructure/database/schema';

/** Each table's rows as sorted JSON strings, by table name. */
export function readAllTables(database: AppDatabase): Record<string, string[]> {
  return Object.fromEntries(
    Object.values(schema).map((table) => {
      const rows = database.select().from(table).all();
      return [getTableName(table), rows.map((row) => JSON.stringify(row)).sort()];
    }),
  );
}
