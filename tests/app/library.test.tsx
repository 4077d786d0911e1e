import { useReducedMotion } from 'react-native-reanimated';

import { buildTimeline } from '@/shared/ui/figure/timeline';
import { getControl, queryControl, renderApp, screen } from '@tests/support/renderApp';
import { listDistinctPhrases, listPhrases } from '@tests/support/simulators/spokenPhrases';
import { createTestDevice } from '@tests/support/testDevice';

// Reanimated reads the system setting once, at import. Under the router's testing library both
// module names lead to Reanimated, so both get the same replaceable hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

const ONE_TWO_LOOP_MS = buildTimeline(['jab', 'cross']).durationMs;
const HIGHLIGHT_STYLE = { backgroundColor: '#D71113' };

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

describe('the list', () => {
  test('opens a Beginner technique for a free user', async () => {
    const app = await renderApp(await createTestDevice(), '/library');

    await app.press('Jab');

    expect(screen.getByText(/^Your quickest punch/)).toBeOnTheScreen();
    expect(screen.getByText(/^Start with your chin down/)).toBeOnTheScreen();
    expect(screen.getByText(/^Pulling the fist back first/)).toBeOnTheScreen();
    expect(screen.getByText(/^Show your lead pad/)).toBeOnTheScreen();
  });

  test('leads a free user from a locked technique to the Paywall', async () => {
    const app = await renderApp(await createTestDevice(), '/library');

    await app.press('Rear hook, locked');

    expect(app.getPathname()).toBe('/paywall');
  });

  test('opens a Pro technique for a Pro user', async () => {
    const app = await renderApp(await createTestDevice({ isPro: true }), '/library');

    await app.press('Rear hook, 4');

    expect(app.getPathname()).toBe('/techniques/rear_hook');
  });

  test('filters by category', async () => {
    const app = await renderApp(await createTestDevice(), '/library');

    await app.press('Knees', 'radio');

    expect(queryControl('Rear knee')).toBeOnTheScreen();
    expect(queryControl('Jab')).toBeNull();
  });

  test('offers the combinations when a search matches only there', async () => {
    const app = await renderApp(await createTestDevice(), '/library');

    await app.typeText('Search', '1-2');
    await app.press('Show combinations');

    expect(queryControl('One-two, Jab, Cross, 1-2')).toBeOnTheScreen();
  });

  test('offers to clear a search with no results', async () => {
    const app = await renderApp(await createTestDevice(), '/library');

    await app.typeText('Search', 'cartwheel');
    expect(screen.getByText('No techniques found')).toBeOnTheScreen();
    await app.press('Show everything');

    expect(queryControl('Jab')).toBeOnTheScreen();
  });
});

describe('a detail screen', () => {
  test.each([
    ['/techniques/lead_teep', 'Lead teep'],
    ['/combinations/check_and_return', 'Lead check, Rear kick'],
  ])('%s speaks "%s" on a tap', async (url, phrase) => {
    const device = await createTestDevice();
    const app = await renderApp(device, url);

    await app.press('Hear it');

    expect(listDistinctPhrases(device.phone)).toEqual([phrase]);
  });

  test.each([
    ['/techniques/lead_teep', 'Lead teep'],
    ['/combinations/one_two', 'Jab, Cross'],
  ])('the drill of %s calls "%s" alone', async (url, phrase) => {
    const device = await createTestDevice();
    const app = await renderApp(device, url);

    await app.press('Drill this');
    await app.advanceTime(25_000);

    expect(listPhrases(device.phone)).toEqual([phrase, phrase, phrase]);
  });

  test('links a technique to its combinations', async () => {
    const app = await renderApp(await createTestDevice(), '/techniques/jab');

    await app.press('One-two, 1-2');

    expect(app.getPathname()).toBe('/combinations/one_two');
  });

  test('links a combination to its techniques', async () => {
    const app = await renderApp(await createTestDevice(), '/combinations/one_two');

    await app.press('Cross');

    expect(app.getPathname()).toBe('/techniques/cross');
  });

  test('leads a free user from a locked combination to the Paywall', async () => {
    const app = await renderApp(await createTestDevice(), '/techniques/jab');

    await app.press('Dutch six');

    expect(app.getPathname()).toBe('/paywall');
  });
});

describe("a combination's animation", () => {
  async function openOneTwo() {
    return renderApp(await createTestDevice(), '/combinations/one_two');
  }

  test('highlights the step that is playing', async () => {
    const app = await openOneTwo();
    expect(getControl('Jab')).toHaveStyle(HIGHLIGHT_STYLE);

    await app.advanceTime(0.75 * ONE_TWO_LOOP_MS);

    expect(getControl('Cross')).toHaveStyle(HIGHLIGHT_STYLE);
    expect(getControl('Jab')).not.toHaveStyle(HIGHLIGHT_STYLE);
  });

  test('stays on its step while paused', async () => {
    const app = await openOneTwo();

    await app.press('Pause animation');
    await app.advanceTime(0.75 * ONE_TWO_LOOP_MS);

    expect(getControl('Jab')).toHaveStyle(HIGHLIGHT_STYLE);
  });

  test('starts paused under Reduce Motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    const app = await openOneTwo();

    await app.advanceTime(0.75 * ONE_TWO_LOOP_MS);

    expect(getControl('Jab')).toHaveStyle(HIGHLIGHT_STYLE);
    expect(queryControl('Play animation')).toBeOnTheScreen();
  });
});
