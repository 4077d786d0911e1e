import { readLastConfig, readPresets, savePreset } from '@/features/session-setup';
import { CREATED_AT, insertStyle } from '@tests/support/customRecords';
import { createRoundSchedule } from '@tests/support/planBuilder';
import { fireEvent, getControl, launchApp, screen } from '@tests/support/renderApp';
import { createConfiguredDevice, openSetup, SHORT_CONFIG } from '@tests/support/sessionFlows';
import { setDiskFull } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

test('the first setup is Shadow, Beginner, 3 × 2:00, 1:00 rest, Novice, difficulty 2', async () => {
  const { app, database } = await launchApp(await createTestDevice(), '/setup');
  expect(screen.getByText('8:00')).toBeOnTheScreen();

  await app.press('Start');

  expect(readLastConfig(database)).toMatchObject({
    mode: 'shadow',
    styleIds: ['beginner'],
    rounds: 3,
    roundSec: 120,
    restSec: 60,
    speed: 'novice',
    difficulty: 2,
  });
});

test('a session starts even when its setup cannot be stored', async () => {
  const { app, database } = await openSetup();
  setDiskFull(database, true);

  await app.press('Start');

  expect(screen.getByRole('heading', { name: 'Ready' })).toBeOnTheScreen();
});

test('Setup says that calisthenics need a rest', async () => {
  const { app } = await openSetup({ rounds: 2, restSec: 0 }, { isPro: true });

  await app.press('Calisthenics', 'switch');

  expect(screen.getByText(/no calisthenics will run/)).toBeOnTheScreen();
});

test('an empty style cannot be selected, and opens its editor', async () => {
  const device = await createTestDevice({ isPro: true });
  insertStyle(device.database, { entries: [] });
  const { app } = await launchApp(device, '/setup');

  await app.press('Fight camp (empty)');

  expect(app.getPathname()).toBe('/styles/edit');
});

describe('a stepper', () => {
  async function holdButton(name: string, repeatCount: number, changes = {}) {
    const { app } = await openSetup(changes);
    await fireEvent(getControl(name), 'longPress');
    for (let index = 0; index < repeatCount; index += 1) await app.advanceTime(110);
    return app;
  }

  test('repeats while held and stops on release', async () => {
    const app = await holdButton('Increase rounds', 6);

    await fireEvent(getControl('Increase rounds'), 'pressOut');
    await app.advanceTime(1000);

    expect(screen.getByText('7')).toBeOnTheScreen();
  });

  test.each([
    ['Increase rounds', { rounds: 18 }, '20'],
    ['Increase length', { rounds: 2, roundSec: 570 }, '10:00'],
    ['Decrease rest', { restSec: 30 }, '0:00'],
  ])('%s stops at its limit', async (name, changes, limitText) => {
    await holdButton(name, 4, changes);

    expect(screen.getByText(limitText)).toBeOnTheScreen();
    expect(getControl(name)).toBeDisabled();
  });
});

describe('presets', () => {
  async function openWithPreset(url: string) {
    const device = await createConfiguredDevice();
    const config = { ...SHORT_CONFIG, mode: 'bag', southpaw: true, rounds: 7 } as const;
    savePreset(device.database, { id: 'tuesday', name: 'Tuesday', config, createdAt: CREATED_AT });
    return launchApp(device, url);
  }

  test.each([
    ['Muay Thai', 5, 180, 120],
    ['Amateur', 3, 120, 60],
    ['Boxing', 12, 180, 60],
    ['Quick', 3, 60, 30],
  ])('%s fills in the timing alone', async (name, rounds, roundSec, restSec) => {
    const { app, database } = await openSetup({ mode: 'pads' });

    await app.press(name, 'radio');
    expect(getControl(name, 'radio')).toBeChecked();
    await app.press('Start');

    expect(readLastConfig(database)).toMatchObject({ mode: 'pads', rounds, roundSec, restSec });
  });

  test('a custom preset fills in the whole setup', async () => {
    const { app } = await openWithPreset('/setup');

    await app.press('Tuesday', 'radio');

    expect(getControl('Mode: Heavy bag', 'radio')).toBeChecked();
    expect(getControl('Southpaw', 'switch')).toBeChecked();
    expect(screen.getByText('7')).toBeOnTheScreen();
  });

  test('the edited setup is saved under a name', async () => {
    const { app, database } = await openSetup();
    await app.press('Increase rounds');
    await app.press('My presets');
    await app.press('Save current setup');

    await app.typeText('Preset name', 'Lunch break');
    await app.press('Save');

    expect(getControl('Lunch break')).toBeOnTheScreen();
    expect(readPresets(database)).toMatchObject([{ config: { ...SHORT_CONFIG, rounds: 2 } }]);
  });

  test("a built-in preset's name is refused", async () => {
    const { app, database } = await launchApp(await createTestDevice(), '/presets/edit');

    await app.typeText('Preset name', 'boxing');
    await app.press('Save');

    expect(screen.getByText('That name is already in use. Choose another.')).toBeOnTheScreen();
    expect(readPresets(database)).toEqual([]);
  });

  test('a rename keeps the setup', async () => {
    const { app, database } = await openWithPreset('/presets');
    await app.press('Tuesday');

    await app.typeText('Preset name', 'Friday');
    await app.press('Save');

    expect(getControl('Friday')).toBeOnTheScreen();
    expect(readPresets(database)).toMatchObject([{ name: 'Friday', config: { rounds: 7 } }]);
  });

  test('a delete asks, and then empties the list', async () => {
    const { app } = await openWithPreset('/presets');
    await app.press('Tuesday');

    await app.press('Delete preset');
    await app.press('Delete');

    expect(screen.getByText('No presets yet')).toBeOnTheScreen();
  });
});

describe('the round schedule', () => {
  test('is summarised on Setup', async () => {
    const { app } = await openSetup({}, { isPro: true });
    await app.press('More options');

    await app.press('Warm-up round', 'switch');
    await app.press('Difficulty by round: Pyramid', 'radio');
    await app.press('Done');

    expect(screen.getByText('Warm-up round · Pyramid difficulty')).toBeOnTheScreen();
  });

  test('assigns a style to a round', async () => {
    const roundSchedule = createRoundSchedule({ stylePerRound: true });
    const { app } = await openSetup(
      { styleIds: ['beginner', 'boxing'], roundSchedule },
      { isPro: true },
    );
    await app.press('More options');

    await app.press('Beginner, Round 1 · difficulty 2');
    await app.press('Boxing', 'radio');

    expect(getControl('Boxing, Round 1 · difficulty 2')).toBeOnTheScreen();
  });
});
