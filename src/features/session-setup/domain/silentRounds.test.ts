import { createPlanBuilder, createRoundSchedule } from '@tests/support/planBuilder';

import { DEFAULT_SESSION_CONFIG, type SessionConfig } from './sessionConfig';
import { describeSilentRounds, findSilentRounds } from './silentRounds';

const LOW_KICK_EXCLUSIONS = ['rear_low_kick', 'lead_low_kick', 'check'];

async function describeConfig(changes: Partial<SessionConfig>): Promise<string | null> {
  const { catalog } = await createPlanBuilder();
  const config = { ...DEFAULT_SESSION_CONFIG, ...changes };
  return describeSilentRounds(config, findSilentRounds(config, catalog));
}

test('a timer-only setup has no warning', async () => {
  expect(await describeConfig({ styleIds: [] })).toBeNull();
});

test('a blend has no warning while one of its styles has entries left', async () => {
  const changes = { styleIds: ['low_kick', 'boxing'], excludedTechniqueIds: LOW_KICK_EXCLUSIONS };

  expect(await describeConfig(changes)).toBeNull();
});

test('the warning names the rounds whose style has no entry left', async () => {
  const message = await describeConfig({
    styleIds: ['low_kick', 'boxing'],
    excludedTechniqueIds: LOW_KICK_EXCLUSIONS,
    roundSchedule: createRoundSchedule({ stylePerRound: true }),
  });

  expect(message).toBe('Nothing is left to call in rounds 1 and 3.');
});
