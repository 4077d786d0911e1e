export type Phase = 'ready' | 'round' | 'rest';

export type PauseReason = 'user' | 'interruption' | 'audioUnavailable';

/** The values that Live Session shows. */
export type SessionSnapshot = {
  phase: Phase;
  /** Zero-based. During a rest it is the round that has just ended; during `ready` it is 0. */
  roundIndex: number;
  /** Time left in the phase, rounded up. */
  remainingSec: number;
  /** The steps of the current callout, or one announcement. Empty before a phase's first phrase. */
  spokenLines: readonly string[];
  /** The follow-up spoken after the current callout. */
  followUpName: string | null;
  /** The steps of the callout that comes next in this round. Empty when there is none. */
  nextCalloutLines: readonly string[];
  /** Null while the session runs. */
  pauseReason: PauseReason | null;
};

/** The totals that a checkpoint or a finished session stores. */
export type SessionProgress = {
  roundsCompleted: number;
  /** Whole seconds spent in rounds, rounded down. */
  workSec: number;
  calloutCount: number;
};
