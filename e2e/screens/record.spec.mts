import { expect, PreviewApp, test } from '../support/previewApp.mts';

test('History', async ({ app }) => {
  await app.open('/history');
  await app.capture('history-empty');
  await app.enablePro();
  await app.tapDevControl('Load a year of history');
  await app.capture('history');
  await app.swipeLeft(app.getControl('Muay Mat + Muay Khao'));
  await app.capture('history-swipe');
  await app.getText('Delete').click();
  await app.capture('history-delete-question');
  await app.tap('Cancel');
  await app.tap('Muay Mat + Muay Khao');
  await app.capture('session-detail');
  await app.tap('Effort 5 of 5', 'radio');
  await app.failWrites();
  await app.tap('Save');
  await app.capture('write-failed');
  await app.tap('Dismiss');
  await app.tap('Back');
  await app.capture('discard-question');
  await app.tap('Discard');
  await app.tap('Achievements');
  await app.capture('achievements');
  await app.scrollToEnd();
  await app.capture('achievements-end');
  await app.tap('Back');
  await app.tap('Home', 'tab');
  await app.capture('home');
});

test('Settings and backup', async ({ app, page }) => {
  await app.open('/settings');
  await app.capture('settings');
  await app.scrollToEnd();
  await app.capture('settings-end');
  await app.tap('Bell');
  await app.capture('settings-bell-sheet');
  await app.tap('Close');
  await app.tap('Technique names');
  await app.capture('settings-names-sheet');
  await app.tap('Close');
  await app.tap('Backup');
  await app.capture('backup');
  await app.importFile('tests/fixtures/backup-v1.json');
  await app.capture('backup-preview');
  await app.tap('Cancel');
  await app.importFile('package.json');
  await app.capture('backup-refused');
  await expect(page.getByRole('alert')).toBeVisible();
});

test('a database that does not open', async ({ app, context }, testInfo) => {
  await app.open();
  // The first tab holds the lock on the database file.
  const secondTab = new PreviewApp(await context.newPage(), testInfo);
  await secondTab.open();
  await expect(secondTab.getText("Your training data didn't open")).toBeVisible();
  await secondTab.capture('database-failed');
});
