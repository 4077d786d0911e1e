export type { PlannedCallout, PlannedRound, SessionPlan } from './domain/sessionPlan';
