import {
  FINISHER_ENTRY,
  insertCombination,
  insertStyle,
  readCustomRecords,
} from '@tests/support/customRecords';
import { launchApp, queryControl, renderApp, screen } from '@tests/support/renderApp';
import { listDistinctPhrases } from '@tests/support/simulators/spokenPhrases';
import { createTestDevice } from '@tests/support/testDevice';

async function buildCombination(techniqueNames: string[]) {
  const device = await createTestDevice({ isPro: true });
  const app = await renderApp(device, '/library');
  await app.press('Show: Combinations', 'radio');
  await app.press('New combination');
  await app.typeText('Combination name', 'Opener');
  for (const techniqueName of techniqueNames) await app.press(techniqueName);
  return { device, app };
}

async function renderWithFinisher(url: string) {
  const device = await createTestDevice({ isPro: true });
  insertCombination(device.database);
  insertStyle(device.database, { entries: [FINISHER_ENTRY] });
  return launchApp(device, url);
}

test('Save opens the new combination, with the Library behind it', async () => {
  const { app } = await buildCombination(['Slip', 'Overhand']);

  await app.press('Save');
  expect(screen.getByText('Your combination · SL-OH')).toBeOnTheScreen();
  await app.press('Back');
  await app.typeText('Search', 'opener');

  expect(queryControl('Opener, Slip, Overhand')).toBeOnTheScreen();
});

test('one step is refused', async () => {
  const { device, app } = await buildCombination(['Slip']);

  await app.press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Add at least 2 steps before you save.');
  expect(readCustomRecords(device.database).combinations).toEqual([]);
});

test('a seventh step is refused', async () => {
  await buildCombination(Array(7).fill('Jab'));

  expect(screen.getByText('6 of 6')).toBeOnTheScreen();
  expect(screen.getByText(/^A combination has at most 6 steps/)).toBeOnTheScreen();
});

test('the preview speaks the steps that remain after one is removed', async () => {
  const { device, app } = await buildCombination(['Jab', 'Slip', 'Jab']);

  await app.press('Remove step 1');
  await app.press('Hear it');

  expect(listDistinctPhrases(device.phone)).toEqual(['Slip, Jab']);
});

test('Back asks before it discards an added step', async () => {
  const { app } = await renderWithFinisher('/combinations/edit?combinationId=finisher');
  await app.press('Check');

  await app.press('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('the detail screen shows an edit', async () => {
  const { app } = await renderWithFinisher('/combinations/finisher');

  await app.press('Edit combination');
  await app.press('Check');
  await app.press('Save');

  expect(screen.getByText('Your combination · OH-LN-CK')).toBeOnTheScreen();
});

test('a drill calls the custom combination', async () => {
  const { device, app } = await renderWithFinisher('/combinations/finisher');

  await app.press('Drill this');
  await app.advanceTime(20_000);

  expect(listDistinctPhrases(device.phone)).toEqual(['Overhand, Lead knee']);
});

test('the Style Builder offers the custom combination', async () => {
  const { app } = await renderWithFinisher('/styles/edit');

  await app.press('Add techniques');
  await app.press('Show: Combinations', 'radio');
  await app.typeText('Search', 'finisher');

  expect(queryControl('Overhand, Lead knee, Finisher', 'checkbox')).toBeOnTheScreen();
});

test('the delete confirmation names the styles affected', async () => {
  const { app } = await renderWithFinisher('/combinations/edit?combinationId=finisher');

  await app.press('Delete combination');

  expect(screen.getByText(/^It will be removed from “Fight camp”\./)).toBeOnTheScreen();
});

describe('a delete', () => {
  async function deleteFinisher() {
    const launched = await renderWithFinisher('/combinations/finisher');
    await launched.app.press('Edit combination');
    await launched.app.press('Delete combination');
    await launched.app.press('Delete');
    return launched;
  }

  test('returns to the Library', async () => {
    const { app } = await deleteFinisher();

    expect(app.getPathname()).toBe('/library');
  });

  test('removes the combination and its style entry', async () => {
    const { database } = await deleteFinisher();

    expect(readCustomRecords(database)).toMatchObject({
      combinations: [],
      styles: [{ entries: [] }],
    });
  });
});

test('a link to a combination opens that combination while another is being edited', async () => {
  const { app } = await renderWithFinisher('/combinations/edit');
  await app.typeText('Combination name', 'Opener');

  await app.openLink('/combinations/edit?combinationId=finisher');

  expect(screen.getByLabelText('Combination name')).toHaveDisplayValue('Finisher');
});
