import { getControl, launchApp, queryControl, screen } from '@tests/support/renderApp';
import { READY_MS } from '@tests/support/sessionFlows';
import { listPhrases } from '@tests/support/simulators/spokenPhrases';
import { completeLevels } from '@tests/support/storedLevels';
import { createTestDevice } from '@tests/support/testDevice';

/** Longer than any level. */
const MAX_LEVEL_DURATION_MS = 255_000;

async function openAfterLevels(levelCount: number, url: string, isPro = true) {
  const device = await createTestDevice({ isPro });
  completeLevels(device.database, levelCount);
  return launchApp(device, url);
}

test('Path shows completed, available and locked levels', async () => {
  await openAfterLevels(1, '/path');

  expect(getControl('Level 1, Jab, completed')).toBeOnTheScreen();
  expect(getControl('Level 2, up next, Cross, 3 rounds · 4 min, available')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Level .*, locked$/ })).toHaveLength(8);
});

test('Path shows the finished state after ten levels', async () => {
  await openAfterLevels(10, '/path');

  expect(screen.getByText('Path complete')).toBeOnTheScreen();
  expect(screen.getByText('10 of 10 done')).toBeOnTheScreen();
  expect(queryControl('Start level')).toBeNull();
});

test('Home shows the next level', async () => {
  await openAfterLevels(2, '/');

  expect(getControl('Level 3 · Lead teep, 2 of 10 levels done')).toBeOnTheScreen();
});

test('a level shows its technique and its three rounds', async () => {
  const { app } = await openAfterLevels(2, '/path');

  await app.press('Level 3');

  expect(screen.getByText('Lead teep alone')).toBeOnTheScreen();
  expect(screen.getByText('In pairs')).toBeOnTheScreen();
  expect(screen.getByText('Mixed with jab and cross.')).toBeOnTheScreen();
});

test('a level that is not reached cannot be started', async () => {
  await openAfterLevels(1, '/levels/3');

  expect(getControl('Finish level 2 first')).toBeDisabled();
});

test('level 2 leads a free user to the Paywall', async () => {
  const { app } = await openAfterLevels(1, '/levels/2', false);

  await app.press('Unlock with Pro');

  expect(app.getPathname()).toBe('/paywall');
});

test('a link to an unknown level shows a not-found state', async () => {
  await openAfterLevels(0, '/levels/11');

  expect(screen.getByText("We can't find that level")).toBeOnTheScreen();
});

test('a level introduces its technique before the first bell', async () => {
  const launched = await openAfterLevels(0, '/levels/1');

  await launched.app.press('Start level');
  await launched.app.advanceTimeBatched(READY_MS);

  expect(listPhrases(launched.phone)).toEqual([expect.stringMatching(/^Level one\. The jab\./)]);
  expect(launched.phone.utterances[0].endMs).toBeLessThan(launched.phone.sounds[0].timeMs);
});

test('Summary of level 10 says that the path is finished', async () => {
  const launched = await openAfterLevels(9, '/levels/10');

  await launched.app.press('Start level');
  await launched.app.advanceTimeBatched(MAX_LEVEL_DURATION_MS);

  expect(screen.getByText('You have finished the whole path')).toBeOnTheScreen();
});

test('Summary of a replay names no unlock', async () => {
  const launched = await openAfterLevels(1, '/levels/1');

  await launched.app.press('Replay level');
  await launched.app.advanceTimeBatched(MAX_LEVEL_DURATION_MS);

  expect(screen.getByRole('heading', { name: 'Session complete' })).toBeOnTheScreen();
  expect(screen.queryByText('Level 1 complete')).toBeNull();
});

test('Save leads to Home after a level that was started from the Path tab', async () => {
  const launched = await openAfterLevels(0, '/path');
  await launched.app.press('Start level');
  await launched.app.advanceTimeBatched(READY_MS + 1000);
  await launched.app.press('Stop');
  await launched.app.press('End session');

  await launched.app.press('Save');

  expect(launched.app.getPathname()).toBe('/');
});
