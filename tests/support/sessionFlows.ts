import {
  DEFAULT_SESSION_CONFIG,
  saveLastConfig,
  type SessionConfig,
} from '@/features/session-setup';

import { launchApp, renderApp, type LaunchedApp } from './renderApp';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

export const READY_MS = 10_000;

/** The shortest session that Setup allows. */
export const SHORT_CONFIG: SessionConfig = {
  ...DEFAULT_SESSION_CONFIG,
  rounds: 1,
  roundSec: 30,
  restSec: 15,
};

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

/** Runs one round of `roundSec` from Session Setup and stops on Summary. */
export async function runSingleRound(device: TestDevice, roundSec: number) {
  saveLastConfig(device.database, { ...DEFAULT_SESSION_CONFIG, rounds: 1, roundSec });
  const app = await renderApp(device, '/setup');
  await app.press('Start');
  await app.advanceTime(READY_MS + (roundSec + 5) * 1000);
  return app;
}
