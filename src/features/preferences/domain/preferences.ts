import { z } from 'zod';

import { AUDIO_MIX_MODES, BELL_SOUNDS } from '@/infrastructure/audio/audioOptions';
import { idSchema } from '@/shared/utils/recordSchemas';

export const READY_DURATIONS_SEC = [5, 10, 20, 30] as const;
export const MAX_RATE_OFFSET = 0.3;

export const SIDE_TERMINOLOGIES = ['leadRear', 'leftRight'] as const;
export type SideTerminology = (typeof SIDE_TERMINOLOGIES)[number];

/** Every field has a default, so preferences stored before a field existed stay valid. */
export const preferencesSchema = z.object({
  voiceLang: z.string().min(2).max(64).default('en'),
  rateOffset: z.number().min(-MAX_RATE_OFFSET).max(MAX_RATE_OFFSET).default(0),
  volume: z.number().min(0).max(1).default(1),
  bell: z.enum(BELL_SOUNDS).default('classic'),
  sideTerminology: z.enum(SIDE_TERMINOLOGIES).default('leadRear'),
  /** Null selects the standard names. */
  calloutGroupId: idSchema.nullable().default(null),
  readySec: z.literal(READY_DURATIONS_SEC).default(10),
  audioMixMode: z.enum(AUDIO_MIX_MODES).default('mix'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const SIDE_TERMINOLOGY_LABELS: Record<SideTerminology, string> = {
  leadRear: 'Lead and rear',
  leftRight: 'Left and right',
};
