import fc from 'fast-check';

import { checkFaultScenario } from '@tests/support/faultCheck';
import { faultScenarioArbitrary } from '@tests/support/faultScenario';

test('random faults break no invariant of a session', async () => {
  const property = fc.asyncProperty(faultScenarioArbitrary, checkFaultScenario);
  await fc.assert(property, { seed: 1, numRuns: 25 });
});
