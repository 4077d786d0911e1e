import { formatList } from '@/shared/utils/format';

import type { Catalog, StyleEntry } from './catalog';
import { findStylesWithEntry } from './catalogLookup';

export type EntryMatcher = (entry: StyleEntry) => boolean;

export function matchGroupEntries(groupId: string): EntryMatcher {
  return (entry) => entry.groupId === groupId;
}

export function matchCombinationEntries(combinationId: string): EntryMatcher {
  return (entry) => entry.refType === 'combination' && entry.refId === combinationId;
}

/** Tells the user which styles lose entries, and which become empty, when matches are removed. */
export function describeStyleImpact(catalog: Catalog, isRemoved: EntryMatcher): string {
  const affectedStyles = findStylesWithEntry(catalog, isRemoved);
  if (affectedStyles.length === 0) return "None of your styles uses it. This can't be undone.";

  const quoteNames = (styles: typeof affectedStyles): string =>
    formatList(styles.map(({ name }) => `“${name}”`));
  const emptiedStyles = affectedStyles.filter((style) => style.entries.every(isRemoved));
  const removal = `It will be removed from ${quoteNames(affectedStyles)}.`;
  if (emptiedStyles.length === 0) return removal;
  return `${removal} ${quoteNames(emptiedStyles)} will be empty until you add something.`;
}
