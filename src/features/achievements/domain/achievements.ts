import { z } from 'zod';

import { instantSchema } from '@/shared/utils/recordSchemas';

type AchievementMetrics = {
  sessionCount: number;
  roundCount: number;
  calloutCount: number;
  workMinutes: number;
  bestStreakLength: number;
  completedLevelCount: number;
};

type AchievementDefinition = {
  title: string;
  rule: string;
  metric: keyof AchievementMetrics;
  target: number;
};

const DEFINITIONS = {
  first_session: {
    title: 'First bell',
    rule: 'Train your first session',
    metric: 'sessionCount',
    target: 1,
  },
  first_level: {
    title: 'On the path',
    rule: 'Complete level 1',
    metric: 'completedLevelCount',
    target: 1,
  },
  streak_3: {
    title: '3-day streak',
    rule: 'Train 3 days in a row',
    metric: 'bestStreakLength',
    target: 3,
  },
  hours_1: {
    title: 'First hour',
    rule: 'Work for 1 hour in total',
    metric: 'workMinutes',
    target: 60,
  },
  streak_7: {
    title: '7-day streak',
    rule: 'Train 7 days in a row',
    metric: 'bestStreakLength',
    target: 7,
  },
  rounds_100: {
    title: '100 rounds',
    rule: 'Complete 100 rounds',
    metric: 'roundCount',
    target: 100,
  },
  sessions_25: { title: 'Regular', rule: 'Train 25 sessions', metric: 'sessionCount', target: 25 },
  all_levels: {
    title: 'Path complete',
    rule: 'Complete all ten levels',
    metric: 'completedLevelCount',
    target: 10,
  },
  callouts_5000: {
    title: 'Sharp ears',
    rule: 'Answer 5,000 callouts',
    metric: 'calloutCount',
    target: 5000,
  },
  hours_10: {
    title: '10 hours',
    rule: 'Work for 10 hours in total',
    metric: 'workMinutes',
    target: 600,
  },
  streak_30: {
    title: 'Fight camp',
    rule: 'Train 30 days in a row',
    metric: 'bestStreakLength',
    target: 30,
  },
  rounds_500: { title: 'Nak muay', rule: 'Complete 500 rounds', metric: 'roundCount', target: 500 },
} satisfies Record<string, AchievementDefinition>;

export type AchievementId = keyof typeof DEFINITIONS;

const ACHIEVEMENT_IDS = Object.keys(DEFINITIONS) as AchievementId[];

export const achievementUnlockSchema = z.object({
  id: z.enum(ACHIEVEMENT_IDS),
  unlockedAt: instantSchema,
});
export type AchievementUnlock = z.infer<typeof achievementUnlockSchema>;

export type Achievement = AchievementDefinition & {
  id: AchievementId;
  /** The metric's value, up to `target`. */
  progress: number;
  unlockedAt: string | null;
};

export function evaluateAchievements(
  metrics: AchievementMetrics,
  unlocks: readonly AchievementUnlock[],
): Achievement[] {
  return ACHIEVEMENT_IDS.map((id) => ({
    ...DEFINITIONS[id],
    id,
    progress: Math.min(metrics[DEFINITIONS[id].metric], DEFINITIONS[id].target),
    unlockedAt: unlocks.find((unlock) => unlock.id === id)?.unlockedAt ?? null,
  }));
}
