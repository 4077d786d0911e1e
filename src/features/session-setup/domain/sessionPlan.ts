/** One weighted entry of a callout pool, with its names resolved. */
export type PlannedCallout = {
  /** The technique ids, joined. Equal keys are the same callout for the no-repeat rule. */
  sequenceKey: string;
  /** The name of each step, as it is spoken and shown. */
  stepNames: readonly string[];
  /** Positive, and not always an integer. */
  weight: number;
  /** The follow-ups to select from after this callout. Empty when it has none. */
  followUpNames: readonly string[];
};

export type PlannedRound = {
  /** What the round trains, such as "Muay Khao". */
  title: string;
  /** Spoken before the round's bell, such as "Round 3" or "Last round". */
  announcement: string;
  durationSec: number;
  /** The reduced gap. The engine adds the duration of the previous phrase. */
  gapMs: number;
  /** The probability, in [0, 1], that a callout comes from `combinationPool`. */
  combinationShare: number;
  techniquePool: readonly PlannedCallout[];
  combinationPool: readonly PlannedCallout[];
};

/** A `SessionConfig` resolved into everything that the engine needs. */
export type SessionPlan = {
  readySec: number;
  restSec: number;
  /** Spoken during the `ready` phase. */
  introduction: string | null;
  /** Called in rotation during each rest. Empty when calisthenics are off. */
  restExercises: readonly string[];
  /** Has at least one round. Both pools of a timer-only round are empty. */
  rounds: readonly PlannedRound[];
};
