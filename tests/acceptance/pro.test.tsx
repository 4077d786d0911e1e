import { getMailedCode } from '@tests/support/billingActions';
import { readCustomRecords } from '@tests/support/customRecords';
import { getControl, renderApp, screen, type RenderedApp } from '@tests/support/renderApp';
import { listDistinctPhrases } from '@tests/support/simulators/spokenPhrases';
import { createTestDevice } from '@tests/support/testDevice';

import { createPurchaseStore } from '../../dev/billing/purchaseStore';

/** Duplicates "Number codes", renames "1", and opens the Style Builder's picker on the copy. */
async function renameFirstCode(app: RenderedApp, newName: string) {
  await app.press('Number codes');
  await app.press('Duplicate');
  expect(screen.getByLabelText('Jab')).toHaveDisplayValue('1');
  await app.typeText('Jab', newName);
  await app.press('Save');

  await app.openLink('/setup');
  await app.press('New style');
  await app.typeText('Style name', 'My gym');
  await app.press('Add techniques');
  await app.press('Pick from');
  await app.press('Number codes copy', 'radio');
}

async function saveAndRunStyle(app: RenderedApp) {
  await app.press('Save');
  await app.press('My gym', 'checkbox');
  await app.press('Beginner', 'checkbox');
  await app.press('Start');
  await app.advanceTime(20_000);
}

test('check 7: a style built from a renamed group speaks "Jab"', async () => {
  const device = await createTestDevice({ isPro: true });
  const app = await renderApp(device, '/groups');

  await renameFirstCode(app, 'Jab');
  await app.press('Jab', 'checkbox');
  await app.press('Done · 1 picked');
  await saveAndRunStyle(app);

  expect(listDistinctPhrases(device.phone)).toEqual(['Jab']);
});

test('check 7: a name that no built-in group has is spoken alone and in a combination', async () => {
  const device = await createTestDevice({ isPro: true });
  const app = await renderApp(device, '/groups');

  await renameFirstCode(app, 'Sting');
  await app.press('Sting', 'checkbox');
  await app.press('Show: Combinations', 'radio');
  await app.press('Sting, 2, One-two', 'checkbox');
  await app.press('Done · 2 picked');
  await saveAndRunStyle(app);

  expect(listDistinctPhrases(device.phone)).toEqual(['Sting', 'Sting, 2']);
});

test('check 8: saving a style with no entries shows an error and stores nothing', async () => {
  const device = await createTestDevice({ isPro: true });
  const app = await renderApp(device, '/styles/edit');

  await app.typeText('Style name', 'Fight camp');
  await app.press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Add at least one technique before you save.',
  );
  expect(readCustomRecords(device.database).styles).toEqual([]);
});

test('check 11: Buy in airplane mode shows the offline message and opens no checkout', async () => {
  const device = await createTestDevice();
  device.services.network.isOnline.mockResolvedValue(false);
  const app = await renderApp(device, '/paywall');

  await app.press('Buy');

  expect(screen.getByText("You're offline – try again when connected.")).toBeOnTheScreen();
  expect(device.openCheckout).not.toHaveBeenCalled();
});

test('check 12: a lifetime purchase on one device is restored on another', async () => {
  const purchaseStore = createPurchaseStore();
  const buyerApp = await renderApp(await createTestDevice({ purchaseStore }), '/paywall');
  await buyerApp.press('Lifetime', 'radio');
  await buyerApp.press('Buy');
  await buyerApp.kill();

  const newDevice = await createTestDevice({ purchaseStore });
  const app = await renderApp(newDevice, '/setup');
  await app.press('Between callouts');
  await app.press('Restore a purchase');
  await app.typeText('E-mail', ' Name@Example.com ');
  await app.press('Send code');
  await app.typeText('Six-digit code', getMailedCode(newDevice));

  expect(app.getPathname()).toBe('/setup');
  expect(getControl('Between callouts', 'switch')).toBeEnabled();
});
