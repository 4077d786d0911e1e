import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { AppProviders } from '@/providers/AppProviders';

import { setDiskFull } from './testDatabase';
import type { TestDevice } from './testDevice';

type Role = Parameters<typeof screen.getByRole>[0];

const RENDER_STEP_MS = 1000;

/** Matches a whole accessible name, or its first comma-separated parts. */
function matchName(name: string): RegExp {
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

export function queryControl(name: string, role: Role = 'button') {
  return screen.queryAllByRole(role, { name: matchName(name) })[0] ?? null;
}

export function getControl(name: string, role: Role = 'button') {
  return screen.getAllByRole(role, { name: matchName(name) })[0];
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
    settle,

    async press(name: string, role?: Role) {
      // `fireEvent.press` would await a handler's promise, which stays pending while a sheet asks.
      await fireEvent(getControl(name, role), 'click');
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

export { act, fireEvent, screen };
