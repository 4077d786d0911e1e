import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { seedCatalog } from '@/features/catalog/repositories/seedCatalog';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import migrations from '@/infrastructure/database/migrations/migrations';

const sqlJs = initSqlJs();

/** Real SQLite with the real migrations and the built-in content. `fileBytes` is an existing file. */
export async function createTestDatabase(fileBytes?: Uint8Array) {
  const { Database } = await sqlJs;
  // sql.js names its file with Math.random, so two databases would share one under a fixed seed.
  jest.spyOn(Math, 'random').mockRestore();
  const connection = new Database(fileBytes);
  connection.run('PRAGMA foreign_keys = ON');
  const database = drizzle(connection, { casing: 'snake_case' });
  await migrate(database, migrations);
  seedCatalog(database);
  return Object.assign(database, { connection });
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** While `isFull` is true every write throws, as on a full disk. */
export function setDiskFull(database: AppDatabase, isFull: boolean) {
  database.run(sql.raw(`PRAGMA query_only = ${isFull ? 'ON' : 'OFF'}`));
}
