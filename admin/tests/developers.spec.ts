import { expect } from '@playwright/test';

import { test } from './fixtures';

test.beforeEach(async ({ admin, server }) => {
  await server.callFactory('catalog/create_developer', {
    name: 'Orbit',
    cilEmail: 'cil@example.com',
  });
  await admin.openPage('/developers');
});

test('renaming a developer keeps its CIL email', async ({ admin }) => {
  await admin.chooseAction('Orbit', 'Edit');
  await admin.submitDialog('Save', { Name: 'Orbit Homes' });

  await expect(admin.getRow('Orbit Homes')).toContainText('cil@example.com');
});

test('deletes a developer', async ({ admin }) => {
  await admin.chooseAction('Orbit', 'Delete');
  await admin.submitDialog('Delete');

  await expect(admin.main).toContainText('No developers yet');
});
