import type { SessionConfig } from './sessionConfig';

export type ScheduledRound = { styleIds: string[]; difficulty: number; isWarmUp: boolean };

/** The round's position on the curve: 0 is difficulty 1, and 1 is the configured difficulty. */
function computeCurveFraction(
  { rounds, roundSchedule }: SessionConfig,
  roundIndex: number,
): number {
  const lastIndex = rounds - 1;
  if (roundSchedule.difficultyCurve === 'steady' || rounds === 1) return 1;
  // A pyramid needs a third round to descend in.
  if (roundSchedule.difficultyCurve === 'building' || rounds === 2) return roundIndex / lastIndex;
  return Math.min(roundIndex, lastIndex - roundIndex) / Math.floor(lastIndex / 2);
}

function selectRoundStyleIds(
  { styleIds, roundSchedule }: SessionConfig,
  roundIndex: number,
): string[] {
  if (!roundSchedule.stylePerRound) return styleIds;
  const assignedId = styleIds.find(
    (styleId) => styleId === roundSchedule.roundStyleIds[roundIndex],
  );
  const styleId = assignedId ?? styleIds[roundIndex % styleIds.length];
  return styleId === undefined ? [] : [styleId];
}

export function scheduleRounds(config: SessionConfig): ScheduledRound[] {
  return Array.from({ length: config.rounds }, (_, roundIndex) => ({
    styleIds: selectRoundStyleIds(config, roundIndex),
    difficulty: 1 + Math.round((config.difficulty - 1) * computeCurveFraction(config, roundIndex)),
    isWarmUp: config.roundSchedule.warmUp && roundIndex === 0,
  }));
}
