import { useDatabaseMutation, type Mutate } from '@/shared/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/shared/hooks/useDatabaseQuery';

import type { Preset } from '../domain/presets';
import { DEFAULT_SESSION_CONFIG, type SessionConfig } from '../domain/sessionConfig';
import { readLastConfig, saveLastConfig } from '../repositories/lastConfigRepository';
import { deletePreset, readPresets, savePreset } from '../repositories/presetRepository';

const LAST_CONFIG_QUERY_KEY = ['lastConfig'];
const PRESETS_QUERY_KEY = ['presets'];

/** The last used setup, or the default before there is one. */
export function useLastConfig(): SessionConfig {
  return useDatabaseQuery(LAST_CONFIG_QUERY_KEY, readLastConfig) ?? DEFAULT_SESSION_CONFIG;
}

export function useSaveLastConfig(): Mutate<SessionConfig> {
  return useDatabaseMutation(saveLastConfig, [LAST_CONFIG_QUERY_KEY]);
}

export function usePresets(): Preset[] {
  return useDatabaseQuery(PRESETS_QUERY_KEY, readPresets);
}

export function useSavePreset(): Mutate<Preset> {
  return useDatabaseMutation(savePreset, [PRESETS_QUERY_KEY]);
}

export function useDeletePreset(): Mutate<string> {
  return useDatabaseMutation(deletePreset, [PRESETS_QUERY_KEY]);
}
