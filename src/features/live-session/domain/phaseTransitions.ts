import { buildRestSchedule } from './restSchedule';
import { selectCallout } from './selectCallout';
import { getRound, type SessionState } from './sessionState';
import { CLAP_OFFSET_MS, FIRST_PHRASE_DELAY_MS } from './sessionTiming';

/** Nothing that was scheduled, spoken or shown in one phase continues in the next. */
export const EMPTY_PHASE = {
  sounds: [],
  announcements: [],
  utterance: null,
  nextCallout: null,
  pendingFollowUpName: null,
  spokenLines: [],
  followUpName: null,
} satisfies Partial<SessionState>;

function startRound(
  state: SessionState,
  roundIndex: number,
  bellMs: number,
  random: () => number,
): SessionState {
  const round = getRound(state.plan, roundIndex);
  const phaseEndMs = state.phaseEndMs + round.durationSec * 1000;
  const firstPhraseMs = bellMs + FIRST_PHRASE_DELAY_MS;
  const followsRoundDirectly = state.phase === 'round';
  return {
    ...state,
    ...EMPTY_PHASE,
    phase: 'round',
    roundIndex,
    phaseStartMs: state.phaseEndMs,
    phaseEndMs,
    sounds: [{ dueMs: phaseEndMs - CLAP_OFFSET_MS, sound: 'clap' }],
    announcements: followsRoundDirectly ? [{ dueMs: firstPhraseMs, text: round.announcement }] : [],
    nextCallout: selectCallout(round, state.previousCallout?.sequenceKey ?? null, random),
    calloutDueMs: firstPhraseMs,
  };
}

function startRest(state: SessionState, bellMs: number): SessionState {
  const startMs = state.phaseEndMs;
  const firstPhraseMs = bellMs + FIRST_PHRASE_DELAY_MS;
  return {
    ...state,
    ...EMPTY_PHASE,
    ...buildRestSchedule(state.plan, state.roundIndex, { startMs, firstPhraseMs }),
    phase: 'rest',
    phaseStartMs: startMs,
    phaseEndMs: startMs + state.plan.restSec * 1000,
  };
}

function completeSession(state: SessionState, bellMs: number): SessionState {
  return {
    ...state,
    ...EMPTY_PHASE,
    completedAtMs: bellMs,
    announcements: [{ dueMs: bellMs + FIRST_PHRASE_DELAY_MS, text: 'Session complete' }],
  };
}

/**
 * The next phase starts at `state.phaseEndMs`, so late ticks cause no drift. Its first phrase is
 * timed from `bellMs`, the time at which the bell really rings.
 */
export function startNextPhase(
  state: SessionState,
  bellMs: number,
  random: () => number,
): SessionState {
  const { phase, plan, roundIndex } = state;
  if (phase === 'ready') return startRound(state, 0, bellMs, random);
  if (roundIndex === plan.rounds.length - 1) return completeSession(state, bellMs);
  if (phase === 'round' && plan.restSec > 0) return startRest(state, bellMs);
  return startRound(state, roundIndex + 1, bellMs, random);
}
