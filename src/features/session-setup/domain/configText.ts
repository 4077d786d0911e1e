import { findEntry, findLevel, formatLevelName, type Catalog } from '@/features/catalog';
import { formatClock } from '@/shared/utils/format';

import type { RoundSchedule, SessionConfig } from './sessionConfig';

export const MODE_LABELS: Record<SessionConfig['mode'], string> = {
  shadow: 'Shadow',
  bag: 'Heavy bag',
  pads: 'Pads',
};

export const SPEED_LABELS: Record<SessionConfig['speed'], string> = {
  novice: 'Novice',
  amateur: 'Amateur',
  pro: 'Pro',
};

export const CALISTHENICS_LABELS: Record<SessionConfig['calisthenicsSet'], string> = {
  pushups: 'Push-ups',
  squats: 'Squats',
  burpees: 'Burpees',
  mixed: 'Mixed',
};

export const CURVE_LABELS: Record<RoundSchedule['difficultyCurve'], string> = {
  steady: 'Steady',
  building: 'Building',
  pyramid: 'Pyramid',
};

export function formatRounds({
  rounds,
  roundSec,
}: Pick<SessionConfig, 'rounds' | 'roundSec'>): string {
  return `${rounds} × ${formatClock(roundSec)}`;
}

export function formatRest(restSec: number): string {
  return restSec === 0 ? 'no rest' : `${formatClock(restSec)} rest`;
}

/** The names that a session stores. A level or a drill has one; a timer-only session has none. */
export function listStyleNames(config: SessionConfig, catalog: Catalog): string[] {
  const level = config.levelId === null ? undefined : findLevel(config.levelId);
  if (level) return [formatLevelName(catalog, level)];

  const drilledEntry = config.drillEntry && findEntry(catalog, config.drillEntry);
  if (drilledEntry) return [`Drill · ${drilledEntry.name}`];

  const styleNames = config.styleIds.flatMap((styleId) => catalog.styles.get(styleId)?.name ?? []);
  return config.freestyle ? [...styleNames, 'Freestyle'] : styleNames;
}

export function formatStyleNames(styleNames: readonly string[]): string {
  if (styleNames.length === 0) return 'Timer only';
  if (styleNames.length <= 2) return styleNames.join(' + ');
  return `${styleNames[0]} + ${styleNames.length - 1} more`;
}

export function listScheduleFeatures({
  stylePerRound,
  warmUp,
  difficultyCurve,
}: RoundSchedule): string[] {
  return [
    stylePerRound && 'A style per round',
    warmUp && 'Warm-up round',
    difficultyCurve !== 'steady' && `${CURVE_LABELS[difficultyCurve]} difficulty`,
  ].filter((feature) => feature !== false);
}

export function listTechniqueNames(techniqueIds: readonly string[], catalog: Catalog): string[] {
  return techniqueIds.flatMap((techniqueId) => catalog.techniques.get(techniqueId)?.name ?? []);
}
