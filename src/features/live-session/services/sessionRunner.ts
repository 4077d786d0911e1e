import type { SessionPlan } from '@/features/session-setup';
import type { AudioOptions } from '@/infrastructure/audio/audioOptions';
import type { AudioService, SessionAudio } from '@/infrastructure/audio/audioService';
import type {
  LoadedVoice,
  SpeechService,
  UtteranceOutcome,
} from '@/infrastructure/speech/speechService';
import type { VoiceOptions } from '@/infrastructure/speech/voiceOptions';

import {
  advanceSession,
  createSessionState,
  pauseSession,
  recordUtteranceOutcome,
  skipRest,
  startIntroduction,
} from '../domain/sessionEngine';
import { getLockScreenTitle, getProgress, hasFinalAudioEnded } from '../domain/sessionSelectors';
import type { PauseReason, SessionProgress, SessionSnapshot } from '../domain/sessionSnapshot';
import type { Cue } from '../domain/sessionState';
import { createSessionReporter } from './sessionReporter';

export type SessionRunnerOptions = {
  plan: SessionPlan;
  audio: AudioService;
  speech: SpeechService;
  audioOptions: AudioOptions;
  voiceOptions: VoiceOptions;
  random: () => number;
  /** Called during `startSessionRunner`, and then whenever a shown value changes. */
  onSnapshot(snapshot: SessionSnapshot): void;
  /** Called every 5 s of work, at each phase change and on pause, but never during `ready`. */
  onCheckpoint(progress: SessionProgress): void;
  /** Called once, on the final bell. No callback follows, and the audio then releases itself. */
  onComplete(progress: SessionProgress): void;
  /** Called at most once, when the system default voice replaces `voiceOptions.voiceLang`. */
  onVoiceMissing(): void;
};

/** Every method may be called in any state, and does nothing where it does not apply. */
export type SessionRunner = {
  pause(): void;
  resume(): void;
  /** Applies to a rest that is not paused. */
  skipRest(): void;
  getProgress(): SessionProgress;
  /** Silences and releases everything at once. No callback follows. */
  stop(): void;
};

/** `closing` lasts from the final bell until its sound and the final announcement have ended. */
type RunnerStatus = 'running' | 'paused' | 'closing' | 'stopped';

/** Runs `options.plan` on the audio service's ticks, so it needs neither React nor a timer. */
export function startSessionRunner(options: SessionRunnerOptions): SessionRunner {
  const { plan, audio, speech, audioOptions, voiceOptions, random } = options;
  const reporter = createSessionReporter(options.onSnapshot, options.onCheckpoint);
  let status: RunnerStatus = 'running';
  let state = createSessionState(plan, voiceOptions.rateOffset);
  let elapsedMs = 0;
  let sessionAudio: SessionAudio | null = null;
  /** While this is null, phrases are only shown. */
  let voice: LoadedVoice | null = null;
  let isVoiceWarm = false;

  function openAudio(): void {
    const openedAtMs = elapsedMs;
    sessionAudio = audio.openSession(audioOptions, getLockScreenTitle(state), {
      onTick: (audioElapsedMs) => handleTick(openedAtMs + audioElapsedMs),
      onInterruption: () => handleAudioLoss('interruption'),
      onUnavailable: () => handleAudioLoss('audioUnavailable'),
    });
  }

  function closeAudio(): void {
    speech.stop();
    sessionAudio?.close();
    sessionAudio = null;
  }

  function handleVoiceLoaded(loadedVoice: LoadedVoice | null): void {
    voice = loadedVoice;
    state = startIntroduction(state);
    const isInProgress = status === 'running' || status === 'paused';
    if (isInProgress && loadedVoice?.isFallback) options.onVoiceMissing();
  }

  /** Runs on a tick, because speech before the audio mode is set would stop the user's music. */
  function warmUpVoice(): void {
    if (isVoiceWarm || !voice || state.phase !== 'ready') return;
    isVoiceWarm = true;
    voice.warmUp();
  }

  function speakPhrase(utteranceId: number, text: string): void {
    const recordOutcome = (outcome: UtteranceOutcome) => {
      state = recordUtteranceOutcome(state, utteranceId, outcome);
    };
    if (voice) voice.speak(text, recordOutcome);
    else recordOutcome('failed');
  }

  function performCue(cue: Cue): void {
    if (cue.type === 'playSound') sessionAudio?.playSound(cue.sound);
    else if (cue.type === 'speak') speakPhrase(cue.utteranceId, cue.text);
    else speech.stop();
  }

  function handleTick(tickElapsedMs: number): void {
    elapsedMs = tickElapsedMs;
    warmUpVoice();
    const { phase, roundIndex } = state;
    const update = advanceSession(state, elapsedMs, random);
    state = update.state;
    // Cues precede the callbacks, so that a render or a database write cannot delay a bell.
    update.cues.forEach(performCue);

    if (status === 'closing') {
      if (hasFinalAudioEnded(state, elapsedMs)) stop();
    } else if (state.completedAtMs !== null) {
      reportCompletion();
    } else {
      reportTick(state.phase !== phase || state.roundIndex !== roundIndex);
    }
  }

  function reportTick(hasPhaseChanged: boolean): void {
    if (hasPhaseChanged) sessionAudio?.setLockScreenTitle(getLockScreenTitle(state));
    if (hasPhaseChanged || reporter.isCheckpointDue(state, elapsedMs)) {
      reporter.reportCheckpoint(state, elapsedMs);
    }
    // The checkpoint callback may have paused or stopped the runner.
    if (status === 'running') reporter.reportSnapshot(state, elapsedMs, null);
  }

  function reportCompletion(): void {
    status = 'closing';
    reporter.reportSnapshot(state, elapsedMs, null);
    if (status === 'closing') options.onComplete(getProgress(state, elapsedMs));
  }

  function handleAudioLoss(reason: PauseReason): void {
    if (status === 'closing') stop();
    else pause(reason);
  }

  function pause(reason: PauseReason): void {
    if (status !== 'running') return;
    status = 'paused';
    closeAudio();
    state = pauseSession(state, elapsedMs);
    reporter.reportCheckpoint(state, elapsedMs);
    if (status === 'paused') reporter.reportSnapshot(state, elapsedMs, reason);
  }

  function resume(): void {
    if (status !== 'paused') return;
    status = 'running';
    openAudio();
    reporter.reportSnapshot(state, elapsedMs, null);
  }

  function stop(): void {
    if (status === 'stopped') return;
    status = 'stopped';
    closeAudio();
  }

  // A preview may still be speaking.
  speech.stop();
  void speech.loadVoice(voiceOptions).then(handleVoiceLoaded);
  openAudio();
  reporter.reportSnapshot(state, elapsedMs, null);

  return {
    pause: () => pause('user'),
    resume,
    skipRest: () => {
      if (status === 'running') state = skipRest(state, elapsedMs);
    },
    getProgress: () => getProgress(state, elapsedMs),
    stop,
  };
}
