import { createStyleEntry, insertStyle } from '@tests/support/customRecords';
import { launchApp, screen } from '@tests/support/renderApp';
import { createConfiguredDevice, openSetup, READY_MS } from '@tests/support/sessionFlows';
import { listPhrases } from '@tests/support/simulators/spokenPhrases';

/** Opens Setup with a style whose one entry is "Jab, Cross, Lead kick". */
async function openSetupWithOneCombination() {
  const device = await createConfiguredDevice({ styleIds: ['custom'] }, { isPro: true });
  insertStyle(device.database, {
    id: 'custom',
    entries: [createStyleEntry('combination', 'one_two_switch_kick')],
  });
  return launchApp(device, '/setup');
}

test('check 3: at Novice speed and difficulty 1, every gap is at least 4.0 s', async () => {
  const launched = await openSetup({ speed: 'pro', difficulty: 5, roundSec: 60 });
  await launched.app.press('Callout speed: Novice', 'radio');
  await launched.app.press('Difficulty: 1', 'radio');
  await launched.app.press('Start');

  await launched.app.advanceTimeBatched(READY_MS + 60_000);

  const callouts = launched.phone.utterances;
  const gapsMs = callouts.slice(1).map(({ startMs }, index) => startMs - callouts[index].endMs);
  expect(gapsMs.length).toBeGreaterThanOrEqual(5);
  expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(4000);
});

test('check 4: every follow-up comes right after a combination, never a technique', async () => {
  const device = await createConfiguredDevice(
    { styleIds: ['custom'], speed: 'pro' },
    { isPro: true },
  );
  // With two entries the no-repeat rule alternates them, and neither is called "Jab" or "Check".
  insertStyle(device.database, {
    id: 'custom',
    entries: [
      createStyleEntry('technique', 'rear_knee'),
      createStyleEntry('combination', 'one_two'),
    ],
  });
  const launched = await launchApp(device, '/setup');
  await launched.app.press('Between callouts', 'switch');
  await launched.app.press('Start');

  await launched.app.advanceTimeBatched(READY_MS + 30_000);

  const phrases = listPhrases(launched.phone);
  const precedingPhrases = phrases.filter((_, index) => /^(Jab|Check)$/.test(phrases[index + 1]));
  expect(precedingPhrases.length).toBeGreaterThanOrEqual(3);
  expect(new Set(precedingPhrases)).toEqual(new Set(['Jab, Cross']));
});

test('check 4: the screen shows a follow-up under its combination', async () => {
  const launched = await openSetupWithOneCombination();
  await launched.app.press('Between callouts', 'switch');
  await launched.app.press('Start');

  await launched.app.advanceTimeBatched(READY_MS + 4000);

  expect(screen.getByTestId('spoken-text')).toHaveTextContent(/^JabCrossLead kick\+ (Jab|Check)$/);
});

test('check 5: an orthodox user hears the lead kick of a combination as "Lead kick"', async () => {
  const launched = await openSetupWithOneCombination();
  await launched.app.press('Start');

  await launched.app.advanceTimeBatched(READY_MS + 2000);

  expect(listPhrases(launched.phone)).toEqual(['Jab, Cross, Lead kick']);
});

test('check 5: a southpaw hears and sees it as "Rear kick"', async () => {
  const launched = await openSetupWithOneCombination();
  await launched.app.press('Southpaw', 'switch');
  await launched.app.press('Start');

  await launched.app.advanceTimeBatched(READY_MS + 2000);

  expect(listPhrases(launched.phone)).toEqual(['Jab, Cross, Rear kick']);
  expect(screen.getByTestId('spoken-text')).toHaveTextContent('JabCrossRear kick');
});
