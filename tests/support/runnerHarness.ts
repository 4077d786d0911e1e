import type {
  SessionProgress,
  SessionSnapshot,
} from '@/features/live-session/domain/sessionSnapshot';
import {
  startSessionRunner,
  type SessionRunner,
  type SessionRunnerOptions,
} from '@/features/live-session/services/sessionRunner';
import type { SessionPlan } from '@/features/session-setup';
import { createDeviceAudio } from '@/infrastructure/audio/deviceAudio';
import { createDeviceSpeech } from '@/infrastructure/speech/deviceSpeech';

import { createRandomSequence } from './randomSequence';

type RunnerHarness = {
  runner: SessionRunner;
  snapshots: SessionSnapshot[];
  checkpoints: SessionProgress[];
  completions: SessionProgress[];
  onVoiceMissing: jest.Mock;
  getSnapshot(): SessionSnapshot;
};

/** Starts a runner on the real adapters and records its callbacks. It needs a simulated phone. */
export function startRunnerHarness(
  plan: SessionPlan,
  overrides: Partial<SessionRunnerOptions> = {},
): RunnerHarness {
  const snapshots: SessionSnapshot[] = [];
  const checkpoints: SessionProgress[] = [];
  const completions: SessionProgress[] = [];
  const onVoiceMissing = jest.fn();
  const runner = startSessionRunner({
    plan,
    audio: createDeviceAudio(),
    speech: createDeviceSpeech(),
    audioOptions: { bell: 'classic', audioMixMode: 'mix' },
    voiceOptions: { voiceLang: 'en', rateOffset: 0, volume: 1 },
    random: createRandomSequence(1),
    onSnapshot: (snapshot) => snapshots.push(snapshot),
    onCheckpoint: (progress) => checkpoints.push(progress),
    onComplete: (progress) => completions.push(progress),
    onVoiceMissing,
    ...overrides,
  });

  function getSnapshot(): SessionSnapshot {
    const snapshot = snapshots.at(-1);
    if (!snapshot) throw new Error('onSnapshot has not been called');
    return snapshot;
  }

  return { runner, snapshots, checkpoints, completions, onVoiceMissing, getSnapshot };
}
