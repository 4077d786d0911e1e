import { readAllSessions } from '@/features/history';
import { screen } from '@tests/support/renderApp';
import { READY_MS, startSession } from '@tests/support/sessionFlows';
import { getSoundTimes } from '@tests/support/simulators/soundTimes';

const MAX_LATENESS_MS = 25;
const MAX_CALLOUT_INTERVAL_MS = 15_000;

function expectOnTime(timesMs: number[], dueTimesSec: number[]): void {
  expect(timesMs).toHaveLength(dueTimesSec.length);
  const deviationsMs = timesMs.map((timeMs, index) =>
    Math.abs(timeMs - READY_MS - dueTimesSec[index] * 1000),
  );
  expect(Math.max(...deviationsMs)).toBeLessThanOrEqual(MAX_LATENESS_MS);
}

describe('5 × 3:00 on a locked phone', () => {
  async function runLockedSession() {
    const launched = await startSession(
      { rounds: 5, roundSec: 180, restSec: 60 },
      { phoneOptions: { tickLatenessMs: 4 } },
    );

    await launched.app.advanceTimeBatched(READY_MS + 10_000);

    launched.phone.lock();
    await launched.app.advanceTimeBatched(1_140_000);
    return launched;
  }

  test('plays its bells and claps on time', async () => {
    const { phone } = await runLockedSession();

    expectOnTime(getSoundTimes(phone, 'bell'), [0, 180, 240, 420, 480, 660, 720, 900, 960, 1140]);
    expectOnTime(getSoundTimes(phone, 'clap'), [170, 410, 650, 890, 1130]);
  });

  test('has a callout at least every 15 s of each round', async () => {
    const { phone } = await runLockedSession();

    for (const roundStartSec of [0, 240, 480, 720, 960]) {
      const startMs = READY_MS + roundStartSec * 1000;
      const endMs = startMs + 180_000;
      const calloutTimesMs = phone.utterances
        .map((utterance) => utterance.startMs)
        .filter((timeMs) => timeMs > startMs && timeMs < endMs);
      const intervalsMs = [...calloutTimesMs, endMs].map(
        (timeMs, index) => timeMs - (calloutTimesMs[index - 1] ?? startMs),
      );
      expect(Math.max(...intervalsMs)).toBeLessThan(MAX_CALLOUT_INTERVAL_MS);
    }
  });

  test('is stored before the phone is unlocked', async () => {
    const { database } = await runLockedSession();

    expect(readAllSessions(database)).toMatchObject([
      { status: 'completed', roundsCompleted: 5, workSec: 900 },
    ]);
  });
});

test('Summary is on the screen when the phone is unlocked after the last bell', async () => {
  const launched = await startSession();
  await launched.app.advanceTimeBatched(READY_MS);
  launched.phone.lock();
  await launched.app.advanceTimeBatched(40_000);

  launched.phone.unlock();
  await launched.app.returnToForeground();

  expect(screen.getByRole('heading', { name: 'Session complete' })).toBeOnTheScreen();
});

describe.each([
  ['with an audio event', true],
  ['with no audio event', false],
])('a call %s', (_, emitsEvent) => {
  /** The call starts with 24.5 s left in the round. */
  async function startCall() {
    const launched = await startSession();
    await launched.app.advanceTimeBatched(READY_MS + 5500);
    launched.phone.simulateIncomingCall({ emitsEvent });
    await launched.app.advanceTimeBatched(20_000);
    return launched;
  }

  test('pauses the session, and the screen gives the reason', async () => {
    await startCall();

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
    expect(screen.getByText('A call or another app took the audio')).toBeOnTheScreen();
  });

  test('is followed by silence until Resume', async () => {
    const launched = await startCall();
    const { phone } = launched;
    const phraseCount = phone.utterances.length;

    phone.endCall();
    await launched.app.advanceTimeBatched(30_000);

    expect(phone.sounds.map(({ name }) => name)).toEqual(['bell']);
    expect(phone.utterances).toHaveLength(phraseCount);
  });

  test('is resumed from the same second', async () => {
    const launched = await startCall();
    launched.phone.endCall();

    await launched.app.press('Resume');
    expect(screen.getByRole('timer')).toHaveTextContent('0:25');
    await launched.app.advanceTimeBatched(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:24');
  });
});
