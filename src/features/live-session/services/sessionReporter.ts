import {
  areSnapshotsEqual,
  getProgress,
  getRemainingSec,
  getSnapshot,
} from '../domain/sessionSelectors';
import type { PauseReason, SessionProgress, SessionSnapshot } from '../domain/sessionSnapshot';
import type { SessionState } from '../domain/sessionState';

const CHECKPOINT_INTERVAL_SEC = 5;

type SessionReporter = {
  /** Calls `onSnapshot` if a shown value has changed. */
  reportSnapshot(state: SessionState, elapsedMs: number, pauseReason: PauseReason | null): void;
  /** Calls `onCheckpoint`, except during `ready`. */
  reportCheckpoint(state: SessionState, elapsedMs: number): void;
  isCheckpointDue(state: SessionState, elapsedMs: number): boolean;
};

export function createSessionReporter(
  onSnapshot: (snapshot: SessionSnapshot) => void,
  onCheckpoint: (progress: SessionProgress) => void,
): SessionReporter {
  let lastState: SessionState | null = null;
  let lastSnapshot: SessionSnapshot | null = null;
  let checkpointDueMs = 0;

  return {
    reportSnapshot(state, elapsedMs, pauseReason) {
      const isIdleTick =
        state === lastState &&
        pauseReason === lastSnapshot?.pauseReason &&
        getRemainingSec(state, elapsedMs) === lastSnapshot.remainingSec;
      if (isIdleTick) return;

      lastState = state;
      const snapshot = getSnapshot(state, elapsedMs, pauseReason);
      if (lastSnapshot && areSnapshotsEqual(snapshot, lastSnapshot)) return;
      lastSnapshot = snapshot;
      onSnapshot(snapshot);
    },

    reportCheckpoint(state, elapsedMs) {
      if (state.phase === 'ready') return;
      // `workSec` is rounded down, so the interval runs from the whole second that is stored.
      const storedPhaseSec = Math.floor((elapsedMs - state.phaseStartMs) / 1000);
      checkpointDueMs = state.phaseStartMs + (storedPhaseSec + CHECKPOINT_INTERVAL_SEC) * 1000;
      onCheckpoint(getProgress(state, elapsedMs));
    },

    isCheckpointDue: (state, elapsedMs) => state.phase === 'round' && elapsedMs >= checkpointDueMs,
  };
}
