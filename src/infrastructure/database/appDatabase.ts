import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/**
 * A connection or a transaction on it. A transaction callback must be synchronous: drizzle commits
 * when the callback returns, so an async one commits early and raises no error.
 */
export type AppDatabase = BaseSQLiteDatabase<'sync', unknown>;
