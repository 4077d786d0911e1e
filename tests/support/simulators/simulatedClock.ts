type SimulatedClock = {
  /** Time since the phone was created. It never stops and never jumps. */
  getTimeMs(): number;
  /** Advances every clock and runs the JS timers that become due. */
  advanceWithTimers(durationMs: number): void;
  /** Advances the clocks and postpones every JS timer. `performance.now()` stops if `isAsleep`. */
  advanceWithoutTimers(durationMs: number, isAsleep: boolean): void;
};

let latestClockId = 0;

/**
 * Turns Jest's fake timers on, and adds the time that passes while JS timers are frozen. The timers
 * are global, so every method of an earlier clock throws from then on.
 */
export function createSimulatedClock(): SimulatedClock {
  jest.useFakeTimers();
  latestClockId += 1;
  const clockId = latestClockId;
  let getTimerMs = () => 0;
  let timeOffsetMs = 0;
  let monotonicOffsetMs = 0;

  function getMonotonicMs(): number {
    return getTimerMs() + monotonicOffsetMs;
  }

  /** Each `jest.useFakeTimers()` call, such as the one in `renderRouter`, starts a new clock at 0. */
  function attachToFakeTimers(): void {
    if (clockId !== latestClockId) {
      throw new Error(
        'A simulated phone was used after createSimulatedPhone() replaced it. An earlier test may have timed out.',
      );
    }
    if (performance.now === getMonotonicMs) return;
    timeOffsetMs += getTimerMs();
    monotonicOffsetMs = 0;
    getTimerMs = performance.now.bind(performance);
    performance.now = getMonotonicMs;
  }

  attachToFakeTimers();

  return {
    getTimeMs() {
      attachToFakeTimers();
      return getTimerMs() + timeOffsetMs;
    },
    advanceWithTimers(durationMs) {
      attachToFakeTimers();
      jest.advanceTimersByTime(durationMs);
    },
    advanceWithoutTimers(durationMs, isAsleep) {
      attachToFakeTimers();
      timeOffsetMs += durationMs;
      if (!isAsleep) monotonicOffsetMs += durationMs;
      jest.setSystemTime(Date.now() + durationMs);
    },
  };
}
