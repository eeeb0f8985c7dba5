import type { Language } from '@moftah/api-client';
import { test } from '@playwright/test';

import { PreviewDriver } from './PreviewDriver';

export const LONG_NAME = 'Abdelrahman Mohamed Abdelmoneim El Sayed Ibrahim El Sharkawy';
export const LONG_PROJECT_NAME = 'The Residences at Mountain Crest Golf and Country Club Phase 2';

export interface ScenarioOptions {
  language: Language;
}

/** Declares a walk through the browser preview. It runs once per language and viewport. */
export const scenario = test.extend<ScenarioOptions & { app: PreviewDriver }>({
  language: ['en', { option: true }],
  app: async ({ page, language }, provideFixture, { project }) => {
    page.on('pageerror', (error) => console.error(error));
    await provideFixture(new PreviewDriver(page, language, `screenshots/${project.name}`));
  },
});
