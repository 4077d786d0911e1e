import { z } from 'zod';

import { BEGINNER_STYLE_ID, entryRefSchema, LEVELS } from '@/features/catalog';
import { idSchema } from '@/shared/utils/recordSchemas';

export const TRAINING_MODES = ['shadow', 'bag', 'pads'] as const;
export const CALLOUT_SPEEDS = ['novice', 'amateur', 'pro'] as const;
export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;
export const CALISTHENICS_SETS = ['pushups', 'squats', 'burpees', 'mixed'] as const;
export const DIFFICULTY_CURVES = ['steady', 'building', 'pyramid'] as const;

export const ROUND_COUNT_RANGE = { min: 1, max: 20, step: 1 };
export const ROUND_SEC_RANGE = { min: 30, max: 600, step: 15 };
export const REST_SEC_RANGE = { min: 0, max: 300, step: 15 };

function createRangeSchema({ min, max, step }: typeof ROUND_COUNT_RANGE): z.ZodInt {
  return z.int().min(min).max(max).multipleOf(step);
}

const roundScheduleSchema = z.object({
  /** False blends the selected styles in every round. */
  stylePerRound: z.boolean(),
  /** By round index. A round without a selected style here takes the selected styles in turn. */
  roundStyleIds: z.array(idSchema).max(ROUND_COUNT_RANGE.max),
  /** Round 1 calls single techniques only. */
  warmUp: z.boolean(),
  difficultyCurve: z.enum(DIFFICULTY_CURVES),
});
export type RoundSchedule = z.infer<typeof roundScheduleSchema>;

export const sessionConfigSchema = z.object({
  mode: z.enum(TRAINING_MODES),
  styleIds: z.array(idSchema),
  freestyle: z.boolean(),
  rounds: createRangeSchema(ROUND_COUNT_RANGE),
  roundSec: createRangeSchema(ROUND_SEC_RANGE),
  restSec: createRangeSchema(REST_SEC_RANGE),
  difficulty: z.int().min(1).max(DIFFICULTIES.length),
  speed: z.enum(CALLOUT_SPEEDS),
  southpaw: z.boolean(),
  betweenCallouts: z.boolean(),
  calisthenics: z.boolean(),
  calisthenicsSet: z.enum(CALISTHENICS_SETS),
  levelId: z.int().min(1).max(LEVELS.length).nullable(),
  drillEntry: entryRefSchema.nullable(),
  excludedTechniqueIds: z.array(idSchema),
  roundSchedule: roundScheduleSchema,
});
export type SessionConfig = z.infer<typeof sessionConfigSchema>;

export const DEFAULT_SESSION_CONFIG: SessionConfig = {
  mode: 'shadow',
  styleIds: [BEGINNER_STYLE_ID],
  freestyle: false,
  rounds: 3,
  roundSec: 120,
  restSec: 60,
  difficulty: 2,
  speed: 'novice',
  southpaw: false,
  betweenCallouts: false,
  calisthenics: false,
  calisthenicsSet: 'mixed',
  levelId: null,
  drillEntry: null,
  excludedTechniqueIds: [],
  roundSchedule: {
    stylePerRound: false,
    roundStyleIds: [],
    warmUp: false,
    difficultyCurve: 'steady',
  },
};

export function computeTotalSec({ rounds, roundSec, restSec }: SessionConfig): number {
  return rounds * roundSec + (rounds - 1) * restSec;
}
