import type { SessionSnapshot } from '@/features/live-session/domain/sessionSnapshot';

import type { Fault, FaultScenario } from './faultScenario';
import type { SimulatedPhone } from './simulators/simulatedPhone';

/** A session must pause when audio has been absent for this long. */
const PAUSING_CALL_DURATION_MS = 3200;
const POLL_INTERVAL_MS = 2000;
/** Longer than any scenario's session. */
const COMPLETION_TIMEOUT_MS = 400_000;
/** Longer than the final bell, and than the timeout of the final announcement. */
const CLOSING_DURATION_MS = 6000;

/** A session that has just been started, through the runner or through a layer above it. */
export type SessionControls = {
  pause(): void;
  resume(): void;
  skipRest(): void;
  /** The latest snapshot. It is not called once `isComplete` returns true. */
  getSnapshot(): SessionSnapshot;
  isComplete(): boolean;
};

export type TimeInterval = { startMs: number; endMs: number };

export type FaultRun = {
  wasKilled: boolean;
  /** The last snapshot before a kill. Null when the session completed. */
  snapshotAtKill: SessionSnapshot | null;
  /** The times in which the session was paused, or had to be, until a resume. */
  pausedIntervals: TimeInterval[];
};

/** Applies `scenario.steps`. Unless they end in a kill, it then runs the session to its end. */
export async function runFaultScenario(
  scenario: FaultScenario,
  phone: SimulatedPhone,
  controls: SessionControls,
): Promise<FaultRun> {
  const run: FaultRun = { wasKilled: false, snapshotAtKill: null, pausedIntervals: [] };
  let openInterval: TimeInterval | null = null;
  /** The later of the call's start and the last resume. */
  let audioAbsentSinceMs = 0;

  function isPaused(): boolean {
    return !controls.isComplete() && controls.getSnapshot().pauseReason !== null;
  }

  function startPausedInterval(): void {
    if (openInterval) return;
    openInterval = { startMs: phone.getTimeMs(), endMs: Infinity };
    run.pausedIntervals.push(openInterval);
  }

  async function advanceTime(durationMs: number): Promise<void> {
    await phone.advanceTime(durationMs);
    if (isPaused()) startPausedInterval();
  }

  /** A tap needs an unlocked phone. */
  async function tapControl(name: 'pause' | 'resume' | 'skipRest'): Promise<void> {
    phone.unlock();
    await advanceTime(0);
    if (name === 'resume') {
      if (openInterval) openInterval.endMs = phone.getTimeMs();
      openInterval = null;
      audioAbsentSinceMs = phone.getTimeMs();
    }
    controls[name]();
  }

  async function applyFault(fault: Fault): Promise<void> {
    switch (fault.type) {
      case 'pause':
      case 'resume':
      case 'skipRest':
        return tapControl(fault.type);
      case 'lock':
      case 'unlock':
      case 'unplugHeadphones':
        return phone[fault.type]();
      case 'startCall':
        audioAbsentSinceMs = phone.getTimeMs();
        return phone.simulateIncomingCall(fault);
      case 'endCall':
        if (phone.getTimeMs() - audioAbsentSinceMs >= PAUSING_CALL_DURATION_MS) {
          startPausedInterval();
        }
        return phone.endCall();
      case 'stall':
        return phone.stallJavaScript(fault.durationMs);
      case 'setSpeechMode':
        return phone.setSpeechMode(fault.speechMode);
      case 'shiftWallClock':
        return phone.shiftWallClock(fault.offsetMs);
      case 'kill':
        run.wasKilled = true;
        run.snapshotAtKill = controls.isComplete() ? null : controls.getSnapshot();
        return phone.killApp();
    }
  }

  /** Taps Resume whenever the countdown has stopped, as a user would. */
  async function runUntilComplete(): Promise<void> {
    const deadlineMs = phone.getTimeMs() + COMPLETION_TIMEOUT_MS;
    while (!controls.isComplete()) {
      if (phone.getTimeMs() > deadlineMs) {
        throw new Error(`The session did not complete within ${COMPLETION_TIMEOUT_MS} ms`);
      }
      const { remainingSec } = controls.getSnapshot();
      await advanceTime(POLL_INTERVAL_MS);
      if (!controls.isComplete() && controls.getSnapshot().remainingSec === remainingSec) {
        await tapControl('resume');
      }
    }
    await advanceTime(CLOSING_DURATION_MS);
  }

  for (const { delayMs, fault } of scenario.steps) {
    await advanceTime(delayMs);
    await applyFault(fault);
    if (run.wasKilled) return run;
    await advanceTime(0);
  }
  await runUntilComplete();
  return run;
}
