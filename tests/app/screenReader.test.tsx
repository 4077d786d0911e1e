import { AccessibilityInfo } from 'react-native';

import { renderApp } from '@tests/support/renderApp';
import { createTestDevice } from '@tests/support/testDevice';

async function listAnnouncementsAfterPress(url: string, controlName: string) {
  const app = await renderApp(await createTestDevice({ isPro: true }), url);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await app.press(controlName);
  return announce.mock.calls.map(([message]) => message);
}

test('a field error is announced with its label', async () => {
  expect(await listAnnouncementsAfterPress('/presets/edit', 'Save')).toEqual([
    'Preset name: Enter a name.',
  ]);
});

test('an error notice is announced', async () => {
  expect(await listAnnouncementsAfterPress('/styles/edit', 'Save')).toContain(
    'Add at least one technique before you save.',
  );
});

test('a stepper announces its new value', async () => {
  expect(await listAnnouncementsAfterPress('/setup', 'Increase rest')).toEqual(['1:15']);
});

test('a sheet announces its title', async () => {
  expect(await listAnnouncementsAfterPress('/settings', 'Bell')).toEqual(['Bell']);
});
