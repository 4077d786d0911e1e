import type { SessionPlan } from '@/features/session-setup';
import type { UtteranceOutcome } from '@/infrastructure/speech/speechService';
import { estimateSpeechDurationMs } from '@/shared/utils/speechDuration';

import { EMPTY_PHASE, startNextPhase } from './phaseTransitions';
import type { Cue, ScheduledAnnouncement, SessionState, SessionUpdate } from './sessionState';
import { FIRST_PHRASE_DELAY_MS, INTRODUCTION_MARGIN_MS } from './sessionTiming';
import { endFinishedUtterance } from './utteranceEnd';
import { startDueUtterance } from './utteranceStart';

/** Schedules the introduction as late as it fits, which gives the speech engine time to start. */
function scheduleIntroduction(plan: SessionPlan, rateOffset: number): ScheduledAnnouncement[] {
  if (plan.introduction === null) return [];
  const durationMs = estimateSpeechDurationMs(plan.introduction, rateOffset);
  const dueMs = plan.readySec * 1000 - INTRODUCTION_MARGIN_MS - durationMs;
  return [{ dueMs, text: plan.introduction }];
}

export function createSessionState(plan: SessionPlan, rateOffset: number): SessionState {
  return {
    ...EMPTY_PHASE,
    plan,
    rateOffset,
    phase: 'ready',
    roundIndex: 0,
    phaseStartMs: 0,
    phaseEndMs: plan.readySec * 1000,
    completedAtMs: null,
    announcements: scheduleIntroduction(plan, rateOffset),
    utteranceCount: 0,
    previousCallout: null,
    silenceMs: 0,
    calloutDueMs: 0,
    followUpDueMs: 0,
    calloutCount: 0,
  };
}

function isPhaseOver(state: SessionState, elapsedMs: number): boolean {
  return state.completedAtMs === null && elapsedMs >= state.phaseEndMs;
}

/** Rings one bell, however many phases have ended since the previous tick. */
function advancePhase(
  state: SessionState,
  elapsedMs: number,
  random: () => number,
  cues: Cue[],
): SessionState {
  if (!isPhaseOver(state, elapsedMs)) return state;
  cues.push({ type: 'playSound', sound: 'bell' });
  if (state.utterance) cues.push({ type: 'stopSpeech' });

  let nextState = state;
  while (isPhaseOver(nextState, elapsedMs)) {
    nextState = startNextPhase(nextState, elapsedMs, random);
  }
  return nextState;
}

/** Where several sounds are due, only one is played. */
function playDueSound(state: SessionState, elapsedMs: number, cues: Cue[]): SessionState {
  const nextSound = state.sounds[0];
  if (!nextSound || elapsedMs < nextSound.dueMs) return state;
  cues.push({ type: 'playSound', sound: nextSound.sound });
  return { ...state, sounds: state.sounds.filter(({ dueMs }) => dueMs > elapsedMs) };
}

/**
 * Runs one tick. `elapsedMs` counts from the start of `ready`, excludes pauses and never
 * decreases. When nothing is due, the result holds the same `state` object and no cues.
 */
export function advanceSession(
  state: SessionState,
  elapsedMs: number,
  random: () => number,
): SessionUpdate {
  const cues: Cue[] = [];
  let nextState = advancePhase(state, elapsedMs, random, cues);
  nextState = playDueSound(nextState, elapsedMs, cues);
  nextState = endFinishedUtterance(nextState, elapsedMs, cues);
  nextState = startDueUtterance(nextState, elapsedMs, random, cues);
  return { state: nextState, cues };
}

/** The next tick acts on `outcome`. That of an earlier utterance is ignored. */
export function recordUtteranceOutcome(
  state: SessionState,
  utteranceId: number,
  outcome: UtteranceOutcome,
): SessionState {
  if (state.utterance?.id !== utteranceId) return state;
  return { ...state, utterance: { ...state.utterance, outcome } };
}

/** Makes an introduction that is still waiting for the speech engine due on the next tick. */
export function startIntroduction(state: SessionState): SessionState {
  if (state.phase !== 'ready') return state;
  return { ...state, announcements: state.announcements.map(({ text }) => ({ dueMs: 0, text })) };
}

/** Drops the phrase in flight and its follow-up, and times the first callout after the resume. */
export function pauseSession(state: SessionState, elapsedMs: number): SessionState {
  return {
    ...state,
    utterance: null,
    pendingFollowUpName: null,
    calloutDueMs: elapsedMs + FIRST_PHRASE_DELAY_MS,
  };
}

/** Ends a rest at `elapsedMs`, so the next tick rings the bell. Has no effect in another phase. */
export function skipRest(state: SessionState, elapsedMs: number): SessionState {
  return state.phase === 'rest' ? { ...state, phaseEndMs: elapsedMs } : state;
}
