import { randomUUID } from 'expo-crypto';

/** The id and the creation time of a new record. Ids are random, so two phones' records can merge. */
export function createRecordIdentity(): { id: string; createdAt: string } {
  return { id: randomUUID(), createdAt: new Date().toISOString() };
}
