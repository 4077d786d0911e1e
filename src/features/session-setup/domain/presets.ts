import { z } from 'zod';

import { nameSchema } from '@/shared/utils/names';
import { idSchema, instantSchema } from '@/shared/utils/recordSchemas';

import { keepExclusions } from './exclusions';
import { sessionConfigSchema, type SessionConfig } from './sessionConfig';

/** A user's whole setup. */
export const presetSchema = z.object({
  id: idSchema,
  name: nameSchema,
  config: sessionConfigSchema,
  createdAt: instantSchema,
});
export type Preset = z.infer<typeof presetSchema>;

type PresetTiming = Pick<SessionConfig, 'rounds' | 'roundSec' | 'restSec'>;

/** A built-in preset sets the timing and leaves the other fields alone. */
export const BUILT_IN_PRESETS: readonly { id: string; name: string; config: PresetTiming }[] = [
  { id: 'muay_thai', name: 'Muay Thai', config: { rounds: 5, roundSec: 180, restSec: 120 } },
  { id: 'amateur', name: 'Amateur', config: { rounds: 3, roundSec: 120, restSec: 60 } },
  { id: 'boxing', name: 'Boxing', config: { rounds: 12, roundSec: 180, restSec: 60 } },
  { id: 'quick', name: 'Quick', config: { rounds: 3, roundSec: 60, restSec: 30 } },
];

export function applyPreset(
  config: SessionConfig,
  presetConfig: Partial<SessionConfig>,
): SessionConfig {
  return keepExclusions({ ...config, ...presetConfig }, config);
}

export function matchesPreset(
  config: SessionConfig,
  presetConfig: Partial<SessionConfig>,
): boolean {
  return JSON.stringify(applyPreset(config, presetConfig)) === JSON.stringify(config);
}
