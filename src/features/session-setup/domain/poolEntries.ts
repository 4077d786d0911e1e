import {
  BEGINNER_STYLE_ID,
  generateSequences,
  getEntryKey,
  getEntrySteps,
  type Catalog,
  type Step,
  type StyleEntry,
} from '@/features/catalog';
import { sumBy } from '@/shared/utils/collections';

import type { SessionConfig } from './sessionConfig';

/** A weighted callout whose names are not resolved yet. */
export type PoolEntry = { steps: readonly Step[]; weight: number; groupId: string | null };

/** These need an opponent, so Heavy bag mode calls them half as often. */
const PARTNER_TECHNIQUE_IDS = ['parry', 'slip', 'kick_catch', 'clinch_turn'];

export function createPoolEntry(techniqueIds: readonly string[], weight = 1): PoolEntry {
  return { steps: techniqueIds.map((techniqueId) => ({ techniqueId })), weight, groupId: null };
}

export function isCombination(entry: PoolEntry): boolean {
  return entry.steps.length > 1;
}

function containsAny(entry: PoolEntry, techniqueIds: readonly string[]): boolean {
  return entry.steps.some(({ techniqueId }) => techniqueIds.includes(techniqueId));
}

/** Scales the weights of `entries` so that they sum to `totalWeight`. */
function scaleWeights(entries: readonly PoolEntry[], totalWeight: number): PoolEntry[] {
  const factor = totalWeight / sumBy(entries, ({ weight }) => weight);
  return entries.map((entry) => ({ ...entry, weight: entry.weight * factor }));
}

/** Generated combinations of 2 to `maxStepCount` steps. Each length has the same total weight. */
export function generateEntries(
  catalog: Catalog,
  techniqueIds: readonly string[],
  maxStepCount: number,
): PoolEntry[] {
  const entries: PoolEntry[] = [];
  for (let stepCount = 2; stepCount <= maxStepCount; stepCount += 1) {
    const sequences = generateSequences(catalog, techniqueIds, stepCount);
    entries.push(...sequences.map((sequence) => createPoolEntry(sequence, 1 / sequences.length)));
  }
  return entries;
}

/** An entry in several styles counts once, at its highest weight, and one with a group wins. */
function mergeStyleEntries(entries: readonly StyleEntry[]): StyleEntry[] {
  const entriesByKey = new Map<string, StyleEntry>();
  for (const entry of entries) {
    const key = getEntryKey(entry);
    const earlier = entriesByKey.get(key);
    entriesByKey.set(
      key,
      earlier
        ? {
            ...entry,
            weight: Math.max(earlier.weight, entry.weight),
            groupId: earlier.groupId ?? entry.groupId,
          }
        : entry,
    );
  }
  return [...entriesByKey.values()];
}

function listBeginnerTechniques(catalog: Catalog): StyleEntry[] {
  return (catalog.styles.get(BEGINNER_STYLE_ID)?.entries ?? []).filter(
    ({ refType }) => refType === 'technique',
  );
}

/** The entries of `styleIds` and freestyle's techniques, without those that `config` excludes. */
export function collectStyleEntries(
  catalog: Catalog,
  config: SessionConfig,
  styleIds: readonly string[],
): PoolEntry[] {
  const styleEntries = styleIds.flatMap((styleId) => catalog.styles.get(styleId)?.entries ?? []);
  return mergeStyleEntries(
    config.freestyle ? [...styleEntries, ...listBeginnerTechniques(catalog)] : styleEntries,
  )
    .map((entry) => ({
      steps: getEntrySteps(catalog, entry),
      weight: entry.weight,
      groupId: entry.groupId,
    }))
    .filter((entry) => !containsAny(entry, config.excludedTechniqueIds))
    .map((entry) =>
      config.mode === 'bag' && containsAny(entry, PARTNER_TECHNIQUE_IDS)
        ? { ...entry, weight: entry.weight / 2 }
        : entry,
    );
}

export function generateFreestyleEntries(
  catalog: Catalog,
  config: SessionConfig,
  maxStepCount: number,
): PoolEntry[] {
  const techniqueIds = listBeginnerTechniques(catalog)
    .map(({ refId }) => refId)
    .filter((techniqueId) => !config.excludedTechniqueIds.includes(techniqueId));
  return generateEntries(catalog, techniqueIds, maxStepCount);
}

/** Adds `generatedEntries` so that they take half of the combination draws. */
export function blendGeneratedEntries(
  entries: readonly PoolEntry[],
  generatedEntries: readonly PoolEntry[],
): PoolEntry[] {
  const combinationWeight = sumBy(entries.filter(isCombination), ({ weight }) => weight);
  return [...entries, ...scaleWeights(generatedEntries, combinationWeight || 1)];
}

/** The single techniques of `entries`, or the steps of its combinations when it has none. */
export function reduceToSingles(entries: readonly PoolEntry[]): PoolEntry[] {
  const singles = entries.filter((entry) => !isCombination(entry));
  if (singles.length > 0) return singles;
  const stepEntries = entries.flatMap(({ steps, groupId }) =>
    steps.map(
      ({ techniqueId }) => [techniqueId, { ...createPoolEntry([techniqueId]), groupId }] as const,
    ),
  );
  return [...new Map(stepEntries).values()];
}
