export { ConfigDetailsCard } from './components/ConfigDetailsCard';
export { buildSessionPlan, type PlannedSession, type PlanResult } from './domain/buildSessionPlan';
export {
  formatRest,
  formatRounds,
  formatStyleNames,
  listStyleNames,
  MODE_LABELS,
} from './domain/configText';
export { describeExclusions, keepExclusions } from './domain/exclusions';
export { createDrillConfig, createLevelConfig } from './domain/guidedConfigs';
export { BUILT_IN_PRESETS, presetSchema } from './domain/presets';
export { restrictConfig } from './domain/restrictConfig';
export {
  computeTotalSec,
  DEFAULT_SESSION_CONFIG,
  sessionConfigSchema,
  type SessionConfig,
} from './domain/sessionConfig';
export type { PlannedCallout, PlannedRound, SessionPlan } from './domain/sessionPlan';
export { useStartSession } from './hooks/useStartSession';
export { useLastConfig } from './queries/setupQueries';
export { readLastConfig, saveLastConfig } from './repositories/lastConfigRepository';
export { readPresets, savePreset } from './repositories/presetRepository';
export { getPendingSessionConfig, setPendingSessionConfig } from './store/pendingSessionConfig';
