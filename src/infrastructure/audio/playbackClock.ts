import type { AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import type { SessionAudioListeners } from './audioService';

const STATUS_TIMEOUT_MS = 3000;
/** iOS can report `playing: false` for a moment at the boundary of a looped track. */
const IOS_PAUSED_STATUS_TIMEOUT_MS = 500;
/** A shorter gap on the monotonic clock cannot contain a device sleep. */
const MIN_DEVICE_SLEEP_GAP_MS = 250;
const WATCHDOG_INTERVAL_MS = 100;

type PlaybackClock = {
  handleStatus(status: AudioStatus): void;
  /** Stops the clock and calls `onUnavailable` or, after the first tick, `onInterruption`. */
  reportFailure(): void;
  stop(): void;
};

/** Turns the status events of a looping player into ticks, and detects when they stop. */
export function startPlaybackClock(listeners: SessionAudioListeners): PlaybackClock {
  let isStopped = false;
  let firstTickMs: number | null = null;
  let lastTickMs = performance.now();
  let lastTickWallClockMs = Date.now();
  let pausedStatusMs: number | null = null;

  // Timers do not run on a locked Android phone, so `handleStatus` makes the same check.
  const watchdog = setInterval(() => {
    if (hasTimedOut(performance.now())) reportFailure();
  }, WATCHDOG_INTERVAL_MS);

  function hasTimedOut(nowMs: number): boolean {
    const gapMs = nowMs - lastTickMs;
    if (gapMs >= STATUS_TIMEOUT_MS) return true;
    if (pausedStatusMs !== null && nowMs - pausedStatusMs >= IOS_PAUSED_STATUS_TIMEOUT_MS)
      return true;
    // `performance.now()` stops during device sleep, so only the wall clock measures that gap.
    // A wall clock jump between two punctual ticks is a clock change, not an interruption.
    return (
      gapMs >= MIN_DEVICE_SLEEP_GAP_MS && Date.now() - lastTickWallClockMs >= STATUS_TIMEOUT_MS
    );
  }

  function handleStatus(status: AudioStatus): void {
    if (isStopped) return;
    const nowMs = performance.now();
    if (status.error || status.mediaServicesDidReset || hasTimedOut(nowMs)) reportFailure();
    else if (status.playing) emitTick(nowMs);
    else if (firstTickMs !== null) handlePausedStatus(nowMs);
  }

  function emitTick(nowMs: number): void {
    firstTickMs ??= nowMs;
    lastTickMs = nowMs;
    lastTickWallClockMs = Date.now();
    pausedStatusMs = null;
    listeners.onTick(nowMs - firstTickMs);
  }

  function handlePausedStatus(nowMs: number): void {
    if (Platform.OS === 'ios') pausedStatusMs ??= nowMs;
    else reportFailure();
  }

  function reportFailure(): void {
    if (isStopped) return;
    stop();
    if (firstTickMs === null) listeners.onUnavailable();
    else listeners.onInterruption();
  }

  function stop(): void {
    isStopped = true;
    clearInterval(watchdog);
  }

  return { handleStatus, reportFailure, stop };
}
