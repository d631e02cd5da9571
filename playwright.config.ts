import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

import { API_URL, APP_URL, USES_RUNNING_SERVERS } from './e2e/support/servers';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: USES_RUNNING_SERVERS ? 1 : 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  webServer: USES_RUNNING_SERVERS
    ? []
    : [
        {
          command: 'expo export --platform web dev && tsx e2e/support/serveExport.ts',
          url: APP_URL,
          env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
          timeout: 900_000,
        },
        {
          command: `npm run -s dev:memory-server -- ${new URL(API_URL).port}`,
          url: `${API_URL}/health`,
          timeout: 120_000,
          gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
        },
      ],
});
