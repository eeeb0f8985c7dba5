import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from '@test/browser/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: 'test-results/browser',
  timeout: 240_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  workers: 2,
  use: {
    launchOptions: chromiumLaunchOptions,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'console', testDir: 'admin/tests' },
    { name: 'documents', testDir: 'test/browser' },
  ],
});
