import { getControl, launchApp, screen, type LaunchedApp } from '@tests/support/renderApp';
import { createTestDevice } from '@tests/support/testDevice';

/** Level 1's Ready phase, three rounds and two rests. */
const LEVEL_DURATION_MS = 10_000 + 240_000;

async function startFirstLevel(isPro: boolean): Promise<LaunchedApp> {
  const launched = await launchApp(await createTestDevice({ isPro }), '/path');
  await launched.app.press('Start level');
  return launched;
}

test('check 6: completing level 1 makes level 2 available to a Pro user', async () => {
  const launched = await startFirstLevel(true);

  await launched.app.advanceTimeBatched(LEVEL_DURATION_MS);
  expect(screen.getByText('Unlocked: Level 2 · Cross')).toBeOnTheScreen();
  await launched.app.navigateBack();

  expect(getControl('Level 1, Jab, completed')).toBeOnTheScreen();
  expect(getControl('Level 2, up next, Cross, 3 rounds · 4 min, available')).toBeOnTheScreen();
});

test('check 6: completing level 1 shows level 2 with a lock to a free user', async () => {
  const launched = await startFirstLevel(false);

  await launched.app.advanceTimeBatched(LEVEL_DURATION_MS);
  expect(screen.getByText('Next, with Pro: Level 2 · Cross')).toBeOnTheScreen();
  await launched.app.navigateBack();

  expect(getControl('Level 1, Jab, completed')).toBeOnTheScreen();
  expect(getControl('Level 2, up next, Cross, 3 rounds · 4 min, locked')).toBeOnTheScreen();
});

test('check 6: a level stopped in its last second is not completed', async () => {
  const launched = await startFirstLevel(true);

  await launched.app.advanceTimeBatched(LEVEL_DURATION_MS - 500);
  await launched.app.press('Stop');
  await launched.app.press('End session');
  expect(screen.getByText('Finish all three rounds to complete this level.')).toBeOnTheScreen();
  await launched.app.navigateBack();

  expect(getControl('Level 1, up next, Jab, 3 rounds · 4 min, available')).toBeOnTheScreen();
  expect(getControl('Level 2, Cross, locked')).toBeOnTheScreen();
});
