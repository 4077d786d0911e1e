import { getRound, type Cue, type SessionState, type Utterance } from './sessionState';
import { ANNOUNCEMENT_GAP_MS, computeSpeechTimeoutMs, FOLLOW_UP_DELAY_MS } from './sessionTiming';

function endUtterance(
  state: SessionState,
  utterance: Utterance,
  endMs: number,
  elapsedMs: number,
): SessionState {
  const silentState = { ...state, utterance: null };
  switch (utterance.kind) {
    case 'announcement':
      return { ...silentState, calloutDueMs: endMs + ANNOUNCEMENT_GAP_MS };
    case 'followUp':
      return { ...silentState, calloutDueMs: endMs + state.silenceMs };
    case 'callout': {
      const silenceMs = getRound(state.plan, state.roundIndex).gapMs + (endMs - utterance.startMs);
      return {
        ...silentState,
        silenceMs,
        calloutDueMs: endMs + silenceMs,
        // After a timeout `endMs` is in the past, which does not make the follow-up stale.
        followUpDueMs: Math.max(endMs + FOLLOW_UP_DELAY_MS, elapsedMs),
      };
    }
  }
}

/**
 * Ends the utterance in flight if it is over, and times the next phrase from its end.
 * One that failed or timed out counts as having taken its estimate, so the pace is kept.
 */
export function endFinishedUtterance(
  state: SessionState,
  elapsedMs: number,
  cues: Cue[],
): SessionState {
  const { utterance } = state;
  if (!utterance) return state;
  if (utterance.outcome === 'spoken') return endUtterance(state, utterance, elapsedMs, elapsedMs);

  const { startMs, estimatedDurationMs } = utterance;
  const hasFailed = utterance.outcome === 'failed';
  const waitMs = hasFailed ? estimatedDurationMs : computeSpeechTimeoutMs(estimatedDurationMs);
  if (elapsedMs < startMs + waitMs) return state;

  if (!hasFailed) cues.push({ type: 'stopSpeech' });
  return endUtterance(state, utterance, startMs + estimatedDurationMs, elapsedMs);
}
