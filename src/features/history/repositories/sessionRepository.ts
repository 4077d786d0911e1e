import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteInsertValue } from 'drizzle-orm/sqlite-core';

import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { sessions } from '@/infrastructure/database/schema';

import { sessionReviewSchema, type Session, type SessionReview } from '../domain/session';

export const SESSION_PAGE_SIZE = 30;

export type SessionCursor = Pick<Session, 'startedAt' | 'id'>;

const PLACEHOLDER_ROW = Object.fromEntries(
  Object.keys(getTableColumns(sessions)).map((columnKey) => [
    columnKey,
    sql.placeholder(columnKey),
  ]),
) as SQLiteInsertValue<typeof sessions>;

/** Inserts sessions that `sessionSchema` has parsed. A stored session with the same id stays. */
export function insertSessions(database: AppDatabase, newSessions: readonly Session[]): void {
  const statement = database
    .insert(sessions)
    .values(PLACEHOLDER_ROW)
    .onConflictDoNothing()
    .prepare();
  for (const session of newSessions) statement.run(session);
}

export function readSession(database: AppDatabase, sessionId: string): Session | null {
  return (
    (database.select().from(sessions).where(eq(sessions.id, sessionId)).get() as
      Session | undefined) ?? null
  );
}

/** Up to `limit` sessions that started before `cursor`, newest first. */
export function readSessionPage(
  database: AppDatabase,
  cursor: SessionCursor | null,
  limit = SESSION_PAGE_SIZE,
): Session[] {
  return database
    .select()
    .from(sessions)
    .where(
      cursor
        ? sql`(${sessions.startedAt}, ${sessions.id}) < (${cursor.startedAt}, ${cursor.id})`
        : undefined,
    )
    .orderBy(desc(sessions.startedAt), desc(sessions.id))
    .limit(limit)
    .all() as Session[];
}

const EXPORT_PAGE_SIZE = 200;

/** Every session, oldest first, for export. Paging bounds the size of each native result. */
export function readAllSessions(database: AppDatabase): Session[] {
  const newestFirst: Session[] = [];
  let page: Session[];
  do {
    page = readSessionPage(database, newestFirst.at(-1) ?? null, EXPORT_PAGE_SIZE);
    newestFirst.push(...page);
  } while (page.length === EXPORT_PAGE_SIZE);
  return newestFirst.reverse();
}

export function readSessionIds(database: AppDatabase): string[] {
  return database
    .select({ id: sessions.id })
    .from(sessions)
    .all()
    .map(({ id }) => id);
}

export function updateSessionReview(
  database: AppDatabase,
  { id, ...review }: SessionReview & { id: string },
): void {
  database.update(sessions).set(sessionReviewSchema.parse(review)).where(eq(sessions.id, id)).run();
}

export function deleteSession(database: AppDatabase, sessionId: string): void {
  database.delete(sessions).where(eq(sessions.id, sessionId)).run();
}
