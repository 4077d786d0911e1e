import { Dimensions } from 'react-native';

import { readAllSessions } from '@/features/history';
import { updatePreferences, VOICE_MISSING_MESSAGE } from '@/features/preferences';
import { createRoundSchedule } from '@tests/support/planBuilder';
import { act, launchApp, screen } from '@tests/support/renderApp';
import {
  createConfiguredDevice,
  openSetup,
  READY_MS,
  startSession,
} from '@tests/support/sessionFlows';
import { getSoundTimes } from '@tests/support/simulators/soundTimes';
import { listPhrases } from '@tests/support/simulators/spokenPhrases';
import { createTestDevice } from '@tests/support/testDevice';

describe('starting', () => {
  test('a double tap on Start starts one session', async () => {
    const launched = await openSetup();

    await launched.app.pressTwice('Start');
    await launched.app.advanceTimeBatched(READY_MS + 30_000);

    expect(getSoundTimes(launched.phone, 'bell')).toEqual([10_000, 40_000]);
    expect(readAllSessions(launched.database)).toHaveLength(1);
  });

  test('a link to Live Session with no pending config goes Home', async () => {
    const { app, phone } = await launchApp(await createTestDevice(), '/live');

    expect(app.getPathname()).toBe('/');
    expect(phone.getUnreleasedPlayerCount()).toBe(0);
  });

  test('a timer-only session has bells, claps and announcements, and no callouts', async () => {
    const launched = await openSetup({ rounds: 2 });
    await launched.app.press('Beginner', 'checkbox');
    await launched.app.press('Start timer only');

    await launched.app.advanceTimeBatched(READY_MS + 80_000);

    expect(launched.phone.sounds).toHaveLength(6);
    expect(listPhrases(launched.phone)).toEqual(['Rest', 'Last round', 'Session complete']);
  });

  test('3 × 0:30 with no rest lasts 90 s and rings 4 bells', async () => {
    const launched = await startSession({ rounds: 3, restSec: 0 });

    await launched.app.advanceTimeBatched(READY_MS + 90_000);

    expect(getSoundTimes(launched.phone, 'bell')).toEqual([10_000, 40_000, 70_000, 100_000]);
  });
});

describe('the screen', () => {
  test('shows Ready before the first round', async () => {
    await startSession({ rounds: 2 });

    expect(screen.getByRole('heading', { name: 'Ready' })).toBeOnTheScreen();
  });

  test('shows the phase, the round and the countdown during a round', async () => {
    const { app } = await startSession({ rounds: 2 });

    await app.advanceTimeBatched(READY_MS + 5000);

    expect(screen.getByRole('heading', { name: 'Round' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Round 1 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('0:25');
  });

  test('shows the pad holder the callout that is spoken next', async () => {
    const launched = await startSession({ mode: 'pads' });
    await launched.app.advanceTimeBatched(READY_MS + 500);
    const holderCard = screen.getByText('Next, for the holder').parent;
    const shownText = holderCard?.children.flatMap((text) => text.children).at(-1);

    await launched.app.advanceTimeBatched(1000);

    expect(listPhrases(launched.phone)).toEqual([shownText]);
  });

  test('Rest shows and announces the style and the difficulty of the next round', async () => {
    const roundSchedule = createRoundSchedule({ stylePerRound: true, difficultyCurve: 'building' });
    const launched = await startSession(
      { rounds: 2, difficulty: 4, styleIds: ['beginner', 'muay_khao'], roundSchedule },
      { isPro: true },
    );

    await launched.app.advanceTimeBatched(READY_MS + 41_000);

    expect(screen.getByText('Up next · Round 2')).toBeOnTheScreen();
    expect(screen.getByText('Muay Khao, difficulty 4')).toBeOnTheScreen();
    expect(listPhrases(launched.phone).at(-1)).toBe('Last round. Muay Khao, difficulty 4');
  });

  test('Skip rest starts the next round', async () => {
    const launched = await startSession({ rounds: 2 });
    await launched.app.advanceTimeBatched(READY_MS + 32_000);

    await launched.app.press('Skip rest');
    await launched.app.advanceTimeBatched(100);

    expect(screen.getByLabelText('Round 2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('0:30');
  });

  test('stays awake until the session ends', async () => {
    const launched = await startSession();
    await launched.app.advanceTimeBatched(READY_MS + 29_000);
    expect(launched.services.display.enterSessionMode).toHaveBeenCalledTimes(1);
    expect(launched.exitSessionMode).not.toHaveBeenCalled();

    await launched.app.advanceTimeBatched(1000);

    expect(launched.exitSessionMode).toHaveBeenCalledTimes(1);
  });
});

describe('a running session', () => {
  test('is not disturbed by a rotation', async () => {
    const launched = await startSession();
    const portrait = Dimensions.get('window');
    const landscape = { ...portrait, width: portrait.height, height: portrait.width };
    await launched.app.advanceTimeBatched(READY_MS + 5000);

    await act(async () => Dimensions.set({ window: landscape }));
    expect(screen.getByRole('timer')).toHaveTextContent('0:25');
    await act(async () => Dimensions.set({ window: portrait }));
    await launched.app.advanceTimeBatched(25_000);

    expect(getSoundTimes(launched.phone, 'bell')).toEqual([10_000, 40_000]);
  });

  test('reports a missing voice once', async () => {
    const device = await createConfiguredDevice();
    updatePreferences(device.database, { voiceLang: 'th' });
    const launched = await launchApp(device, '/setup');
    await launched.app.press('Start');
    expect(screen.getByText(VOICE_MISSING_MESSAGE)).toBeOnTheScreen();

    await launched.app.press('Dismiss');
    await launched.app.press('Pause');
    await launched.app.press('Resume');
    await launched.app.advanceTime(2000);
    expect(screen.queryByText(VOICE_MISSING_MESSAGE)).toBeNull();
    await launched.app.advanceTimeBatched(READY_MS);

    expect(screen.queryByText(VOICE_MISSING_MESSAGE)).toBeNull();
    expect(launched.phone.utterances).toHaveLength(1);
  });

  test('keeps its Pro style and options when Pro expires', async () => {
    const launched = await startSession(
      { rounds: 2, styleIds: ['muay_khao'], calisthenics: true, calisthenicsSet: 'squats' },
      { isPro: true },
    );
    await launched.app.advanceTimeBatched(READY_MS + 5000);

    launched.fakeBilling.setPurchase(null);
    await launched.app.returnToForeground();
    await launched.app.advanceTimeBatched(70_000);

    expect(launched.secureItems.get('entitlement')).toContain('"tier":"free"');
    expect(listPhrases(launched.phone)).toContain('Squats');
    expect(readAllSessions(launched.database)).toMatchObject([
      { status: 'completed', styleNames: ['Muay Khao'] },
    ]);
  });
});
