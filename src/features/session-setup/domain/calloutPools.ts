import {
  getStepName,
  resolveCalloutGroup,
  type Catalog,
  type SideOptions,
  type Step,
} from '@/features/catalog';

import { memoize } from './memoize';
import { isCombination, type PoolEntry } from './poolEntries';
import type { PlannedCallout, PlannedRound } from './sessionPlan';

type NamingOptions = SideOptions & {
  catalog: Catalog;
  hasPro: boolean;
  /** The group for entries that have none. */
  calloutGroupId: string | null;
  followUpIds: readonly string[];
};

type CalloutNames = Omit<PlannedCallout, 'weight'>;
type CalloutPools = Pick<PlannedRound, 'techniquePool' | 'combinationPool'>;

/** Returns a function that resolves the spoken names of a round's entries. */
export function createPoolResolver(
  options: NamingOptions,
): (entries: readonly PoolEntry[]) => CalloutPools {
  const { catalog, hasPro, calloutGroupId, followUpIds } = options;

  function createNameResolver(groupId: string | null): (steps: readonly Step[]) => CalloutNames {
    const group = resolveCalloutGroup(catalog, groupId, hasPro);
    const getName = (step: Step): string => getStepName(catalog, step, group, options);
    const followUpNames = followUpIds.map((techniqueId) => getName({ techniqueId }));
    // The rounds of a session share their `steps` arrays.
    return memoize((steps) => ({
      sequenceKey: steps.map(({ techniqueId }) => techniqueId).join(' '),
      stepNames: steps.map(getName),
      followUpNames: steps.length > 1 ? followUpNames : [],
    }));
  }
  const getNameResolver = memoize(createNameResolver);

  function resolveCallout({ steps, weight, groupId }: PoolEntry): PlannedCallout {
    return { ...getNameResolver(groupId ?? calloutGroupId)(steps), weight };
  }

  return memoize((entries) => ({
    techniquePool: entries.filter((entry) => !isCombination(entry)).map(resolveCallout),
    combinationPool: entries.filter(isCombination).map(resolveCallout),
  }));
}
