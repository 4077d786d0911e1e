import { insertSessions, readAllSessions } from '@/features/history';
import { readLastConfig, type SessionConfig } from '@/features/session-setup';
import { launchApp, screen } from '@tests/support/renderApp';
import { createConfiguredDevice, READY_MS, SHORT_CONFIG } from '@tests/support/sessionFlows';
import { createSession } from '@tests/support/storedSessions';

const LOCKED_CHANGES = { styleIds: ['muay_khao'], calisthenics: true };
const LOCKED_NOTICE = 'Skipped without Pro: Muay Khao, calisthenics. Using Beginner instead.';

/** Opens Home for a free user who trained yesterday. */
async function openHome(changes: Partial<SessionConfig>) {
  const device = await createConfiguredDevice(changes);
  insertSessions(device.database, [createSession('2027-01-13')]);
  return launchApp(device);
}

test('Home shows the last session and the last used setup', async () => {
  await openHome({ rounds: 4, roundSec: 45 });

  expect(screen.getByText('Yesterday · 3 rounds · 6 min')).toBeOnTheScreen();
  expect(screen.getByText('4 × 0:45')).toBeOnTheScreen();
});

test('Quick Start runs the last used setup in one tap', async () => {
  const launched = await openHome({ mode: 'bag' });

  await launched.app.press('Quick Start');
  await launched.app.advanceTimeBatched(READY_MS + 30_000);

  expect(readAllSessions(launched.database).at(-1)).toMatchObject({
    status: 'completed',
    config: { ...SHORT_CONFIG, mode: 'bag' },
  });
});

test('Quick Start says what it drops, on Home and in the session', async () => {
  const { app } = await openHome(LOCKED_CHANGES);
  expect(screen.getByText(LOCKED_NOTICE)).toBeOnTheScreen();

  await app.press('Quick Start');

  expect(app.getPathname()).toBe('/live');
  expect(screen.getByText(LOCKED_NOTICE)).toBeOnTheScreen();
});

test('Quick Start runs without what is locked, and keeps the stored setup', async () => {
  const launched = await openHome(LOCKED_CHANGES);

  await launched.app.press('Quick Start');
  await launched.app.advanceTimeBatched(READY_MS + 30_000);

  expect(readAllSessions(launched.database).at(-1)?.config).toEqual(SHORT_CONFIG);
  expect(readLastConfig(launched.database)).toMatchObject(LOCKED_CHANGES);
});
