import { readLastConfig } from '@/features/session-setup';
import { getControl, launchApp, screen } from '@tests/support/renderApp';
import {
  createConfiguredDevice,
  openSetup,
  READY_MS,
  SHORT_CONFIG,
} from '@tests/support/sessionFlows';
import { listPhrases } from '@tests/support/simulators/spokenPhrases';

test('Setup names a category as one word and single techniques by name', async () => {
  const { app } = await openSetup();
  await app.press('More options');
  await app.press('Leave out');

  await app.press('Leave out elbows');
  await app.press('Rear knee', 'checkbox');
  await app.press('Done');
  await app.press('Done');

  expect(screen.getByText('Leaving out: Rear knee, Elbows')).toBeOnTheScreen();
});

test('Setup says when nothing is left to call', async () => {
  await openSetup(
    { styleIds: ['low_kick'], excludedTechniqueIds: ['rear_low_kick', 'lead_low_kick', 'check'] },
    { isPro: true },
  );

  expect(screen.getByText(/^Nothing is left to call\./)).toBeOnTheScreen();
  expect(getControl('Start timer only')).toBeOnTheScreen();
});

test('an exclusion is stored at once, without the other edits of the setup', async () => {
  const { app, database } = await openSetup();
  await app.press('Increase rounds');
  await app.press('More options');
  await app.press('Leave out');

  await app.press('Jab', 'checkbox');

  expect(readLastConfig(database)).toEqual({ ...SHORT_CONFIG, excludedTechniqueIds: ['jab'] });
});

describe.each([
  ['a level', '/levels/1', 'Start level'],
  ['a drill', '/techniques/jab', 'Drill this'],
])('%s that needs an excluded technique', (_, url, startLabel) => {
  async function pressStart() {
    const device = await createConfiguredDevice({ excludedTechniqueIds: ['jab'] });
    const launched = await launchApp(device, url);
    await launched.app.press(startLabel);
    return launched;
  }

  test('does not start after Cancel', async () => {
    const { app } = await pressStart();

    await app.press('Cancel');

    expect(app.getPathname()).toBe(url);
  });

  test('calls it after "Include for this session"', async () => {
    const launched = await pressStart();

    await launched.app.press('Include for this session');
    await launched.app.advanceTimeBatched(READY_MS + 2000);

    expect(listPhrases(launched.phone).at(-1)).toBe('Jab');
  });

  test('leaves the last used setup unchanged', async () => {
    const launched = await pressStart();

    await launched.app.press('Include for this session');
    await launched.app.advanceTimeBatched(READY_MS + 2000);
    await launched.app.press('Stop');
    await launched.app.press('End session');

    expect(readLastConfig(launched.database)).toEqual({
      ...SHORT_CONFIG,
      excludedTechniqueIds: ['jab'],
    });
  });
});
