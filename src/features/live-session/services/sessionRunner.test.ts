import { Platform } from 'react-native';

import { startRunnerHarness } from '@tests/support/runnerHarness';
import { createPlan } from '@tests/support/sessionPlans';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '@tests/support/simulators/simulatedPhone';
import { getSoundTimes } from '@tests/support/simulators/soundTimes';

let phone: SimulatedPhone;

beforeEach(() => {
  phone = createSimulatedPhone();
});

describe('5 × 3:00 with 1:00 rest, locked from 0:10, with ticks 4 ms late', () => {
  const READY_MS = 10_000;
  const ROUND_START_SEC = [0, 240, 480, 720, 960];
  let lockedPhone: SimulatedPhone;
  let completions: unknown[];

  beforeAll(async () => {
    lockedPhone = createSimulatedPhone({ tickLatenessMs: 4 });
    const plan = createPlan({ roundCount: 5, restSec: 60, round: { durationSec: 180 } });
    ({ completions } = startRunnerHarness(plan));
    await lockedPhone.advanceTime(READY_MS + 10_000);
    lockedPhone.lock();
    await lockedPhone.advanceTime(1_140_000);
  });

  test.each([
    ['bell', [0, 180, 240, 420, 480, 660, 720, 900, 960, 1140]],
    ['clap', [170, 410, 650, 890, 1130]],
  ] as const)('each %s sounds within 25 ms after its time', (name, expectedTimesSec) => {
    const timesMs = getSoundTimes(lockedPhone, name).map((timeMs) => timeMs - READY_MS);
    expect(timesMs.map((timeMs) => Math.floor(timeMs / 1000))).toEqual(expectedTimesSec);
    expect(Math.max(...timesMs.map((timeMs) => timeMs % 1000))).toBeLessThanOrEqual(25);
  });

  test('every 10 s of every round has a callout', () => {
    const windowStartTimes = ROUND_START_SEC.flatMap((startSec) =>
      Array.from({ length: 18 }, (_, index) => READY_MS + (startSec + index * 10) * 1000),
    );
    const hasUtterance = (windowMs: number) =>
      lockedPhone.utterances.some(
        ({ startMs }) => startMs >= windowMs && startMs < windowMs + 10_000,
      );
    expect(windowStartTimes.filter((windowMs) => !hasUtterance(windowMs))).toEqual([]);
  });

  test('the session completes while the phone is still locked', () => {
    expect(completions).toMatchObject([{ roundsCompleted: 5, workSec: 900 }]);
  });
});

test('3 × 0:30 with a rest of 0 lasts 90 s and rings 4 bells', async () => {
  const { completions } = startRunnerHarness(createPlan({ roundCount: 3, restSec: 0 }));
  await phone.advanceTime(110_000);
  expect(getSoundTimes(phone, 'bell')).toEqual([10_000, 40_000, 70_000, 100_000]);
  expect(completions).toMatchObject([{ roundsCompleted: 3, workSec: 90 }]);
});

test("Android's lock screen shows the current round", async () => {
  startRunnerHarness(createPlan());
  phone.lock();
  await phone.advanceTime(56_000);
  expect(phone.getLockScreenTitle()).toBe(Platform.OS === 'android' ? 'Round 2 of 2' : null);
});

describe('snapshots', () => {
  test('the first snapshot is synchronous', () => {
    const { snapshots } = startRunnerHarness(createPlan());
    expect(snapshots).toMatchObject([{ phase: 'ready', remainingSec: 10, pauseReason: null }]);
  });

  test('a tick that changes no shown value gives no snapshot', async () => {
    const { snapshots } = startRunnerHarness(createPlan());
    await phone.advanceTime(3500);
    expect(snapshots.map(({ remainingSec }) => remainingSec)).toEqual([10, 9, 8, 7]);
  });
});

describe('checkpoints', () => {
  test('one is written every 5 s of work and at each phase change', async () => {
    const { checkpoints } = startRunnerHarness(createPlan());
    await phone.advanceTime(61_000);
    expect(checkpoints.map(({ workSec }) => workSec)).toEqual([0, 5, 10, 15, 20, 25, 30, 30, 35]);
  });

  test('a double tap on Pause writes one', async () => {
    const { runner, checkpoints } = startRunnerHarness(createPlan());
    await phone.advanceTime(13_000);
    runner.pause();
    runner.pause();
    expect(checkpoints.map(({ workSec }) => workSec)).toEqual([0, 3]);
  });

  test('a pause during ready writes none', async () => {
    const { runner, checkpoints } = startRunnerHarness(createPlan());
    await phone.advanceTime(9000);
    runner.pause();
    expect(checkpoints).toEqual([]);
  });

  test('a slow write does not delay the bell', async () => {
    startRunnerHarness(createPlan(), { onCheckpoint: () => phone.stallJavaScript(300) });
    await phone.advanceTime(41_000);
    expect(getSoundTimes(phone, 'bell')).toEqual([10_000, 40_000]);
  });
});

describe('completion', () => {
  test('onComplete follows the final bell on the same tick', async () => {
    const onComplete = jest.fn(() => [phone.getTimeMs(), getSoundTimes(phone, 'bell').at(-1)]);
    startRunnerHarness(createPlan(), { onComplete });
    await phone.advanceTime(95_000);
    expect(onComplete.mock.results).toMatchObject([{ value: [85_000, 85_000] }]);
  });

  test('the final bell and announcement play in full on a locked phone', async () => {
    startRunnerHarness(createPlan());
    phone.lock();
    await phone.advanceTime(95_000);
    expect(phone.sounds.at(-1)).toMatchObject({ timeMs: 85_000, endMs: 88_000 });
    expect(phone.utterances.at(-1)).toMatchObject({ text: 'Session complete', endMs: 87_290 });
  });

  test('every player and timer is then released', async () => {
    startRunnerHarness(createPlan());
    await phone.advanceTime(89_000);
    expect([phone.getUnreleasedPlayerCount(), jest.getTimerCount()]).toEqual([0, 0]);
  });
});

describe('controls', () => {
  test('a pause stops the phrase and releases every player', async () => {
    const { runner } = startRunnerHarness(createPlan());
    await phone.advanceTime(11_100);
    runner.pause();
    await phone.advanceTime(60_000);
    expect(phone.utterances).toMatchObject([{ startMs: 11_000, endMs: 11_100 }]);
    expect(phone.getUnreleasedPlayerCount()).toBe(0);
  });

  test('the first callout comes 1 s after Resume', async () => {
    const { runner } = startRunnerHarness(createPlan());
    await phone.advanceTime(12_000);
    runner.pause();
    await phone.advanceTime(8000);
    runner.resume();
    await phone.advanceTime(2000);
    expect(phone.utterances.at(-1)).toMatchObject({ startMs: 21_000 });
  });

  test('repeated taps while the audio opens leave one session running', async () => {
    const { runner } = startRunnerHarness(createPlan());
    runner.pause();
    runner.resume();
    runner.resume();
    await phone.advanceTime(11_000);
    expect(getSoundTimes(phone, 'bell')).toEqual([10_000]);
    expect(phone.getUnreleasedPlayerCount()).toBe(4);
  });

  test('a double tap on Skip starts the next round with one bell', async () => {
    const { runner } = startRunnerHarness(createPlan());
    await phone.advanceTime(45_000);
    runner.skipRest();
    await phone.advanceTime(100);
    runner.skipRest();
    await phone.advanceTime(35_000);
    expect(getSoundTimes(phone, 'bell')).toEqual([10_000, 40_000, 45_020, 75_000]);
  });

  test('after stop, no method and no event causes a callback', async () => {
    const { runner, snapshots, checkpoints } = startRunnerHarness(createPlan());
    runner.stop();
    runner.stop();
    runner.pause();
    runner.resume();
    await phone.advanceTime(20_000);
    expect([snapshots.length, checkpoints.length]).toEqual([1, 0]);
  });

  test('stop silences the final bell', async () => {
    const { runner } = startRunnerHarness(createPlan());
    await phone.advanceTime(85_500);
    runner.stop();
    expect(phone.sounds.at(-1)).toMatchObject({ timeMs: 85_000, endMs: 85_500 });
  });
});
