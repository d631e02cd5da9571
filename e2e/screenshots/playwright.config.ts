import { defineConfig } from '@playwright/test';
import path from 'node:path';

import baseConfig from '../../playwright.config';

const repositoryRoot = path.join(__dirname, '../..');

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: process.env.E2E_OUTPUT_DIR ?? path.join(repositoryRoot, 'test-results'),
  timeout: 600_000,
  webServer: [baseConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: repositoryRoot })),
});
