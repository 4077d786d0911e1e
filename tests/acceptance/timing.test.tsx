import { DEFAULT_SESSION_CONFIG, saveLastConfig } from '@/features/session-setup';
import { renderApp, screen } from '@tests/support/renderApp';
import { createTestDevice } from '@tests/support/testDevice';

const READY_MS = 10_000;

async function runTwoShortRounds() {
  const device = await createTestDevice();
  saveLastConfig(device.database, {
    ...DEFAULT_SESSION_CONFIG,
    rounds: 2,
    roundSec: 30,
    restSec: 15,
  });
  const app = await renderApp(device, '/setup');
  await app.press('Start');
  await app.advanceTime(READY_MS + 80_000);
  return device;
}

test('check 2: bells and claps sound at their times', async () => {
  const { phone } = await runTwoShortRounds();

  expect(phone.sounds.map(({ name, timeMs }) => [name, timeMs - READY_MS])).toEqual([
    ['bell', 0],
    ['clap', 20_000],
    ['bell', 30_000],
    ['bell', 45_000],
    ['clap', 65_000],
    ['bell', 75_000],
  ]);
});

test('check 2: Summary shows 2 completed rounds and 60 s of work', async () => {
  await runTwoShortRounds();

  expect(screen.getByLabelText('2/2 rounds')).toBeOnTheScreen();
  expect(screen.getByLabelText('1:00 work time')).toBeOnTheScreen();
});
