import { defineConfig } from '@playwright/test';

import { RUN_DIRECTORY } from './support/environment';

export default defineConfig({
  testDir: '.',
  testIgnore: ['screenshots/**', 'benchmarks/**'],
  globalSetup: './support/global-setup.ts',
  outputDir: `${RUN_DIRECTORY}/results`,
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Bangkok',
    permissions: ['microphone'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
