import { expect, test } from '../support/previewApp.mts';

test('a swipe and a confirmation delete a session', async ({ app }) => {
  await app.open('/history');
  await app.tapDevControl('Load a year of history');
  const newestSession = app.getControl('Muay Mat + Muay Khao, Thu 14 Jan');

  await app.swipeLeft(newestSession);
  await app.getText('Delete').click();
  await app.tap('Delete');

  await expect(newestSession).toBeHidden();
});

test('an exported backup is accepted by the import', async ({ app, page }) => {
  await app.open('/backup');
  await app.tapDevControl('Load custom records');
  const download = page.waitForEvent('download');
  await app.tap('Export backup');

  await app.importFile(await (await download).path());

  await expect(app.getText('2 styles')).toBeVisible();
});
