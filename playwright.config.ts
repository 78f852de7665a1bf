import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';

const ORIGIN = 'http://127.0.0.1:4173';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: ORIGIN,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: {
    command: 'serve dist/preview --listen tcp://127.0.0.1:4173 --no-clipboard --no-request-logging',
    url: ORIGIN,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
