import { getControl, renderApp, screen } from '@tests/support/renderApp';
import { createTestDevice } from '@tests/support/testDevice';

test('check 1: a fresh install shows "No sessions yet" and a streak of 0', async () => {
  await renderApp(await createTestDevice());

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
});

test('check 1: Beginner is the only selectable style on a fresh install', async () => {
  const app = await renderApp(await createTestDevice());

  await app.press('Start');
  await app.press('All 18');

  expect(screen.getAllByRole('checkbox')).toEqual([getControl('Beginner', 'checkbox')]);
});

test('check 1: freestyle is selectable on a fresh install', async () => {
  const app = await renderApp(await createTestDevice());

  await app.press('Start');
  await app.press('Freestyle', 'switch');

  expect(getControl('Freestyle', 'switch')).toBeChecked();
});
