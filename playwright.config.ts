import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from '@test/browser/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: 'test-results/browser',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  workers: 2,
  use: {
    launchOptions: chromiumLaunchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'console', testDir: 'admin/tests' },
    { name: 'documents', testDir: 'test/browser' },
  ],
});
