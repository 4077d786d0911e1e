import type { PlannedCallout, PlannedRound, SessionPlan } from '@/features/session-setup';
import type { SoundName } from '@/infrastructure/audio/audioService';
import type { UtteranceOutcome } from '@/infrastructure/speech/speechService';

import type { Phase } from './sessionSnapshot';

export type Cue =
  | { type: 'playSound'; sound: SoundName }
  | { type: 'speak'; utteranceId: number; text: string }
  | { type: 'stopSpeech' };

export type Utterance = {
  id: number;
  kind: 'callout' | 'followUp' | 'announcement';
  startMs: number;
  estimatedDurationMs: number;
  /** Null until the speech engine reports the end. */
  outcome: UtteranceOutcome | null;
};

type ScheduledSound = { dueMs: number; sound: SoundName };

export type ScheduledAnnouncement = { dueMs: number; text: string };

/** Every time in it counts from the start of `ready` and excludes pauses, like `elapsedMs`. */
export type SessionState = {
  plan: SessionPlan;
  rateOffset: number;

  phase: Phase;
  roundIndex: number;
  phaseStartMs: number;
  phaseEndMs: number;
  /** The time of the final bell. Null until it has rung. */
  completedAtMs: number | null;

  /** What is left of this phase's sounds, in order of `dueMs`. */
  sounds: readonly ScheduledSound[];
  /** What is left of this phase's announcements, in order of `dueMs`. */
  announcements: readonly ScheduledAnnouncement[];

  /** The one utterance in flight. */
  utterance: Utterance | null;
  utteranceCount: number;

  previousCallout: PlannedCallout | null;
  /** The silence that `previousCallout` requires: the round's gap plus its phrase's duration. */
  silenceMs: number;
  /** Null outside a round and in a timer-only round. */
  nextCallout: PlannedCallout | null;
  calloutDueMs: number;
  pendingFollowUpName: string | null;
  followUpDueMs: number;
  calloutCount: number;

  spokenLines: readonly string[];
  followUpName: string | null;
};

export type SessionUpdate = { state: SessionState; cues: readonly Cue[] };

export function getRound(plan: SessionPlan, roundIndex: number): PlannedRound {
  const round = plan.rounds[roundIndex];
  if (!round) {
    throw new RangeError(
      `roundIndex must be in [0, ${plan.rounds.length}), received ${roundIndex}`,
    );
  }
  return round;
}
