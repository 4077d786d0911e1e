import fc from 'fast-check';

import type { SessionPlan } from '@/features/session-setup';
import { assertAudioInvariants, computeWorkSec } from '@tests/support/faultAssertions';
import { runFaultScenario } from '@tests/support/faultDriver';
import { faultScenarioArbitrary, type FaultScenario } from '@tests/support/faultScenario';
import { createRandomSequence } from '@tests/support/randomSequence';
import { startRunnerHarness } from '@tests/support/runnerHarness';
import { createCallout, createPlan } from '@tests/support/sessionPlans';
import { createSimulatedPhone } from '@tests/support/simulators/simulatedPhone';

function createScenarioPlan(scenario: FaultScenario): SessionPlan {
  const followUpNames = scenario.betweenCallouts ? ['Jab', 'Check'] : [];
  return createPlan({
    roundCount: scenario.roundCount,
    restSec: scenario.restSec,
    restExercises: scenario.calisthenics ? ['Push-ups', 'Squats'] : [],
    round: {
      durationSec: scenario.roundSec,
      combinationPool: [createCallout(['Jab', 'Cross', 'Lead hook'], { followUpNames })],
    },
  });
}

async function checkScenario(scenario: FaultScenario): Promise<void> {
  const phone = createSimulatedPhone(scenario.phoneOptions);
  const { runner, getSnapshot, checkpoints, completions } = startRunnerHarness(
    createScenarioPlan(scenario),
    { random: createRandomSequence(scenario.seed) },
  );

  const isComplete = () => completions.length > 0;
  const run = await runFaultScenario(scenario, phone, { ...runner, getSnapshot, isComplete });

  assertAudioInvariants(scenario, phone, run);
  expect(completions).toHaveLength(run.snapshotAtKill === null ? 1 : 0);
  const storedWorkSec = (completions[0] ?? checkpoints.at(-1))?.workSec ?? 0;
  const lostWorkSec = computeWorkSec(scenario, run) - storedWorkSec;
  expect(lostWorkSec).toBeGreaterThanOrEqual(0);
  expect(lostWorkSec).toBeLessThanOrEqual(run.wasKilled ? 5 : 0);
}

test('random faults break no invariant of a session', async () => {
  const property = fc.asyncProperty(faultScenarioArbitrary, checkScenario);
  await fc.assert(property, { seed: 1, numRuns: 25 });
});
