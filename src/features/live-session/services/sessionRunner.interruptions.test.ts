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

describe.each([
  { emitsEvent: true, isLocked: false },
  { emitsEvent: true, isLocked: true },
  { emitsEvent: false, isLocked: false },
  { emitsEvent: false, isLocked: true },
])('a 60 s call with 15 s left in the round: %j', ({ emitsEvent, isLocked }) => {
  async function runUntilAfterCall() {
    const harness = startRunnerHarness(createPlan());
    if (isLocked) phone.lock();
    await phone.advanceTime(25_000);
    phone.simulateIncomingCall({ emitsEvent });
    await phone.advanceTime(60_000);
    phone.endCall();
    await phone.advanceTime(15_000);
    return harness;
  }

  test('the session pauses and the call is not credited as work', async () => {
    const { getSnapshot, checkpoints } = await runUntilAfterCall();
    expect(getSnapshot()).toMatchObject({ pauseReason: 'interruption', remainingSec: 15 });
    expect(checkpoints.at(-1)).toMatchObject({ workSec: 15 });
  });

  test('nothing sounds when the call ends', async () => {
    await runUntilAfterCall();
    expect(phone.sounds.filter(({ timeMs }) => timeMs > 25_000)).toEqual([]);
    expect(phone.utterances.filter(({ startMs }) => startMs > 25_000)).toEqual([]);
  });

  test('Resume continues from the same second', async () => {
    const { runner } = await runUntilAfterCall();
    phone.unlock();
    runner.resume();
    await phone.advanceTime(16_000);
    expect(getSoundTimes(phone, 'bell')).toEqual([10_000, 115_000]);
  });
});

test('a bell that a call interrupts does not resume', async () => {
  startRunnerHarness(createPlan());
  phone.lock();
  await phone.advanceTime(10_500);
  phone.simulateIncomingCall();
  await phone.advanceTime(10_000);
  phone.endCall();
  await phone.advanceTime(1000);
  expect(getSoundTimes(phone, 'bell')).toEqual([10_000]);
});

test('a call during the final bell releases the audio and reports no pause', async () => {
  const { getSnapshot } = startRunnerHarness(createPlan());
  await phone.advanceTime(85_500);
  phone.simulateIncomingCall();
  await phone.advanceTime(1000);
  expect([phone.getUnreleasedPlayerCount(), getSnapshot().pauseReason]).toEqual([0, null]);
});

test('unplugging the headphones pauses the session', async () => {
  const { getSnapshot } = startRunnerHarness(createPlan());
  phone.lock();
  await phone.advanceTime(15_000);
  phone.unplugHeadphones();
  await phone.advanceTime(1000);
  expect(getSnapshot().pauseReason).toBe('interruption');
});

test('a 400 ms gap at the loop boundary does not pause the session', async () => {
  phone = createSimulatedPhone({ loopGapMs: 400 });
  const { completions } = startRunnerHarness(createPlan());
  await phone.advanceTime(90_000);
  expect(completions).toHaveLength(1);
});

describe('stalls', () => {
  test('after a 2 s stall the due bell rings once, and the next is on time', async () => {
    startRunnerHarness(createPlan());
    await phone.advanceTime(39_000);
    phone.stallJavaScript(2000);
    await phone.advanceTime(15_000);
    expect(getSoundTimes(phone, 'bell')).toEqual([10_000, 41_000, 55_000]);
  });

  test('a 3 s stall pauses the session and is not credited as work', async () => {
    const { runner, getSnapshot } = startRunnerHarness(createPlan());
    await phone.advanceTime(20_000);
    phone.stallJavaScript(3000);
    await phone.advanceTime(100);
    expect([getSnapshot().pauseReason, runner.getProgress().workSec]).toEqual(['interruption', 10]);
  });
});

test.each([3_600_000, -3_600_000])(
  'a wall clock change of %i ms moves no bell',
  async (offsetMs) => {
    startRunnerHarness(createPlan());
    await phone.advanceTime(20_000);
    phone.shiftWallClock(offsetMs);
    await phone.advanceTime(70_000);
    expect(getSoundTimes(phone, 'bell')).toEqual([10_000, 40_000, 55_000, 85_000]);
  },
);

describe('unavailable audio', () => {
  test('a rejected audio mode pauses the session and releases its players', async () => {
    phone.setAudioAvailable(false);
    const { getSnapshot } = startRunnerHarness(createPlan());
    await phone.advanceTime(0);
    expect(getSnapshot().pauseReason).toBe('audioUnavailable');
    expect(phone.getUnreleasedPlayerCount()).toBe(0);
  });

  test('a start during a call pauses after 3 s', async () => {
    phone.simulateIncomingCall();
    const { getSnapshot } = startRunnerHarness(createPlan());
    await phone.advanceTime(3000);
    expect(getSnapshot()).toMatchObject({ pauseReason: 'audioUnavailable', remainingSec: 10 });
  });

  test('a start during a call does not begin when the call ends on a locked phone', async () => {
    phone.simulateIncomingCall();
    startRunnerHarness(createPlan());
    phone.lock();
    await phone.advanceTime(30_000);
    phone.endCall();
    await phone.advanceTime(30_000);
    expect(phone.sounds).toEqual([]);
  });

  test('Resume starts the session once audio is available', async () => {
    phone.setAudioAvailable(false);
    const { runner } = startRunnerHarness(createPlan());
    await phone.advanceTime(5000);
    phone.setAudioAvailable(true);
    runner.resume();
    await phone.advanceTime(11_000);
    expect(getSoundTimes(phone, 'bell')).toEqual([15_000]);
  });
});
