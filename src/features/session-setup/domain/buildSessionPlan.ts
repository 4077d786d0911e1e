import {
  convertSideWords,
  findEntry,
  findLevel,
  isProLevel,
  type Catalog,
} from '@/features/catalog';
import type { Preferences } from '@/features/preferences';
import { estimateSpeechDurationMs } from '@/shared/utils/speechDuration';

import { createPoolResolver } from './calloutPools';
import { CALISTHENICS_LABELS, listScheduleFeatures, listStyleNames } from './configText';
import { createDrillConfig, createLevelConfig, findRequiredExclusions } from './guidedConfigs';
import { computeCalloutGapMs } from './pace';
import { restrictConfig, type RestrictedConfig } from './restrictConfig';
import {
  defineDrillRounds,
  defineLevelRounds,
  defineStyleRounds,
  type RoundDefinition,
} from './roundDefinitions';
import type { SessionConfig } from './sessionConfig';
import type { SessionPlan } from './sessionPlan';

type PlanContext = {
  catalog: Catalog;
  preferences: Preferences;
  hasPro: boolean;
  /** The levels that are available or completed. */
  reachedLevels: readonly number[];
};

/** `config` is the one that runs, after locks have been applied. */
export type PlannedSession = RestrictedConfig & { plan: SessionPlan; styleNames: string[] };

export type PlanResult = PlannedSession | { refusal: string };

const FOLLOW_UP_IDS = ['jab', 'check'];
const INTRODUCTION_MARGIN_SEC = 2;

function findRefusal(
  config: SessionConfig,
  { catalog, hasPro, reachedLevels }: PlanContext,
): string | null {
  if (config.levelId !== null) {
    if (isProLevel(config.levelId) && !hasPro) return `Level ${config.levelId} is part of Pro.`;
    if (!reachedLevels.includes(config.levelId)) return `Finish level ${config.levelId - 1} first.`;
  } else if (config.drillEntry) {
    const entry = findEntry(catalog, config.drillEntry);
    if (!entry) return `That ${config.drillEntry.refType} was deleted.`;
    if (entry.isPro && !hasPro) return `“${entry.name}” is part of Pro.`;
  }
  return findRequiredExclusions(config, catalog).length > 0
    ? 'This session needs a technique that you leave out.'
    : null;
}

/** A guided session has fixed settings, and calls each technique by the name that it teaches. */
function resolveConfig(
  config: SessionConfig,
  { catalog, hasPro, preferences }: PlanContext,
): RestrictedConfig {
  const guidedBase = {
    ...config,
    southpaw: config.southpaw && preferences.sideTerminology === 'leftRight',
  };
  if (config.levelId !== null)
    return { config: createLevelConfig(config.levelId, guidedBase), notice: null };
  if (config.drillEntry)
    return { config: createDrillConfig(config.drillEntry, guidedBase), notice: null };
  return restrictConfig(config, catalog, hasPro);
}

function listRestExercises({ calisthenics, calisthenicsSet }: SessionConfig): string[] {
  if (!calisthenics) return [];
  const { mixed: _mixed, ...exercises } = CALISTHENICS_LABELS;
  return calisthenicsSet === 'mixed' ? Object.values(exercises) : [exercises[calisthenicsSet]];
}

function buildAnnouncement(
  config: SessionConfig,
  round: RoundDefinition,
  roundIndex: number,
): string {
  const roundName = roundIndex === config.rounds - 1 ? 'Last round' : `Round ${roundIndex + 1}`;
  const isScheduled = listScheduleFeatures(config.roundSchedule).length > 0;
  return isScheduled ? `${roundName}. ${round.title}` : roundName;
}

/** Resolves `requestedConfig` for the engine. Every lock is enforced here, whoever made the config. */
export function buildSessionPlan(requestedConfig: SessionConfig, context: PlanContext): PlanResult {
  const refusal = findRefusal(requestedConfig, context);
  if (refusal !== null) return { refusal };

  const { catalog, preferences, hasPro } = context;
  const { config, notice } = resolveConfig(requestedConfig, context);
  const level = config.levelId === null ? undefined : findLevel(config.levelId);
  const sideOptions = { sideTerminology: preferences.sideTerminology, southpaw: config.southpaw };
  const guidedRounds = level
    ? defineLevelRounds(config, catalog, level, sideOptions)
    : config.drillEntry && defineDrillRounds(config, catalog, config.drillEntry);

  const resolvePools = createPoolResolver({
    ...sideOptions,
    catalog,
    hasPro,
    calloutGroupId: guidedRounds ? null : preferences.calloutGroupId,
    followUpIds: config.betweenCallouts
      ? FOLLOW_UP_IDS.filter((id) => !config.excludedTechniqueIds.includes(id))
      : [],
  });

  const introduction = level ? convertSideWords(level.introduction, sideOptions) : null;
  const introductionSec =
    introduction === null
      ? 0
      : Math.ceil(estimateSpeechDurationMs(introduction, preferences.rateOffset) / 1000);

  const plan: SessionPlan = {
    readySec: Math.max(preferences.readySec, introductionSec + INTRODUCTION_MARGIN_SEC),
    restSec: config.restSec,
    introduction,
    restExercises: listRestExercises(config),
    rounds: (guidedRounds ?? defineStyleRounds(config, catalog)).map((round, roundIndex) => ({
      title: round.title,
      announcement: buildAnnouncement(config, round, roundIndex),
      durationSec: config.roundSec,
      gapMs: computeCalloutGapMs(config.speed, round.difficulty),
      combinationShare: round.combinationShare,
      ...resolvePools(round.entries),
    })),
  };
  return { config, notice, plan, styleNames: listStyleNames(config, catalog) };
}
