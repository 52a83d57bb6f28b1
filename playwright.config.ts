import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './dev/src/preview/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.ts',
  // Left to SWC: see e2e/support/compile-server.ts.
  build: {external: ['**/server/src/**']},
  fullyParallel: true,
  // One worker leaves two cores idle for a third of the time.
  workers: Math.max(2, Math.min(4, Math.floor(availableParallelism() / 2))),
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
