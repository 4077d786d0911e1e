export {
  MAX_RATE_OFFSET,
  preferencesSchema,
  READY_DURATIONS_SEC,
  SIDE_TERMINOLOGIES,
  SIDE_TERMINOLOGY_LABELS,
  type Preferences,
  type SideTerminology,
} from './domain/preferences';
export { useVoicePreview, VOICE_MISSING_MESSAGE } from './hooks/useVoicePreview';
export { usePreferences, useUpdatePreferences } from './queries/preferencesQueries';
export { readPreferences, updatePreferences } from './repositories/preferencesRepository';
