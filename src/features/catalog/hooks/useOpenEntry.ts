import { router } from 'expo-router';

import { useRequireProAccess } from '@/features/billing';

import type { EntryRef } from '../domain/catalog';
import { findEntry } from '../domain/catalogLookup';
import { useCatalog } from '../queries/catalogQueries';

/** Returns a function that opens an entry's Library screen, or the Paywall when it is locked. */
export function useOpenEntry(): (entryRef: EntryRef) => void {
  const catalog = useCatalog();
  const requireProAccess = useRequireProAccess();
  return function openEntry(entryRef) {
    if (findEntry(catalog, entryRef)?.isPro && !requireProAccess('library')) return;
    const pathname = entryRef.refType === 'technique' ? '/techniques/[id]' : '/combinations/[id]';
    router.navigate({ pathname, params: { id: entryRef.refId } });
  };
}
