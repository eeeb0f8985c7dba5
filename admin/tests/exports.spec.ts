import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

import { test } from './fixtures';

for (const listName of ['members', 'deals', 'payouts']) {
  test(`exports ${listName} as a workbook`, async ({ admin, page }) => {
    await admin.openPage(`/${listName}`);

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      admin.pressButton('Export'),
    ]);

    expect(download.suggestedFilename()).toMatch(new RegExp(`^${listName}-[\\d-]+\\.xlsx$`));
    expect(readFileSync(await download.path(), 'latin1')).toContain('xl/workbook.xml');
  });
}
