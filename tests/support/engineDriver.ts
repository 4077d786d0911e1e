import {
  advanceSession,
  createSessionState,
  recordUtteranceOutcome,
} from '@/features/live-session/domain/sessionEngine';
import type { SessionState } from '@/features/live-session/domain/sessionState';
import type { SessionPlan } from '@/features/session-setup';
import type { SoundName } from '@/infrastructure/audio/audioService';
import type { UtteranceOutcome } from '@/infrastructure/speech/speechService';

import { createRandomSequence } from './randomSequence';

type EngineDriverOptions = {
  seed?: number;
  tickIntervalMs?: number;
  /** The time after which each utterance reports `outcome`. `Infinity` never reports it. */
  speechDurationMs?: number;
  outcome?: UtteranceOutcome;
};

/** Ticks the pure engine and logs its cues. Every time is an `elapsedMs`, so it includes `ready`. */
export class EngineDriver {
  state: SessionState;
  elapsedMs = 0;
  readonly sounds: [name: SoundName, timeMs: number][] = [];
  readonly phrases: [text: string, timeMs: number][] = [];
  readonly speechStopTimes: number[] = [];

  private readonly random: () => number;

  constructor(
    plan: SessionPlan,
    private readonly options: EngineDriverOptions = {},
  ) {
    this.state = createSessionState(plan, 0);
    this.random = createRandomSequence(options.seed ?? 1);
  }

  /** Runs a single tick. A jump from the previous tick is a stall. */
  tickAt(elapsedMs: number): this {
    const { speechDurationMs = 500, outcome = 'spoken' } = this.options;
    const { utterance } = this.state;
    if (utterance && elapsedMs >= utterance.startMs + speechDurationMs) {
      this.state = recordUtteranceOutcome(this.state, utterance.id, outcome);
    }

    const { state, cues } = advanceSession(this.state, elapsedMs, this.random);
    this.state = state;
    this.elapsedMs = elapsedMs;
    for (const cue of cues) {
      if (cue.type === 'playSound') this.sounds.push([cue.sound, elapsedMs]);
      else if (cue.type === 'speak') this.phrases.push([cue.text, elapsedMs]);
      else this.speechStopTimes.push(elapsedMs);
    }
    return this;
  }

  runUntil(endMs: number): this {
    const { tickIntervalMs = 25 } = this.options;
    while (this.elapsedMs < endMs) this.tickAt(Math.min(this.elapsedMs + tickIntervalMs, endMs));
    return this;
  }
}
