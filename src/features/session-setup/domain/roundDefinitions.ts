import {
  getEntrySteps,
  getLearnedTechniqueIds,
  getStepName,
  type Catalog,
  type EntryRef,
  type LevelDefinition,
  type SideOptions,
} from '@/features/catalog';

import { formatStyleNames, listStyleNames } from './configText';
import { memoize } from './memoize';
import { computeCombinationShare } from './pace';
import {
  blendGeneratedEntries,
  collectStyleEntries,
  createPoolEntry,
  generateEntries,
  generateFreestyleEntries,
  reduceToSingles,
  type PoolEntry,
} from './poolEntries';
import { scheduleRounds } from './roundSchedule';
import type { SessionConfig } from './sessionConfig';

/** A round before its names are resolved. Rounds with the same pool share one `entries` array. */
export type RoundDefinition = {
  title: string;
  difficulty: number;
  combinationShare: number;
  entries: readonly PoolEntry[];
};

const LEVEL_COMBINATION_SHARE = 0.4;
const THREE_STEP_MIN_DIFFICULTY = 3;

export function defineStyleRounds(config: SessionConfig, catalog: Catalog): RoundDefinition[] {
  const getGeneratedEntries = memoize((maxStepCount: number) =>
    config.freestyle ? generateFreestyleEntries(catalog, config, maxStepCount) : [],
  );
  const getRoundEntries = memoize(
    ({ styleIds, maxStepCount }: { styleIds: string[]; maxStepCount: number }) =>
      blendGeneratedEntries(
        collectStyleEntries(catalog, config, styleIds),
        getGeneratedEntries(maxStepCount),
      ),
    JSON.stringify,
  );

  return scheduleRounds(config).map(({ styleIds, difficulty, isWarmUp }) => {
    const maxStepCount = difficulty >= THREE_STEP_MIN_DIFFICULTY ? 3 : 2;
    const entries = getRoundEntries({ styleIds, maxStepCount });
    const styleNames = formatStyleNames(listStyleNames({ ...config, styleIds }, catalog));
    const curveText =
      config.roundSchedule.difficultyCurve === 'steady' ? '' : `, difficulty ${difficulty}`;
    return {
      title: isWarmUp ? 'Warm-up' : styleNames + curveText,
      difficulty,
      combinationShare: computeCombinationShare(difficulty),
      entries: isWarmUp ? reduceToSingles(entries) : entries,
    };
  });
}

export function defineLevelRounds(
  config: SessionConfig,
  catalog: Catalog,
  { level, techniqueId }: LevelDefinition,
  sideOptions: SideOptions,
): RoundDefinition[] {
  const learnedIds = getLearnedTechniqueIds(level).filter(
    (id) => !config.excludedTechniqueIds.includes(id),
  );
  const hasNewTechnique = (entry: PoolEntry): boolean =>
    entry.steps.some((step) => step.techniqueId === techniqueId);

  const singleEntries = [createPoolEntry([techniqueId])];
  const pairs = generateEntries(catalog, learnedIds, 2).filter(hasNewTechnique);
  const mixed = [
    ...learnedIds.map((id) => createPoolEntry([id])),
    ...generateEntries(catalog, learnedIds, 3),
  ].map((entry) => (hasNewTechnique(entry) ? { ...entry, weight: entry.weight * 2 } : entry));

  const techniqueName = getStepName(catalog, { techniqueId }, undefined, sideOptions);
  const pace = { difficulty: config.difficulty, combinationShare: LEVEL_COMBINATION_SHARE };
  return [
    { ...pace, title: `${techniqueName} alone`, entries: singleEntries },
    // Exclusions can remove every pair.
    { ...pace, title: 'In pairs', entries: pairs.length > 0 ? pairs : singleEntries },
    { ...pace, title: 'Everything so far', entries: mixed },
  ];
}

export function defineDrillRounds(
  config: SessionConfig,
  catalog: Catalog,
  drillEntry: EntryRef,
): RoundDefinition[] {
  const round = {
    title: formatStyleNames(listStyleNames(config, catalog)),
    difficulty: config.difficulty,
    combinationShare: computeCombinationShare(config.difficulty),
    entries: [{ steps: getEntrySteps(catalog, drillEntry), weight: 1, groupId: null }],
  };
  return Array.from({ length: config.rounds }, () => round);
}
