import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testIgnore: [],
  globalSetup: '../support/global-setup.ts',
  timeout: 300_000,
});
