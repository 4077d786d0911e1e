import path from 'node:path';

import {
  expect,
  test as baseTest,
  type CDPSession,
  type Locator,
  type Page,
  type TestInfo,
} from '@playwright/test';

import { findSeriousViolations } from './accessibilityScan.mts';

const START_TIME = new Date('2027-01-14T18:10:00');
const BUNDLE_TIMEOUT_MS = 240_000;
const ANIMATION_DURATION_MS = 600;
const CLOCK_STEP_MS = 500;
const MAX_ADVANCE_SEC = 400;

/** Drives the browser preview as a user would. */
export class PreviewApp {
  /** Matches the console errors that the test causes on purpose. */
  expectedErrorPattern?: RegExp;
  private devTools?: CDPSession;

  constructor(
    readonly page: Page,
    private readonly testInfo: TestInfo,
  ) {}

  /** Loads `route` as a link would, and waits for the first screen. */
  async open(route = '/') {
    await this.page.goto(route, { timeout: BUNDLE_TIMEOUT_MS });
    await expect(this.page.getByRole('heading').first()).toBeVisible({
      timeout: BUNDLE_TIMEOUT_MS,
    });
    await this.setSafeArea();
  }

  /** Matches the whole accessible name, or its first comma-separated parts. */
  getControl(name: string, role: Parameters<Page['getByRole']>[0] = 'button') {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
    return this.page.getByRole(role, { name: new RegExp(`^${escapedName}(,|$)`) }).first();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async tap(name: string, role?: Parameters<Page['getByRole']>[0]) {
    await this.getControl(name, role).click();
  }

  async fill(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async tapDevControl(name: string, role?: Parameters<Page['getByRole']>[0]) {
    await this.tap('Dev panel');
    await this.tap(name, role);
    const closeButton = this.page
      .getByRole('dialog', { name: 'Dev panel' })
      .getByRole('button', { name: 'Close' });
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    if (await closeButton.isVisible()) await closeButton.click();
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  /** Makes every database write fail. SQLite's web worker then logs errors of its own. */
  async failWrites() {
    this.expectedErrorPattern = /^Error code \d+: /;
    await this.tapDevControl('Fail writes');
  }

  async enablePro() {
    await this.tapDevControl('Pro', 'switch');
  }

  async advanceSeconds(durationSec: number) {
    for (let elapsedMs = 0; elapsedMs < durationSec * 1000; elapsedMs += CLOCK_STEP_MS) {
      await this.page.clock.fastForward(CLOCK_STEP_MS);
    }
  }

  async advanceUntil(locator: Locator) {
    for (let elapsedSec = 0; !(await locator.isVisible()); elapsedSec += 1) {
      if (elapsedSec > MAX_ADVANCE_SEC)
        throw new Error(`${locator} did not appear within ${MAX_ADVANCE_SEC} s`);
      await this.advanceSeconds(1);
    }
  }

  async swipeLeft(locator: Locator) {
    await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const { x, y, width, height } = (await locator.boundingBox())!;
    const devTools = await this.page.context().newCDPSession(this.page);
    const touchAt = (type: 'touchStart' | 'touchMove', offsetX: number) =>
      devTools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x: x + width - 30 - offsetX, y: y + height / 2 }],
      });
    await touchAt('touchStart', 0);
    for (let offsetX = 15; offsetX <= 150; offsetX += 15) await touchAt('touchMove', offsetX);
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
  }

  async importFile(filePath: string) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tap('Import backup');
    await (await fileChooser).setFiles(filePath);
  }

  /** Gives the page the safe area of a phone of its size and orientation. */
  private async setSafeArea() {
    const { width, height } = this.page.viewportSize()!;
    const hasNotch = Math.min(width, height) >= 360;
    const portraitInsets = hasNotch ? { top: 59, bottom: 34 } : { top: 20 };
    const landscapeInsets = hasNotch ? { left: 59, right: 59, bottom: 21 } : { top: 24 };
    this.devTools ??= await this.page.context().newCDPSession(this.page);
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: width > height ? landscapeInsets : portraitInsets,
    });
  }

  async rotate() {
    const { width, height } = this.page.viewportSize()!;
    await this.page.setViewportSize({ width: height, height: width });
    await this.setSafeArea();
  }

  async scrollToEnd() {
    const { width, height } = this.page.viewportSize()!;
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, 5000);
  }

  /** Saves a screenshot, and fails the test on a serious accessibility violation. */
  async capture(stateName: string) {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({
      path: path.join('screenshots', this.testInfo.project.name, `${stateName}.png`),
      style:
        '[data-testid="dev-panel-handle"], .__expo_fast_refresh { visibility: hidden } * { outline: none }',
    });
    expect
      .soft(await findSeriousViolations(this.page), `accessibility of ${stateName}`)
      .toEqual([]);
  }
}

/** Provides `app`, and fails a test whose page logs an error. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, runTest, testInfo) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    // A file saved during the run must not reload the page.
    await page.routeWebSocket(/\/hot/, () => undefined);
    await page.clock.install({ time: START_TIME });

    const app = new PreviewApp(page, testInfo);
    await runTest(app);
    const unexpectedErrors = errors.filter((error) => !app.expectedErrorPattern?.test(error));
    expect(unexpectedErrors, 'errors in the console').toEqual([]);
  },
});

export { expect };
