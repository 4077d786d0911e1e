import { screen } from '@tests/support/renderApp';
import { READY_MS, startSession } from '@tests/support/sessionFlows';

async function runTwoShortRounds() {
  const launched = await startSession({ rounds: 2, roundSec: 30, restSec: 15 });
  await launched.app.advanceTimeBatched(READY_MS + 80_000);
  return launched;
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
