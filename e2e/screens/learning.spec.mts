import { test } from '../support/previewApp.mts';

test('Library', async ({ app }) => {
  await app.open('/library');
  await app.capture('library-techniques');
  await app.tap('Show: Combinations', 'radio');
  await app.capture('library-combinations');
  await app.fill('Search', 'zzz');
  await app.capture('library-no-results');
  await app.fill('Search', '1 2 3 rlk');
  await app.tap('The classic');
  await app.capture('combination');
  await app.open('/techniques/rear_body_kick');
  await app.capture('technique');
  await app.scrollToEnd();
  await app.capture('technique-end');
  await app.open('/techniques/spinning_elbow');
  await app.capture('technique-locked');
  await app.open('/techniques/unknown');
  await app.capture('not-found');
});

test('Path', async ({ app }) => {
  await app.open('/path');
  await app.capture('path-start');
  await app.tap('Level 1');
  await app.capture('level');
  await app.tap('Start level');
  await app.capture('live-level-introduction');
  await app.advanceUntil(app.getText('Session complete').and(app.page.getByRole('heading')));
  await app.capture('summary-level');
  await app.tap('Save');
  await app.tap('Path', 'tab');
  await app.capture('path-pro-lock');
  await app.enablePro();
  await app.tapDevControl('Load a year of history');
  await app.capture('path');
  await app.tap('Level 6');
  await app.scrollToEnd();
  await app.capture('level-locked');
  await app.tap('Back');
  await app.tapDevControl('Complete all levels');
  await app.open('/path');
  await app.capture('path-finished');
});
