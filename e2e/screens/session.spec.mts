import { expect, test } from '../support/previewApp.mts';

test('first launch and Session Setup', async ({ app }) => {
  await app.open();
  await app.capture('home-first-launch');
  await app.tap('Start');
  await app.capture('setup');
  await app.tap('Southpaw', 'switch');
  await app.scrollToEnd();
  await app.capture('setup-options-free');
  await app.tap('All 18');
  await app.capture('setup-styles-free');
  await app.tap('Done');
  await app.tap('More options');
  await app.capture('more-options-free');
  await app.tap('Leave out');
  for (const category of ['punches', 'kicks', 'knees', 'defence'])
    await app.tap(`Leave out ${category}`);
  await app.capture('leave-out-everything');
  await app.tap('Done');
  await app.tap('Done');
  await app.capture('setup-nothing-to-call');
  await app.tap('My presets');
  await app.capture('presets-empty');
  await app.tap('Save current setup');
  await app.tap('Save');
  await app.capture('preset-name-error');

  await app.open('/techniques/jab');
  await app.tap('Drill this');
  await app.capture('exclusion-question');
  await app.open('/setup');
  await app.tap('Start timer only');
  await app.advanceSeconds(20);
  await app.capture('live-timer-only');
  app.page.on('dialog', (dialog) => void dialog.accept());
  await app.open();
  await app.capture('home-session-recovered');
});

test('Session Setup with Pro', async ({ app }) => {
  await app.open();
  await app.enablePro();
  await app.tapDevControl('Load custom records');
  await app.tap('New session');
  await app.tap('Muay Thai', 'radio');
  await app.tap('Muay Khao', 'checkbox');
  await app.tap('Championship rounds on the big heavy bag', 'checkbox');
  await app.capture('setup-pro');
  await app.tap('Calisthenics', 'switch');
  await app.scrollToEnd();
  await app.capture('setup-options-pro');
  await app.tap('More options');
  await app.tap('A style per round', 'switch');
  await app.tap('Warm-up round', 'switch');
  await app.tap('Difficulty by round: Pyramid', 'radio');
  await app.capture('more-options-pro');
  await app.tap('Muay Khao');
  await app.capture('round-style-sheet');
  await app.tap('Beginner', 'radio');
  await app.tap('Done');
  await app.tap('My presets');
  await app.capture('presets');
  await app.tap('Tuesday evening bag work before sparring');
  await app.capture('preset-edit');
});

test('Live Session and Summary', async ({ app }) => {
  await app.open('/setup');
  await app.tap('Quick', 'radio');
  await app.tap('Difficulty: 5', 'radio');
  await app.tap('Start');
  await app.capture('live-ready');
  await app.advanceSeconds(22);
  await app.capture('live-round');
  await app.tap('Pause');
  await app.capture('live-paused');
  await app.tap('Stop');
  await app.capture('live-end-question');
  await app.tap('Keep training');
  await app.tapDevControl('Simulate a call');
  await app.capture('live-interrupted');
  await app.tap('Resume');
  await app.advanceUntil(app.getText(/^0:0\d$/));
  await app.capture('live-last-seconds');
  await app.advanceUntil(app.getControl('Skip rest'));
  await app.advanceSeconds(2);
  await app.capture('live-rest');
  await app.failWrites();
  await app.advanceUntil(app.getText("Your session isn't saved yet"));
  await app.capture('live-store-failed');
  await app.tapDevControl('Allow writes');
  await app.tap('Retry');
  await app.tap('Effort 4 of 5', 'radio');
  await app.capture('summary');
  await app.fill('Note', 'Long note. '.repeat(50));
  await app.scrollToEnd();
  await app.capture('summary-note-too-long');
});

test('Live Session with the longest callout, upright and on its side', async ({ app }) => {
  await app.open();
  await app.enablePro();
  await app.tapDevControl('Load custom records');
  await app.tap('New session');
  await app.tap('Tuesday evening bag work before sparring', 'radio');
  await app.tap('Start');
  await app.advanceUntil(app.getText(/^\+ /));
  await app.capture('live-long-names');

  await app.rotate();
  await app.capture('live-landscape');
  await app.tap('Pause');
  await app.capture('live-landscape-paused');
  await app.tap('Stop');
  await app.capture('live-landscape-end-question');
  await app.tap('End session');

  await app.rotate();
  await expect(app.getText('Session ended')).toBeVisible();
  await app.capture('summary-stopped');
  await app.tap('Save');
  await app.tapDevControl('expire');
  await app.capture('home-pro-lapsed');
});
