import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config';

export default defineConfig(browserTests, {
  testDir: '.',
  testMatch: 'readme.ts',
  globalSetup: '../support/global-setup.ts',
  outputDir: '../../test-results',
  use: { deviceScaleFactor: 2 },
});
