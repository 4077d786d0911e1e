import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { AppDatabase } from './appDatabase';
import migrations from './migrations/migrations';

const DATABASE_FILE_NAME = 'kru-corner.db';

const NO_OP_SQL = 'SELECT 1 WHERE 0';

/**
 * drizzle calls only `prepareSync` and finalises no statement, and expo-sqlite retains each one
 * until the connection closes. Reusing a statement per SQL text keeps that memory bounded.
 * expo-sqlite resets a statement before each run, so one that has failed can run again.
 */
function createCachingClient(connection: SQLiteDatabase): SQLiteDatabase {
  const statementsBySql = new Map<string, SQLiteStatement>();

  function prepareSync(requestedSql: string): SQLiteStatement {
    // On a full disk SQLite rolls back by itself. drizzle's ROLLBACK would then fail, and that
    // error would replace the cause.
    const isRedundantRollback =
      requestedSql.toUpperCase() === 'ROLLBACK' && !connection.isInTransactionSync();
    const sql = isRedundantRollback ? NO_OP_SQL : requestedSql;
    const statement = statementsBySql.get(sql) ?? connection.prepareSync(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  return { prepareSync } as SQLiteDatabase;
}

/** Opens the database file and applies the pending migrations. A failure deletes nothing. */
export async function openDeviceDatabase(): Promise<AppDatabase> {
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME);
  try {
    // A migration that rebuilds a table drops the old one, which would run its delete actions.
    // The migration's own pragma cannot prevent that: it has no effect inside a transaction.
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF;');
    const database = drizzle(createCachingClient(connection), { casing: 'snake_case' });
    await migrate(database, migrations);
    await connection.execAsync('PRAGMA foreign_keys = ON;');
    return database;
  } catch (error) {
    // expo-sqlite returns an open connection to the next caller, and a retry needs a new one.
    await Promise.allSettled([connection.closeAsync()]);
    throw error;
  }
}
