import { z } from 'zod';

import { sessionConfigSchema } from '@/features/session-setup';
import { countCharacters } from '@/shared/utils/names';
import { idSchema, instantSchema } from '@/shared/utils/recordSchemas';

export const MAX_NOTE_LENGTH = 500;
export const EFFORTS = [1, 2, 3, 4, 5] as const;

/** What the user adds to a session after it has been stored. */
export const sessionReviewSchema = z.object({
  effort: z.int().min(1).max(EFFORTS.length).nullable(),
  note: z
    .string()
    .refine(
      (note) => countCharacters(note) <= MAX_NOTE_LENGTH,
      `Shorten the note to ${MAX_NOTE_LENGTH} characters.`,
    ),
});
export type SessionReview = z.infer<typeof sessionReviewSchema>;

const MAX_CALLOUT_COUNT = 100_000;

export const sessionSchema = z
  .object({
    id: idSchema,
    startedAt: instantSchema,
    endedAt: instantSchema,
    /** The calendar date where the session started. It does not follow later time zone changes. */
    localDate: z.iso.date(),
    status: z.enum(['completed', 'stopped']),
    roundsCompleted: z.int().min(0),
    workSec: z.int().min(0),
    calloutCount: z.int().min(0).max(MAX_CALLOUT_COUNT),
    ...sessionReviewSchema.shape,
    /** The names at the time of the session. They do not follow later edits. */
    styleNames: z.array(z.string().max(120)),
    config: sessionConfigSchema,
  })
  .refine(({ roundsCompleted, config }) => roundsCompleted <= config.rounds, {
    path: ['roundsCompleted'],
    message: 'More rounds than the session had.',
  })
  .refine(({ workSec, config }) => workSec <= config.rounds * config.roundSec, {
    path: ['workSec'],
    message: 'More work time than the session had.',
  });
export type Session = z.infer<typeof sessionSchema>;

export type HistoryTotals = {
  sessionCount: number;
  roundCount: number;
  workSec: number;
  calloutCount: number;
};
