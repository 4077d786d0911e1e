import {
  getStepName,
  resolveCalloutGroup,
  type Catalog,
  type SideOptions,
  type Step,
} from '@/features/catalog';

import { isCombination, type PoolEntry } from './poolEntries';
import type { PlannedCallout, PlannedRound } from './sessionPlan';

export type NamingOptions = SideOptions & {
  catalog: Catalog;
  hasPro: boolean;
  /** The group for entries that have none. */
  calloutGroupId: string | null;
  followUpIds: readonly string[];
};

type CalloutPools = Pick<PlannedRound, 'techniquePool' | 'combinationPool'>;

/** Returns a function that resolves the spoken names of a round's entries. */
export function createPoolResolver(
  options: NamingOptions,
): (entries: readonly PoolEntry[]) => CalloutPools {
  const { catalog, hasPro, calloutGroupId, followUpIds } = options;
  const poolsByEntries = new Map<readonly PoolEntry[], CalloutPools>();

  function resolveCallout(entry: PoolEntry): PlannedCallout {
    const group = resolveCalloutGroup(catalog, entry.groupId ?? calloutGroupId, hasPro);
    const getName = (step: Step): string => getStepName(catalog, step, group, options);
    return {
      sequenceKey: entry.steps.map(({ techniqueId }) => techniqueId).join(' '),
      stepNames: entry.steps.map(getName),
      weight: entry.weight,
      followUpNames: isCombination(entry)
        ? followUpIds.map((techniqueId) => getName({ techniqueId }))
        : [],
    };
  }

  return function resolvePools(entries) {
    const pools = poolsByEntries.get(entries) ?? {
      techniquePool: entries.filter((entry) => !isCombination(entry)).map(resolveCallout),
      combinationPool: entries.filter(isCombination).map(resolveCallout),
    };
    poolsByEntries.set(entries, pools);
    return pools;
  };
}
