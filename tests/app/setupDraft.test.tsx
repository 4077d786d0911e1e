import { readLastConfig, savePreset } from '@/features/session-setup';
import { getControl, renderApp, screen } from '@tests/support/renderApp';
import {
  createConfiguredDevice,
  openSetup,
  READY_MS,
  SHORT_CONFIG,
} from '@tests/support/sessionFlows';

test('a saved preset keeps a technique that was excluded after it was saved', async () => {
  const device = await createConfiguredDevice({ excludedTechniqueIds: ['rear_knee'] });
  savePreset(device.database, {
    id: 'bag',
    name: 'Bag work',
    config: { ...SHORT_CONFIG, mode: 'bag' },
    createdAt: '2027-01-01T00:00:00.000Z',
  });
  const app = await renderApp(device, '/setup');

  await app.press('Bag work', 'radio');
  await app.press('Start');

  expect(readLastConfig(device.database)).toMatchObject({
    mode: 'bag',
    excludedTechniqueIds: ['rear_knee'],
  });
});

test('Setup opens with the last used setup after an edit that was not started', async () => {
  const { app } = await openSetup();
  await app.press('Mode: Pads', 'radio');

  await app.press('Back');
  await app.press('New session');

  expect(getControl('Mode: Shadow', 'radio')).toBeChecked();
});

test('a double tap on Done closes one screen', async () => {
  const { app } = await openSetup();
  await app.press('More options');

  await app.pressTwice('Done');

  expect(app.getPathname()).toBe('/setup');
});

test('a round with nothing to call shows "Free work"', async () => {
  const { app } = await openSetup({ styleIds: [] });

  await app.press('Start timer only');
  await app.advanceTime(READY_MS + 2000);

  expect(screen.getByText('Free work')).toBeOnTheScreen();
});
