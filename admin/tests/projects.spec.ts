import { listProjects } from '@moftah/api-client';
import { expect } from '@playwright/test';

import { test } from './fixtures';

test.beforeEach(async ({ admin, server }) => {
  const { id } = await server.callFactory('catalog/create_project', { name: 'Lotus Park' });
  await admin.openPage(`/projects/${id}`);
});

test('adds a project', async ({ admin, page }) => {
  await admin.openSection('Projects');

  await admin.pressButton('Add project');
  await admin.selectOption('Developer', 'Developer');
  await admin.submitDialog('Save', {
    Name: 'Nile Gate',
    City: 'New Capital',
    'Commission rate': '3',
  });

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Nile Gate');
});

test('changes the commission rate', async ({ admin }) => {
  await admin.pressButton('Edit details');
  await admin.submitDialog('Save', { 'Commission rate': '٤٫٣٥' });

  await expect(admin.getGroup('Commission')).toContainText('4.35%');
});

for (const rate of ['2,5', '2 5']) {
  test(`refuses the ambiguous rate "${rate}" instead of reading 25`, async ({ admin }) => {
    await admin.pressButton('Edit details');

    await admin.fillFields({ 'Commission rate': rate });
    await admin.pressButton('Save', admin.dialog);

    await expect(admin.dialog.getByLabel('Commission rate')).toHaveAccessibleDescription(
      /Enter a number, such as 2\.5/,
    );
  });
}

test('an edit keeps the rate that another admin has set meanwhile', async ({
  admin,
  otherAdmin,
  page,
}) => {
  await admin.pressButton('Edit details');
  await otherAdmin.page.goto(page.url());
  await otherAdmin.pressButton('Edit details');
  await otherAdmin.submitDialog('Save', { 'Commission rate': '4' });

  await admin.submitDialog('Save', { City: 'Sheikh Zayed' });

  await admin.main.getByText('Sheikh Zayed').waitFor();
  await expect(admin.getGroup('Commission')).toContainText('4%');
});

test('deletes a project', async ({ admin }) => {
  await admin.chooseAction('Lotus Park', 'Delete project');
  await admin.submitDialog('Delete');

  await expect(admin.main).toContainText('No projects yet');
});

test('warns that a page is out of date when its reload fails', async ({ admin, page }) => {
  await admin.getGroup('Commission').waitFor();
  await page.route('**/admin/projects/*', (route) => route.abort());

  await admin.refocusWindow();

  await expect(page.getByRole('alert')).toContainText('This may be out of date.');
});

test('a published launch reaches members', async ({ admin, server }) => {
  const { requestOptions } = await server.createMemberSession();

  await admin.pressButton('Publish launch');
  await admin.submitDialog('Publish');

  expect((await listProjects({}, requestOptions)).items).toMatchObject([
    { name: 'Lotus Park', isHotLaunch: true },
  ]);
});

test('ends a launch', async ({ admin }) => {
  await admin.pressButton('Publish launch');
  await admin.submitDialog('Publish');

  await admin.pressButton('End launch');
  await admin.submitDialog('End launch');

  await expect(admin.main.getByRole('button', { name: 'Publish launch' })).toBeVisible();
});
