import { LEVELS, readCatalog, type Catalog } from '@/features/catalog';
import { preferencesSchema, type Preferences } from '@/features/preferences';
import {
  buildSessionPlan,
  DEFAULT_SESSION_CONFIG,
  type PlannedCallout,
  type PlannedSession,
  type PlanResult,
  type SessionConfig,
} from '@/features/session-setup';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';

import { createTestDatabase } from './testDatabase';

type PlanContextOptions = {
  hasPro?: boolean;
  preferences?: Partial<Preferences>;
  reachedLevels?: number[];
};

/** Each config is `DEFAULT_SESSION_CONFIG` with `changes`. By default nothing is locked. */
export type PlanBuilder = {
  catalog: Catalog;
  buildResult(changes: Partial<SessionConfig>, options?: PlanContextOptions): PlanResult;
  /** Throws when the config is refused. */
  buildSession(changes: Partial<SessionConfig>, options?: PlanContextOptions): PlannedSession;
};

/** Builds plans from the built-in content and the records that `saveCustomRecords` adds. */
export async function createPlanBuilder(
  saveCustomRecords?: (database: AppDatabase) => void,
): Promise<PlanBuilder> {
  const database = await createTestDatabase();
  saveCustomRecords?.(database);
  const catalog = readCatalog(database);

  const buildResult: PlanBuilder['buildResult'] = (changes, options = {}) =>
    buildSessionPlan(
      { ...DEFAULT_SESSION_CONFIG, ...changes },
      {
        catalog,
        hasPro: options.hasPro ?? true,
        preferences: preferencesSchema.parse(options.preferences ?? {}),
        reachedLevels: options.reachedLevels ?? LEVELS.map(({ level }) => level),
      },
    );

  return {
    catalog,
    buildResult,
    buildSession(changes, options) {
      const result = buildResult(changes, options);
      if ('refusal' in result) throw new Error(`buildSessionPlan refused: ${result.refusal}`);
      return result;
    },
  };
}

/** Both pools of the round at `roundIndex`. */
export function listCallouts({ plan }: PlannedSession, roundIndex = 0): PlannedCallout[] {
  const { techniquePool, combinationPool } = plan.rounds[roundIndex];
  return [...techniquePool, ...combinationPool];
}

export function listPoolPhrases(planned: PlannedSession, roundIndex = 0): string[] {
  return listCallouts(planned, roundIndex).map(({ stepNames }) => stepNames.join(', '));
}

export function createRoundSchedule(
  changes: Partial<SessionConfig['roundSchedule']>,
): SessionConfig['roundSchedule'] {
  return { ...DEFAULT_SESSION_CONFIG.roundSchedule, ...changes };
}
