import { expect } from '@playwright/test';

import type { TestServer } from '../../test/TestServer';
import { test } from './fixtures';

/** Creates "Developer 10" to "Developer 39", which fill two pages. */
async function createDevelopers(server: TestServer) {
  for (let number = 10; number < 40; number++) {
    await server.callFactory('catalog/create_developer', { name: `Developer ${number}` });
  }
}

test('the page of a table survives a reload', async ({ admin, server, page }) => {
  await createDevelopers(server);
  await admin.openPage('/developers');

  await admin.pressButton('Next');
  await page.waitForURL(/cursor=/);
  await page.reload();

  await expect(page.getByRole('row').nth(1)).toContainText('Developer 35');
});

test('Previous returns to the preceding page', async ({ admin, server, page }) => {
  await createDevelopers(server);
  await admin.openPage('/developers');
  await admin.pressButton('Next');
  await admin.getRow('Developer 35').waitFor();

  await admin.pressButton('Previous');

  await expect(page.getByRole('row').nth(1)).toContainText('Developer 10');
});

test('a search covers all pages and survives a reload', async ({ admin, server, page }) => {
  await createDevelopers(server);
  await admin.openPage('/developers');

  await page.getByRole('searchbox').fill('39');
  await page.waitForURL(/searchQuery=39/);
  await page.reload();

  await expect(page.getByRole('row')).toHaveText([/Developer/, /Developer 39/]);
});

test('a filter in the URL shows the name of its record', async ({ admin, server, page }) => {
  const { id } = await server.callFactory('catalog/create_developer', { name: 'Orbit' });

  await admin.openPage(`/projects?developerId=${id}`);

  await expect(page.getByRole('combobox', { name: 'Developer' })).toHaveValue('Orbit');
});

test('Clear filters restores a list without results', async ({ admin, server, page }) => {
  await server.callFactory('members/create_member');
  await admin.openPage('/members');
  await admin.selectOption('Status', 'Suspended', admin.main);
  await page.getByText('No results').waitFor();

  await admin.pressButton('Clear filters');

  await expect(admin.getRow('Test Broker')).toBeVisible();
});

test('Try again loads a list after a network failure', async ({ admin, server, page }) => {
  await server.callFactory('members/create_member');
  await page.route('**/admin/members*', (route) => route.abort());
  await admin.openPage('/members');
  await page.getByText('The server cannot be reached').waitFor();

  await page.unrouteAll();
  await admin.pressButton('Try again');

  await expect(admin.getRow('Test Broker')).toBeVisible();
});
