import type { SessionConfig } from './sessionConfig';

const BASE_GAP_MS: Record<SessionConfig['speed'], number> = {
  novice: 4000,
  amateur: 2500,
  pro: 1500,
};
const MIN_GAP_MS = 1000;

/** The base gap of `speed`, reduced by 5% for each difficulty step above 1. */
export function computeCalloutGapMs(speed: SessionConfig['speed'], difficulty: number): number {
  return Math.max(MIN_GAP_MS, Math.round(BASE_GAP_MS[speed] * (1 - 0.05 * (difficulty - 1))));
}

/** 10% at difficulty 1, rising by 15 points a step. */
export function computeCombinationShare(difficulty: number): number {
  return (10 + 15 * (difficulty - 1)) / 100;
}
