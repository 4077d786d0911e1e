import { startRunnerHarness } from '@tests/support/runnerHarness';
import { createCallout, createPlan } from '@tests/support/sessionPlans';
import { createSimulatedPhone } from '@tests/support/simulators/simulatedPhone';
import { getSoundTimes } from '@tests/support/simulators/soundTimes';

// "Teep" has an estimated duration of 600 ms, so its estimated pace is one every 3.7 s.
const plan = createPlan({
  round: { techniquePool: [createCallout(['Teep'])], combinationPool: [] },
});

describe.each(['lostCallbacks', 'noEngine'] as const)('a locked phone with %s', (speechMode) => {
  async function runSession() {
    const phone = createSimulatedPhone({ speechMode });
    const harness = startRunnerHarness(plan);
    phone.lock();
    await phone.advanceTime(95_000);
    return { phone, ...harness };
  }

  test('the bells are unchanged', async () => {
    const { phone } = await runSession();
    expect(getSoundTimes(phone, 'bell')).toEqual([10_000, 40_000, 55_000, 85_000]);
  });

  test('callouts keep their estimated pace', async () => {
    const { completions } = await runSession();
    expect(completions).toMatchObject([{ calloutCount: 16 }]);
  });

  test('every player is released at the end', async () => {
    const { phone } = await runSession();
    expect(phone.getUnreleasedPlayerCount()).toBe(0);
  });
});

test('with no engine, callouts are still shown', async () => {
  const phone = createSimulatedPhone({ speechMode: 'noEngine' });
  const { getSnapshot } = startRunnerHarness(plan);
  await phone.advanceTime(11_000);
  expect(getSnapshot().spokenLines).toEqual(['Teep']);
});

test('a slow engine start gives no burst of speech', async () => {
  const phone = createSimulatedPhone({ speechEngineStartMs: 20_000 });
  startRunnerHarness(plan);
  await phone.advanceTime(25_000);
  expect(phone.utterances).toMatchObject([{ startMs: 22_100 }]);
});

test('the introduction waits for the engine to start', async () => {
  const phone = createSimulatedPhone({ speechEngineStartMs: 2010 });
  startRunnerHarness({ ...plan, introduction: 'The teep' });
  await phone.advanceTime(10_000);
  expect(phone.utterances).toMatchObject([{ text: 'The teep', startMs: 2020 }]);
});

test('a missing voice is reported once, even after a resume', async () => {
  const phone = createSimulatedPhone({ voices: [{ identifier: 'de', language: 'de-DE' }] });
  const { runner, onVoiceMissing } = startRunnerHarness(plan);
  await phone.advanceTime(15_000);
  runner.pause();
  runner.resume();
  await phone.advanceTime(15_000);
  expect(onVoiceMissing).toHaveBeenCalledTimes(1);
});

test('an installed voice is not reported as missing', async () => {
  const phone = createSimulatedPhone();
  const { onVoiceMissing } = startRunnerHarness(plan);
  await phone.advanceTime(15_000);
  expect(onVoiceMissing).not.toHaveBeenCalled();
});
