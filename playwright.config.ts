import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './test/e2e/helpers/createLaunchOptions';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/playwright',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: createLaunchOptions(),
  },
  projects: [
    { name: 'flows', testMatch: '*.flow.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
    port,
  },
});
