import levelsJson from '../content/levels.json';
import type { Catalog } from './catalog';
import { getTechnique } from './catalogLookup';

export type LevelDefinition = { level: number; techniqueId: string; introduction: string };

export const LEVELS: readonly LevelDefinition[] = levelsJson;

export function findLevel(level: number): LevelDefinition | undefined {
  return LEVELS.find((definition) => definition.level === level);
}

/** The techniques of levels 1 to `level`. */
export function getLearnedTechniqueIds(level: number): string[] {
  return LEVELS.slice(0, level).map(({ techniqueId }) => techniqueId);
}

export function isProLevel(level: number): boolean {
  return level > 1;
}

export function formatLevelName(catalog: Catalog, { level, techniqueId }: LevelDefinition): string {
  return `Level ${level} · ${getTechnique(catalog, techniqueId).name}`;
}
