import { expect, test } from '../support/previewApp.mts';

test('Paywall', async ({ app }) => {
  await app.open('/setup');
  await app.tapDevControl('unavailable', 'radio');
  await app.tap('Muay Mat');
  await app.capture('paywall-unavailable');
  await app.tap('Close');
  await app.tapDevControl('offline', 'radio');
  await app.tap('Muay Mat');
  await app.tap('Buy');
  await app.capture('paywall-offline');
  await app.tapDevControl('slow', 'radio');
  await app.tap('Retry');
  // The label gains the trial once the prices arrive.
  await app.page.getByRole('button', { name: /^Buy/ }).click();
  await app.capture('paywall-loading');
  await app.tap('Cancel');
  await app.capture('paywall-cancelled');
  await app.tap('Close');
  await app.tapDevControl('refusing', 'radio');
  await app.tap('Muay Mat');
  await expect(app.getText('$29.99')).toBeVisible();
  await app.capture('paywall');
  await app.tap('Buy · 7 days free');
  await app.capture('dev-checkout');
  await app.tap('Pay');
  await app.capture('paywall-refused');

  await app.tap('Dev panel');
  await app.tap('slow', 'radio');
  for (let delaySec = 3; delaySec < 20; delaySec += 1) await app.tap('Increase delay');
  await app.tap('Close');
  await app.tap('Buy · 7 days free');
  await app.advanceUntil(app.getText(/took too long/));
  await app.capture('paywall-timed-out');
});

test('Purchases and restore', async ({ app }) => {
  await app.open('/purchases');
  await app.capture('purchases-free');
  await app.tap('Restore a purchase');
  await app.fill('E-mail', 'not an address');
  await app.tap('Send code');
  await app.capture('restore-email-error');
  await app.fill('E-mail', 'name@example.com');
  await app.tap('Send code');
  await app.fill('Six-digit code', '012345');
  await app.capture('restore-wrong-code');
  await app.tap('Back');
  await app.tapDevControl('past due');
  await app.capture('purchases-past-due');
  await app.tapDevControl('annual');
  await app.open('/paywall');
  await app.capture('paywall-already-pro');
  await app.tap('Dev panel');
  await app.capture('dev-panel');
});

test('Technique Manager', async ({ app }) => {
  await app.open('/groups');
  await app.capture('groups-free');
  await app.open('/groups/number_codes');
  await app.capture('group-locked');
  await app.enablePro();
  await app.capture('group-built-in');
  await app.tapDevControl('Load custom records');
  await app.open('/groups');
  await app.capture('groups');
  await app.tap('Saturday morning fighters class commands');
  await app.capture('group-edit');
  await app.fill('Cross', 'rear hook');
  await app.tap('Save');
  await app.capture('group-name-error');
  await app.advanceSeconds(7);
  await app.tap('Delete group');
  await app.capture('group-delete-question');
});

test('Style Builder and own combinations', async ({ app }) => {
  await app.open('/styles');
  await app.enablePro();
  await app.capture('styles-empty');
  await app.tapDevControl('Load custom records');
  await app.capture('styles');
  await app.tap('New style');
  await app.tap('Save');
  await app.capture('style-errors');
  await app.tap('Add techniques');
  await app.tap('Jab', 'checkbox');
  await app.capture('style-picker');
  await app.tap('Show: Combinations', 'radio');
  await app.tap('Jab, Cross', 'checkbox');
  await app.tap('Done · 2 picked');
  await app.fill('Style name', 'Fight camp');
  await app.capture('style-edit');
  await app.tap('Save');
  await expect(app.getControl('Fight camp')).toBeVisible();

  await app.open('/combinations/edit');
  await app.capture('combination-new');
  await app.open('/combinations/sample-combination');
  await app.capture('combination-own');
  await app.tap('Edit combination');
  await app.capture('combination-edit');
});
