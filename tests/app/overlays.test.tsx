import { BackHandler, Platform } from 'react-native';

import { showToast } from '@/shared/ui';
import { act, queryControl, renderApp, screen } from '@tests/support/renderApp';
import { createTestDevice } from '@tests/support/testDevice';

async function openBellSheet() {
  const app = await renderApp(await createTestDevice(), '/settings');
  await app.press('Bell');
  return app;
}

test('an open sheet hides the screen behind it from screen readers', async () => {
  await openBellSheet();

  expect(queryControl('Backup')).toBeNull();
});

test('Close dismisses a sheet', async () => {
  const app = await openBellSheet();

  await app.press('Close');

  expect(queryControl('Gong', 'radio')).toBeNull();
});

test('a link that changes the screen dismisses its sheet', async () => {
  const app = await openBellSheet();

  await app.openLink('/achievements');

  expect(queryControl('Gong', 'radio')).toBeNull();
});

if (Platform.OS === 'android') {
  test('Android Back dismisses the sheet and keeps the screen', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await openBellSheet();
    const [, newestListener] = addListener.mock.calls.at(-1);

    const isHandled = await act(() => newestListener());

    expect([isHandled, queryControl('Gong', 'radio'), app.getPathname()]).toEqual([
      true,
      null,
      '/settings',
    ]);
  });
}

test('a toast disappears after 6 s', async () => {
  const app = await renderApp(await createTestDevice());
  await act(() => showToast('Saved'));

  await app.advanceTime(6000);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a toast with an action stays', async () => {
  const app = await renderApp(await createTestDevice());
  await act(() => showToast('Not saved', { label: 'Retry', onPress: jest.fn() }));

  await app.advanceTime(10_000);

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('an unknown link shows a screen that leads Home', async () => {
  const app = await renderApp(await createTestDevice(), '/no/such/screen');

  await app.press('Go to Home');

  expect(app.getPathname()).toBe('/');
});

test('Back on a screen that a link opened leads Home', async () => {
  const app = await renderApp(await createTestDevice(), '/techniques/jab');

  await app.press('Back');

  expect(app.getPathname()).toBe('/');
});
