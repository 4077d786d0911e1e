import { eq } from 'drizzle-orm';

import type { Session } from '@/features/history';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { sessionCheckpoints } from '@/infrastructure/database/schema';

/** A checkpoint is the session as it would be stored if it stopped now. */
export function saveCheckpoint(database: AppDatabase, session: Session): void {
  database
    .insert(sessionCheckpoints)
    .values({ sessionId: session.id, session })
    .onConflictDoUpdate({ target: sessionCheckpoints.sessionId, set: { session } })
    .run();
}

export function readCheckpoints(database: AppDatabase): Session[] {
  return database
    .select()
    .from(sessionCheckpoints)
    .all()
    .map(({ session }) => session as Session);
}

export function deleteCheckpoint(database: AppDatabase, sessionId: string): void {
  database.delete(sessionCheckpoints).where(eq(sessionCheckpoints.sessionId, sessionId)).run();
}
