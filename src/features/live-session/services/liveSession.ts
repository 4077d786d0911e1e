import { create, createStore, type StoreApi } from 'zustand';

import type { Session } from '@/features/history';
import { VOICE_MISSING_MESSAGE, type Preferences } from '@/features/preferences';
import type { PlannedSession } from '@/features/session-setup';
import type { AppServices } from '@/infrastructure/appServices';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { createRecordIdentity } from '@/infrastructure/recordIdentity';
import { showToast } from '@/shared/ui';
import { toLocalDate } from '@/shared/utils/localDate';

import type { SessionProgress, SessionSnapshot } from '../domain/sessionSnapshot';
import { deleteCheckpoint, saveCheckpoint } from '../repositories/checkpointRepository';
import { startSessionRunner, type SessionRunner } from './sessionRunner';
import { storeSession } from './storeSession';

type LiveSessionState = {
  /** Null until `start`. */
  snapshot: SessionSnapshot | null;
  /** Null while the session is in progress. */
  outcome: 'stored' | 'storeFailed' | 'discarded' | null;
};

/** One session from Ready to its stored row. It needs no React render, timer or navigation. */
export type LiveSession = Pick<SessionRunner, 'pause' | 'resume' | 'skipRest'> & {
  id: string;
  planned: PlannedSession;
  store: StoreApi<LiveSessionState>;
  start(): void;
  getWorkSec(): number;
  /** Stores the session as `stopped`, or discards it during `ready`. No effect once it has ended. */
  end(): void;
  discard(): void;
  retryStore(): void;
};

type LiveSessionOptions = Pick<AppServices, 'audio' | 'speech'> & {
  database: AppDatabase;
  planned: PlannedSession;
  preferences: Preferences;
  random: () => number;
  onStored: () => void;
};

/** A runner's closing bell outlasts its screen, so the next session has to silence it. */
const latestRunnerStore = create<{ runner?: SessionRunner }>(() => ({}));

export function createLiveSession({
  database,
  audio,
  speech,
  planned,
  preferences,
  random,
  onStored,
}: LiveSessionOptions): LiveSession {
  const { id, createdAt: startedAt } = createRecordIdentity();
  const localDate = toLocalDate(new Date(startedAt));
  const store = createStore<LiveSessionState>(() => ({ snapshot: null, outcome: null }));
  let runner: SessionRunner | undefined;
  let endedSession: Session | undefined;
  let hasReportedWriteFailure = false;

  function buildSession(progress: SessionProgress, status: Session['status']): Session {
    const { config, styleNames } = planned;
    return {
      id,
      startedAt,
      localDate,
      endedAt: new Date().toISOString(),
      status,
      ...progress,
      effort: null,
      note: '',
      styleNames,
      config,
    };
  }

  /** A failed checkpoint write must not stop the bells. */
  function writeCheckpoint(write: () => void): void {
    try {
      write();
    } catch {
      if (!hasReportedWriteFailure)
        showToast("Your progress can't be saved right now. Your phone's storage may be full.");
      hasReportedWriteFailure = true;
    }
  }

  function storeEndedSession(): void {
    if (!endedSession) return;
    try {
      storeSession(database, endedSession);
    } catch {
      store.setState({ outcome: 'storeFailed' });
      return;
    }
    onStored();
    store.setState({ outcome: 'stored' });
  }

  function retryStore(): void {
    storeEndedSession();
    if (store.getState().outcome === 'storeFailed') showToast("It still couldn't be saved.");
  }

  function finish(progress: SessionProgress, status: Session['status']): void {
    endedSession = buildSession(progress, status);
    storeEndedSession();
  }

  function start(): void {
    latestRunnerStore.getState().runner?.stop();
    runner = startSessionRunner({
      plan: planned.plan,
      audio,
      speech,
      audioOptions: preferences,
      voiceOptions: preferences,
      random,
      onSnapshot: (snapshot) => store.setState({ snapshot }),
      onCheckpoint: (progress) =>
        writeCheckpoint(() => saveCheckpoint(database, buildSession(progress, 'stopped'))),
      onComplete: (progress) => finish(progress, 'completed'),
      onVoiceMissing: () => showToast(VOICE_MISSING_MESSAGE),
    });
    latestRunnerStore.setState({ runner });
  }

  function discard(): void {
    runner?.stop();
    writeCheckpoint(() => deleteCheckpoint(database, id));
    store.setState({ outcome: 'discarded' });
  }

  function end(): void {
    const { snapshot, outcome } = store.getState();
    if (!runner || outcome !== null) return;
    if (snapshot?.phase === 'ready') return discard();
    runner.stop();
    finish(runner.getProgress(), 'stopped');
  }

  return {
    id,
    planned,
    store,
    start,
    end,
    discard,
    retryStore,
    getWorkSec: () => runner?.getProgress().workSec ?? 0,
    pause: () => runner?.pause(),
    resume: () => runner?.resume(),
    skipRest: () => runner?.skipRest(),
  };
}
