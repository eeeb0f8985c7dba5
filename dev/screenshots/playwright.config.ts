import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from '@test/browser/chromium';

import { EXPO_PORT } from '../scripts/ports';
import type { ScenarioOptions } from './scenario';

const LANGUAGES = ['en', 'ar'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const previewUrl = `http://localhost:${EXPO_PORT}`;

export default defineConfig<ScenarioOptions>({
  testDir: 'scenarios',
  testMatch: '*.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 300_000,
  reporter: 'list',
  workers: 1,
  use: {
    baseURL: previewUrl,
    launchOptions: chromiumLaunchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: LANGUAGES.flatMap((language) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${viewport.width}`,
      use: { language, viewport },
    })),
  ),
  webServer: {
    command: 'npm run dev',
    cwd: '../..',
    url: previewUrl,
    reuseExistingServer: true,
    timeout: 300_000,
  },
});
