import { buildPhrase } from '@/shared/utils/phrase';
import { estimateSpeechDurationMs } from '@/shared/utils/speechDuration';

import { selectCallout, selectFollowUp } from './selectCallout';
import { getRound, type Cue, type SessionState, type Utterance } from './sessionState';
import { MAX_FOLLOW_UP_LATENESS_MS } from './sessionTiming';

export function canFinishBeforeBell(state: SessionState, text: string, startMs: number): boolean {
  return startMs + estimateSpeechDurationMs(text, state.rateOffset) <= state.phaseEndMs;
}

function startUtterance(
  state: SessionState,
  kind: Utterance['kind'],
  text: string,
  startMs: number,
  cues: Cue[],
): SessionState {
  const id = state.utteranceCount;
  const estimatedDurationMs = estimateSpeechDurationMs(text, state.rateOffset);
  cues.push({ type: 'speak', utteranceId: id, text });
  return {
    ...state,
    utterance: { id, kind, startMs, estimatedDurationMs, outcome: null },
    utteranceCount: id + 1,
  };
}

/** Where several announcements are due, only the latest is spoken. */
function startAnnouncement(state: SessionState, elapsedMs: number, cues: Cue[]): SessionState {
  const announcement = state.announcements.findLast(({ dueMs }) => dueMs <= elapsedMs);
  if (!announcement) return state;
  return {
    ...startUtterance(state, 'announcement', announcement.text, elapsedMs, cues),
    announcements: state.announcements.filter(({ dueMs }) => dueMs > elapsedMs),
    spokenLines: [announcement.text],
  };
}

function startFollowUp(
  state: SessionState,
  followUpName: string,
  elapsedMs: number,
  cues: Cue[],
): SessionState {
  if (elapsedMs < state.followUpDueMs) return state;
  const isStale = elapsedMs - state.followUpDueMs > MAX_FOLLOW_UP_LATENESS_MS;
  if (isStale || !canFinishBeforeBell(state, followUpName, elapsedMs)) {
    return { ...state, pendingFollowUpName: null };
  }
  return {
    ...startUtterance(state, 'followUp', followUpName, elapsedMs, cues),
    pendingFollowUpName: null,
    followUpName,
  };
}

function startCallout(
  state: SessionState,
  elapsedMs: number,
  random: () => number,
  cues: Cue[],
): SessionState {
  const callout = state.nextCallout;
  if (!callout || elapsedMs < state.calloutDueMs) return state;
  const phrase = buildPhrase(callout.stepNames);
  if (!canFinishBeforeBell(state, phrase, elapsedMs)) return state;

  const round = getRound(state.plan, state.roundIndex);
  const estimatedDurationMs = estimateSpeechDurationMs(phrase, state.rateOffset);
  const silenceMs = round.gapMs + estimatedDurationMs;
  return {
    ...startUtterance(state, 'callout', phrase, elapsedMs, cues),
    previousCallout: callout,
    pendingFollowUpName: selectFollowUp(callout, random),
    nextCallout: selectCallout(round, callout.sequenceKey, random),
    // Both values are estimates until the utterance ends.
    silenceMs,
    calloutDueMs: elapsedMs + estimatedDurationMs + silenceMs,
    calloutCount: state.calloutCount + 1,
    spokenLines: callout.stepNames,
    followUpName: null,
  };
}

/** Starts at most one phrase, and appends its cue to `cues`. */
export function startDueUtterance(
  state: SessionState,
  elapsedMs: number,
  random: () => number,
  cues: Cue[],
): SessionState {
  if (state.utterance) return state;
  if (state.announcements.length > 0) return startAnnouncement(state, elapsedMs, cues);
  if (state.pendingFollowUpName !== null) {
    return startFollowUp(state, state.pendingFollowUpName, elapsedMs, cues);
  }
  return startCallout(state, elapsedMs, random, cues);
}
