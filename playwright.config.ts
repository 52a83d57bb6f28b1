import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './dev/src/preview/chromium';

// Through the environment, because each worker reads this file again without the command line.
process.env.E2E_RUN ??= String(process.pid);
process.env.E2E_SCRATCH ??= String(process.argv.some(a => /scratch/.test(a)));

export default defineConfig({
  testDir: 'e2e',
  testIgnore: process.env.E2E_SCRATCH === 'true' ? [] : '**/e2e/scratch/**',
  // Playwright empties this folder when it starts, so runs that overlap each need their own.
  outputDir: `test-results/${process.env.E2E_RUN}`,
  globalSetup: './e2e/support/build.ts',
  // Left to SWC: see e2e/support/compile-server.ts.
  build: {external: ['**/server/src/**']},
  fullyParallel: true,
  workers: Math.max(1, Math.min(4, Math.floor(availableParallelism() / 2))),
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
