import { readCatalog } from '@/features/catalog';
import { readAllSessions } from '@/features/history';
import { readCheckpoints } from '@/features/live-session/repositories/checkpointRepository';
import { createLiveSession, type LiveSession } from '@/features/live-session/services/liveSession';
import { recoverSessions } from '@/features/live-session/services/recoverSessions';
import { readPreferences } from '@/features/preferences';
import { buildSessionPlan, DEFAULT_SESSION_CONFIG } from '@/features/session-setup';
import { createDeviceAudio } from '@/infrastructure/audio/deviceAudio';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';
import { createDeviceSpeech } from '@/infrastructure/speech/deviceSpeech';

import { assertAudioInvariants, computeWorkSec } from './faultAssertions';
import { runFaultScenario, type FaultRun, type SessionControls } from './faultDriver';
import type { FaultScenario } from './faultScenario';
import { createRandomSequence } from './randomSequence';
import { createSimulatedPhone } from './simulators/simulatedPhone';
import { createTestDatabase } from './testDatabase';

const MAX_LOST_WORK_SEC = 5;

function createScenarioSession(scenario: FaultScenario, database: AppDatabase): LiveSession {
  const { roundCount, roundSec, restSec, betweenCallouts, calisthenics } = scenario;
  const preferences = readPreferences(database);
  const planned = buildSessionPlan(
    {
      ...DEFAULT_SESSION_CONFIG,
      speed: 'amateur',
      difficulty: 3,
      rounds: roundCount,
      roundSec,
      restSec,
      betweenCallouts,
      calisthenics,
    },
    { catalog: readCatalog(database), preferences, hasPro: true, reachedLevels: [] },
  );
  if ('refusal' in planned) throw new Error(`buildSessionPlan refused: ${planned.refusal}`);

  return createLiveSession({
    database,
    audio: createDeviceAudio(),
    speech: createDeviceSpeech(),
    planned,
    preferences,
    random: createRandomSequence(scenario.seed),
    onStored: () => {},
  });
}

function createControls(liveSession: LiveSession): SessionControls {
  return {
    ...liveSession,
    isComplete: () => liveSession.store.getState().outcome !== null,
    getSnapshot() {
      const { snapshot } = liveSession.store.getState();
      if (!snapshot) throw new Error('liveSession.start() has not been called');
      return snapshot;
    },
  };
}

function assertStoredOnce(scenario: FaultScenario, run: FaultRun, database: AppDatabase): void {
  const sessions = readAllSessions(database);
  const wasKilledBeforeEnd = run.snapshotAtKill !== null;
  const expectedStatuses =
    run.snapshotAtKill?.phase === 'ready' ? [] : [wasKilledBeforeEnd ? 'stopped' : 'completed'];
  expect(sessions.map(({ status }) => status)).toEqual(expectedStatuses);
  expect(readCheckpoints(database)).toEqual([]);

  const lostWorkSec = computeWorkSec(scenario, run) - (sessions[0]?.workSec ?? 0);
  expect(lostWorkSec).toBeGreaterThanOrEqual(0);
  expect(lostWorkSec).toBeLessThanOrEqual(wasKilledBeforeEnd ? MAX_LOST_WORK_SEC : 0);
}

/**
 * Runs `scenario` with a real plan on real SQLite, and then the recovery of two later launches.
 * Throws unless the audio invariants hold and the session is stored exactly once, having lost at
 * most 5 s of work to a kill. A kill during `ready` stores nothing.
 */
export async function checkFaultScenario(scenario: FaultScenario): Promise<void> {
  const database = await createTestDatabase();
  try {
    const phone = createSimulatedPhone(scenario.phoneOptions);
    const liveSession = createScenarioSession(scenario, database);
    liveSession.start();

    const run = await runFaultScenario(scenario, phone, createControls(liveSession));
    recoverSessions(database, () => {});
    recoverSessions(database, () => {});

    assertAudioInvariants(scenario, phone, run);
    assertStoredOnce(scenario, run, database);
  } finally {
    database.connection.close();
  }
}
