import type { Catalog } from '@/features/catalog';
import { formatList, pluralize } from '@/shared/utils/format';

import { memoize } from './memoize';
import { collectStyleEntries } from './poolEntries';
import { scheduleRounds } from './roundSchedule';
import type { SessionConfig } from './sessionConfig';

/** The numbers, from 1, of the rounds that have nothing to call. */
export function findSilentRounds(config: SessionConfig, catalog: Catalog): number[] {
  // Blended rounds share one `styleIds` array, so their entries are collected once.
  const hasEntries = memoize(
    (styleIds: string[]) => collectStyleEntries(catalog, config, styleIds).length > 0,
  );
  return scheduleRounds(config).flatMap(({ styleIds }, roundIndex) =>
    hasEntries(styleIds) ? [] : [roundIndex + 1],
  );
}

/** Explains the rounds that exclusions have emptied. Null when there are none. */
export function describeSilentRounds(
  config: SessionConfig,
  silentRounds: readonly number[],
): string | null {
  const hasCalloutSource = config.styleIds.length > 0 || config.freestyle;
  if (!hasCalloutSource || silentRounds.length === 0) return null;
  if (silentRounds.length === config.rounds)
    return 'Nothing is left to call. Add a style or leave out fewer techniques.';
  return `Nothing is left to call in ${pluralize(silentRounds.length, 'round')} ${formatList(silentRounds.map(String))}.`;
}
