import { router } from 'expo-router';

import { LEVELS } from '@/features/catalog';
import { completeLevel } from '@/features/level-path';
import {
  DEFAULT_SESSION_CONFIG,
  saveLastConfig,
  type SessionConfig,
} from '@/features/session-setup';

import { act, renderApp, type RenderedApp } from './renderApp';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

export const READY_MS = 10_000;

/** The shortest session that Setup allows. */
export const SHORT_CONFIG: SessionConfig = {
  ...DEFAULT_SESSION_CONFIG,
  rounds: 1,
  roundSec: 30,
  restSec: 15,
};

export type LaunchedApp = TestDevice & { app: RenderedApp; device: TestDevice };

export async function launchApp(device: TestDevice, url = '/'): Promise<LaunchedApp> {
  return { ...device, device, app: await renderApp(device, url) };
}

/** A device whose last used setup is `SHORT_CONFIG` with `changes`. */
export async function createConfiguredDevice(
  changes: Partial<SessionConfig> = {},
  deviceOptions?: TestDeviceOptions,
): Promise<TestDevice> {
  const device = await createTestDevice(deviceOptions);
  saveLastConfig(device.database, { ...SHORT_CONFIG, ...changes });
  return device;
}

export async function openSetup(
  changes?: Partial<SessionConfig>,
  deviceOptions?: TestDeviceOptions,
): Promise<LaunchedApp> {
  return launchApp(await createConfiguredDevice(changes, deviceOptions), '/setup');
}

/** Presses Start in Setup, which leaves the app at the beginning of Ready. */
export async function startSession(
  changes?: Partial<SessionConfig>,
  deviceOptions?: TestDeviceOptions,
): Promise<LaunchedApp> {
  const launched = await openSetup(changes, deviceOptions);
  await launched.app.press('Start');
  return launched;
}

/** Advances the phone with one render at the end, which is faster than `app.advanceTime`. */
export async function skipTime({ app, phone }: LaunchedApp, durationMs: number): Promise<void> {
  await act(() => phone.advanceTime(durationMs));
  await app.settle();
}

/** Dispatches the action that Android Back and the back gesture dispatch. */
export async function navigateBack(app: RenderedApp): Promise<void> {
  await act(async () => router.back());
  await app.settle();
}

export function listPhrases({ phone }: Pick<TestDevice, 'phone'>): string[] {
  return phone.utterances.map(({ text }) => text);
}

/** Stores levels 1 to `levelCount` as completed. */
export function completeLevels({ database }: TestDevice, levelCount: number): void {
  for (const { level } of LEVELS.slice(0, levelCount)) {
    completeLevel(database, {
      level,
      completedAt: '2027-01-02T12:00:00.000Z',
      bestSessionId: null,
    });
  }
}
