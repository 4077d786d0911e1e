import { findLevel, getEntrySteps, type Catalog, type EntryRef } from '@/features/catalog';

import { DEFAULT_SESSION_CONFIG, type SessionConfig } from './sessionConfig';

// A guided session is a level or a Library drill.

function createGuidedConfig({
  mode,
  southpaw,
  excludedTechniqueIds,
}: SessionConfig): SessionConfig {
  return {
    ...DEFAULT_SESSION_CONFIG,
    styleIds: [],
    roundSec: 60,
    restSec: 30,
    speed: 'novice',
    difficulty: 1,
    mode,
    southpaw,
    excludedTechniqueIds,
  };
}

export function createLevelConfig(levelId: number, lastConfig: SessionConfig): SessionConfig {
  return { ...createGuidedConfig(lastConfig), rounds: 3, levelId };
}

export function createDrillConfig(drillEntry: EntryRef, lastConfig: SessionConfig): SessionConfig {
  return { ...createGuidedConfig(lastConfig), rounds: 2, speed: lastConfig.speed, drillEntry };
}

/** The excluded techniques without which the level or the drill of `config` cannot run. */
export function findRequiredExclusions(config: SessionConfig, catalog: Catalog): string[] {
  const levelTechniqueId =
    config.levelId === null ? undefined : findLevel(config.levelId)?.techniqueId;
  const drillSteps = config.drillEntry ? getEntrySteps(catalog, config.drillEntry) : [];
  return config.excludedTechniqueIds.filter(
    (id) => id === levelTechniqueId || drillSteps.some((step) => step.techniqueId === id),
  );
}
