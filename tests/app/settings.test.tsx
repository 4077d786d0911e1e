import { Platform } from 'react-native';

import { updatePreferences } from '@/features/preferences';
import { DEFAULT_SESSION_CONFIG, saveLastConfig } from '@/features/session-setup';
import { createStyleEntry, insertStyle } from '@tests/support/customRecords';
import {
  getControl,
  launchApp,
  renderApp,
  screen,
  type RenderedApp,
} from '@tests/support/renderApp';
import { createTestDevice, type TestDeviceOptions } from '@tests/support/testDevice';

async function openSettings(options?: TestDeviceOptions) {
  return launchApp(await createTestDevice(options), '/settings');
}

async function selectOption(app: RenderedApp, rowTitle: string, optionTitle: string) {
  await app.press(rowTitle);
  await app.press(optionTitle, 'radio');
}

describe('after a restart, the next session uses the stored', () => {
  /** Returns what the phone played in the first 13 s of a session that calls only the lead hook. */
  async function runSessionAfter(changeSettings: (app: RenderedApp) => Promise<void>) {
    const { app: firstApp, device, phone } = await openSettings({ isPro: true });
    await changeSettings(firstApp);
    await firstApp.kill();

    insertStyle(device.database, {
      id: 'custom',
      entries: [createStyleEntry('technique', 'lead_hook')],
    });
    saveLastConfig(device.database, { ...DEFAULT_SESSION_CONFIG, styleIds: ['custom'] });
    const app = await renderApp(device, '/setup');
    const startMs = phone.getTimeMs();
    const previewCounts = { sounds: phone.sounds.length, utterances: phone.utterances.length };
    await app.press('Start');
    await app.advanceTime(13_000);

    const bell = phone.sounds[previewCounts.sounds];
    const callout = phone.utterances.slice(previewCounts.utterances).at(-1);
    return { bell, bellDelayMs: bell.timeMs - startMs, callout, phone };
  }

  test('language', async () => {
    const { callout } = await runSessionAfter((app) =>
      selectOption(app, 'Language', 'English (GB)'),
    );

    expect(callout.language).toBe('en-GB');
  });

  test('voice speed', async () => {
    const { callout } = await runSessionAfter((app) => app.press('Increase speed'));

    expect(callout.options.rate).toBe(1.05);
  });

  test('volume', async () => {
    const { callout } = await runSessionAfter((app) => app.press('Decrease volume'));

    expect(callout.options.volume).toBe(0.9);
  });

  test('bell', async () => {
    const { bell } = await runSessionAfter((app) => selectOption(app, 'Bell', 'Gong'));

    expect(bell.assetName).toBe('bell-gong');
  });

  test('time to get ready', async () => {
    const { bellDelayMs } = await runSessionAfter((app) =>
      selectOption(app, 'Time to get ready', '5 seconds'),
    );

    expect(bellDelayMs).toBe(5000);
  });

  test('music setting', async () => {
    const { phone } = await runSessionAfter((app) =>
      selectOption(app, 'Your music', 'Stops when a session starts'),
    );

    expect(phone.getInterruptionMode()).toBe('doNotMix');
  });

  test('side words', async () => {
    const { callout } = await runSessionAfter((app) =>
      selectOption(app, 'Side words', 'Left and right'),
    );

    expect(callout.text).toBe('Left hook');
  });

  test('technique names', async () => {
    const { callout } = await runSessionAfter((app) =>
      selectOption(app, 'Technique names', 'Number codes'),
    );

    expect(callout.text).toBe('3');
  });
});

describe('previews', () => {
  test('Hear a sample speaks a phrase', async () => {
    const { app, phone } = await openSettings();

    await app.press('Hear a sample');

    expect(phone.utterances).toMatchObject([{ text: 'Jab, cross, rear kick' }]);
  });

  test('a changed voice setting is previewed with its new value', async () => {
    const { app, phone } = await openSettings();

    await app.press('Decrease speed');

    expect(phone.utterances).toMatchObject([{ options: { rate: 0.95 } }]);
  });

  test('a selected bell rings', async () => {
    const { app, phone } = await openSettings();

    await selectOption(app, 'Bell', 'Triple');

    expect(phone.sounds).toMatchObject([{ assetName: 'bell-triple' }]);
  });

  test('selected technique names are spoken', async () => {
    const { app, phone } = await openSettings();

    await selectOption(app, 'Technique names', 'Number codes');

    expect(phone.utterances).toMatchObject([{ text: '1, 3, Rear kick' }]);
  });

  test('a missing voice is reported', async () => {
    const device = await createTestDevice();
    updatePreferences(device.database, { voiceLang: 'th-TH' });
    const app = await renderApp(device, '/settings');

    await app.press('Hear a sample');

    expect(screen.getByText(/^Your chosen voice isn't installed/)).toBeOnTheScreen();
  });

  test('a missing speech engine is reported', async () => {
    const { app } = await openSettings({ phoneOptions: { speechMode: 'noEngine' } });

    await app.press('Hear a sample');

    expect(screen.getByText(/^No voice is available/)).toBeOnTheScreen();
  });
});

describe('languages', () => {
  function listOptionLabels() {
    return screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
  }

  test('the options are the installed voices', async () => {
    const { app } = await openSettings();

    await app.press('Language');

    expect(listOptionLabels()).toEqual(['English', 'English (GB)', 'English (US)', 'German (DE)']);
  });

  test('a voice installed while the app was in the background is listed', async () => {
    const voices = [];
    const { app } = await openSettings({ phoneOptions: { voices } });
    voices.push({ identifier: 'th-th-local', language: 'th-TH' });

    await app.returnToForeground();
    await app.press('Language');

    expect(listOptionLabels()).toEqual(['English', 'Thai (TH)']);
  });
});

test('the music row says what this platform does', async () => {
  await openSettings();

  expect(getControl('Your music')).toHaveTextContent(
    Platform.OS === 'android' ? /lowered for the session/ : /at its own volume/,
  );
});
