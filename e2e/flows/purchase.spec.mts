import { expect, test } from '../support/previewApp.mts';

test('a purchase returns to Setup with the style unlocked, and survives a reload', async ({
  app,
}) => {
  await app.open('/setup');
  await app.tap('Muay Mat');
  await app.tap('Buy · 7 days free');
  await app.tap('Pay');
  await expect(app.getControl('Muay Mat', 'checkbox')).toBeVisible();

  await app.open('/purchases');

  await expect(app.getText('Free trial · first payment 21 Jan 2027')).toBeVisible();
});
