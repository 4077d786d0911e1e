import { setImmediate } from 'node:timers';
import { Platform } from 'react-native';

import { createSimulatedClock } from './simulatedClock';

/** On a locked phone, the time from the end of all audio until iOS suspends the process. */
const SUSPENSION_DELAY_MS = 1000;
/** On a locked phone, the time from the end of all audio until the device sleeps. */
const SLEEP_DELAY_MS = 2000;
/** Promise callbacks run at least this often. */
const MAX_STEP_MS = 50;

const setRealImmediate = setImmediate;

type NativeTask = { dueMs: number; run(): void };

export type CancelTask = () => void;

/** The app's process: native tasks always run, and JavaScript runs when the platform lets it. */
export class SimulatedProcess {
  isLocked = false;
  isAudioPlaying: () => boolean = () => false;

  private readonly clock = createSimulatedClock();
  /** In order of `dueMs`. */
  private nativeTasks: NativeTask[] = [];
  private javaScriptQueue: (() => void)[] = [];
  private lastActiveMs = 0;

  getTimeMs(): number {
    return this.clock.getTimeMs();
  }

  scheduleNativeTask(delayMs: number, run: () => void): CancelTask {
    const task = { dueMs: this.getTimeMs() + delayMs, run };
    const index = this.nativeTasks.findLastIndex(({ dueMs }) => dueMs <= task.dueMs) + 1;
    this.nativeTasks.splice(index, 0, task);
    return () => {
      this.nativeTasks = this.nativeTasks.filter((other) => other !== task);
    };
  }

  /** Queues an event or a promise result. It waits during a stall or a suspension. */
  sendToJavaScript(callback: () => void): void {
    this.javaScriptQueue.push(callback);
  }

  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.getTimeMs() + durationMs;
    await this.runDueWork();
    while (this.getTimeMs() < endMs) {
      const stepMs = this.getStepMs(endMs);
      if (this.areTimersFrozen()) {
        this.clock.advanceWithoutTimers(stepMs, this.getInactiveMs() >= SLEEP_DELAY_MS);
      } else {
        this.clock.advanceWithTimers(stepMs);
      }
      await this.runDueWork();
    }
  }

  stallJavaScript(durationMs: number): void {
    const endMs = this.getTimeMs() + durationMs;
    while (this.getTimeMs() < endMs) {
      this.clock.advanceWithoutTimers(this.getStepMs(endMs), false);
      this.runDueNativeTasks();
    }
  }

  kill(): void {
    this.nativeTasks = [];
    this.javaScriptQueue = [];
    jest.clearAllTimers();
  }

  private getStepMs(endMs: number): number {
    const stepEndMs = Math.min(endMs, this.nativeTasks[0]?.dueMs ?? endMs);
    return Math.max(0, Math.min(stepEndMs - this.getTimeMs(), MAX_STEP_MS));
  }

  private hasDueNativeTask(): boolean {
    return (this.nativeTasks[0]?.dueMs ?? Infinity) <= this.getTimeMs();
  }

  private runDueNativeTasks(): void {
    if (!this.isLocked || this.isAudioPlaying()) this.lastActiveMs = this.getTimeMs();
    while (this.hasDueNativeTask()) this.nativeTasks.shift()?.run();
  }

  private hasDeliverableCallback(): boolean {
    return this.javaScriptQueue.length > 0 && !this.isSuspended();
  }

  private async runDueWork(): Promise<void> {
    do {
      this.runDueNativeTasks();
      if (this.hasDeliverableCallback()) this.javaScriptQueue.shift()?.();
      jest.runAllTicks();
      // A real macrotask lets every pending promise callback run.
      await new Promise((resolve) => setRealImmediate(resolve));
    } while (this.hasDueNativeTask() || this.hasDeliverableCallback());
  }

  private getInactiveMs(): number {
    return this.isLocked && !this.isAudioPlaying() ? this.getTimeMs() - this.lastActiveMs : 0;
  }

  private isSuspended(): boolean {
    return Platform.OS === 'ios' && this.getInactiveMs() >= SUSPENSION_DELAY_MS;
  }

  private areTimersFrozen(): boolean {
    return Platform.OS === 'android' ? this.isLocked : this.isSuspended();
  }
}
