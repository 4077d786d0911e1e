import { DEFAULT_SESSION_CONFIG, saveLastConfig } from '@/features/session-setup';

import { fireEvent, renderApp, screen, type RenderedApp } from './renderApp';
import type { TestDevice } from './testDevice';

/** The row of History whose label includes `dateText`, such as "Thu 14 Jan". */
export function querySessionRow(dateText: string) {
  return screen.queryByRole('button', { name: new RegExp(`, ${dateText}, `) });
}

/** Opens the confirmation as a swipe on the row would. */
export async function requestRowDelete(app: RenderedApp, dateText: string) {
  await fireEvent(querySessionRow(dateText), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await app.settle();
}

/** Runs one round of `roundSec` from Session Setup and stops on Summary. */
export async function runSingleRound(device: TestDevice, roundSec: number) {
  saveLastConfig(device.database, { ...DEFAULT_SESSION_CONFIG, rounds: 1, roundSec });
  const app = await renderApp(device, '/setup');
  await app.press('Start');
  await app.advanceTime((10 + roundSec + 5) * 1000);
  return app;
}
