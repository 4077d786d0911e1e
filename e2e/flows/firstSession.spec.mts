import { expect, test } from '../support/previewApp.mts';

test('a first launch leads to a saved session that survives a reload', async ({ app }) => {
  await app.open();
  await expect(app.getText('No sessions yet')).toBeVisible();
  await app.capture('1-home');

  await app.tap('Start');
  await app.tap('Quick', 'radio');
  await app.tap('Decrease rounds');
  await app.capture('2-setup');

  await app.tap('Start');
  await app.capture('3-ready');
  await app.advanceSeconds(14);
  await app.capture('4-round');
  await app.tap('Pause');
  await app.capture('5-paused');
  await app.tap('Resume');
  await app.advanceUntil(app.getControl('Skip rest'));
  await app.capture('6-rest');
  await app.advanceUntil(app.getControl('Save'));

  await expect(app.getText('2/2')).toBeVisible();
  await app.tap('Effort 3 of 5', 'radio');
  await app.fill('Note', 'First one done');
  await app.capture('7-summary');
  await app.tap('Save');
  await expect(app.getText('Today · 2 rounds · 2 min')).toBeVisible();
  await app.capture('8-home');

  await app.open('/history');
  await app.tap('Beginner');
  await expect(app.page.getByRole('textbox', { name: 'Note' })).toHaveValue('First one done');
});

test('a session cut short by a reload is stored at the next launch', async ({ app, page }) => {
  page.on('dialog', (dialog) => void dialog.accept());
  await app.open('/setup');
  await app.tap('Start');
  await app.advanceSeconds(30);

  await app.open();

  await expect(app.getText(/Your last session was cut short/)).toBeVisible();
});
