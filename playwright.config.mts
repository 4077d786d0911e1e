import { defineConfig } from '@playwright/test';

import { findChromiumExecutable } from './scripts/chromium.mts';

const PORT = 8081;

export default defineConfig({
  testDir: 'e2e',
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // The page's clock also runs in real time, so a stalled machine can miss a short-lived state.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 393, height: 852 },
    actionTimeout: 20_000,
    hasTouch: true,
    launchOptions: { executablePath: findChromiumExecutable() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    // One pass over every screen, for the accessibility scan and the console check.
    { name: 'light-393', testDir: 'e2e/screens', use: { deviceScaleFactor: 2 } },
    {
      name: 'dark-393',
      testDir: 'e2e/screens',
      use: { deviceScaleFactor: 2, colorScheme: 'dark' },
    },
    {
      name: 'light-320',
      testDir: 'e2e/screens',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
    {
      name: 'dark-320',
      testDir: 'e2e/screens',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 }, colorScheme: 'dark' },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://localhost:${PORT}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
