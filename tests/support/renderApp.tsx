import { router, type Href } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { AppState, Platform } from 'react-native';

import { AppProviders } from '@/providers/AppProviders';

import { setDiskFull } from './testDatabase';
import type { TestDevice } from './testDevice';

type Role = Parameters<typeof screen.getByRole>[0];

const RENDER_STEP_MS = 1000;

/** Matches a whole accessible name, or its first comma-separated parts. */
function createNamePattern(name: string): RegExp {
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

export function queryControl(name: string, role: Role = 'button') {
  return screen.queryAllByRole(role, { name: createNamePattern(name) })[0] ?? null;
}

export function getControl(name: string, role: Role = 'button') {
  // On iOS a tab is a button. The tab bar comes after the screen's own buttons.
  if (role === 'tab' && Platform.OS === 'ios')
    return screen.getAllByRole('button', { name }).at(-1);
  return screen.getAllByRole(role, { name: createNamePattern(name) })[0];
}

/** Launches the real routes on `device`, at `url` as if from a link. */
export async function renderApp(device: TestDevice, url = '/', onCommit = () => {}) {
  jest.mocked(AppState.addEventListener).mockClear();
  const rendered = await renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onCommit}>
        <AppProviders services={device.services}>{children}</AppProviders>
      </Profiler>
    ),
  });

  /** Advances the simulated phone, and lets React render at least once a second. */
  async function advanceTime(durationMs: number) {
    let remainingMs = durationMs;
    do {
      const stepMs = Math.min(remainingMs, RENDER_STEP_MS);
      await act(() => device.phone.advanceTime(stepMs));
      remainingMs -= stepMs;
    } while (remainingMs > 0);
  }

  /** Runs the promises, zero-delay timers and renders that an action causes. No time passes. */
  async function settle() {
    for (let passCount = 0; passCount < 4; passCount += 1) {
      await act(async () => {
        await device.phone.advanceTime(0);
        jest.advanceTimersByTime(0);
      });
    }
  }

  await settle();

  return {
    getPathname: () => rendered.getPathname(),
    advanceTime,
    /** Advances the phone with one render at the end, which is faster than `advanceTime`. */
    async advanceTimeBatched(durationMs: number) {
      await act(() => device.phone.advanceTime(durationMs));
      await settle();
    },
    settle,
    async press(name: string, role?: Role) {
      // `fireEvent.press` would await a handler's promise, which stays pending while a sheet asks.
      await fireEvent(getControl(name, role), 'click');
      await settle();
    },

    /** Presses twice before the first press has rendered a busy state. */
    async pressTwice(name: string) {
      const control = getControl(name);
      await fireEvent.press(control);
      await fireEvent.press(control);
      await settle();
    },
    /** Opens `href` in the running app, as a link does. */
    async openLink(href: Href) {
      await act(async () => router.navigate(href));
      await settle();
    },
    /** Dispatches the action that Android Back and the back gesture dispatch. */
    async navigateBack() {
      await act(async () => router.back());
      await settle();
    },
    async typeText(label: string, text: string) {
      await fireEvent.changeText(screen.getByLabelText(label), text);
      await settle();
    },

    async returnToForeground() {
      const listeners = jest
        .mocked(AppState.addEventListener)
        .mock.calls.filter(([eventName]) => eventName === 'change');
      await act(async () => listeners.forEach(([, listener]) => listener('active')));
      await settle();
    },

    /** Ends the process with no clean-up: nothing that the app does afterwards is stored. */
    async kill() {
      device.phone.killApp();
      setDiskFull(device.database, true);
      await screen.unmount();
      setDiskFull(device.database, false);
      jest.requireMock('zustand').resetAllStores();
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export type LaunchedApp = TestDevice & { app: RenderedApp; device: TestDevice };

/** Calls `renderApp`, and returns the app together with `device` and its members. */
export async function launchApp(device: TestDevice, url = '/'): Promise<LaunchedApp> {
  return { ...device, device, app: await renderApp(device, url) };
}

export { act, fireEvent, screen };
