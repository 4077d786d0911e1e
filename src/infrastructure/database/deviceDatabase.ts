import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { AppDatabase } from './appDatabase';
import migrations from './migrations/migrations';

const DATABASE_FILE_NAME = 'kru-corner.db';

/**
 * drizzle calls only `prepareSync` and finalises no statement, and expo-sqlite retains each one
 * until the connection closes. Reusing a statement per SQL text keeps that memory bounded.
 */
function createCachingClient(connection: SQLiteDatabase): SQLiteDatabase {
  const statementsBySql = new Map<string, SQLiteStatement>();
  function prepareSync(sql: string): SQLiteStatement {
    const statement = statementsBySql.get(sql) ?? connection.prepareSync(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }
  return { prepareSync } as SQLiteDatabase;
}

/** Opens the database file and applies the pending migrations. A failure deletes nothing. */
export async function openDeviceDatabase(): Promise<AppDatabase> {
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME);
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  const database = drizzle(createCachingClient(connection), { casing: 'snake_case' });
  await migrate(database, migrations);
  return database;
}
