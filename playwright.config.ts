import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/web/chromium';
import { PHONE_CONTEXT_OPTIONS } from './dev/web/phoneDriver';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: availableParallelism() > 2 ? 3 : 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 30_000,
    contextOptions: PHONE_CONTEXT_OPTIONS,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
