import { expect } from '@playwright/test';

import { test } from './fixtures';

test.beforeEach(async ({ admin, server }) => {
  await server.callFactory('catalog/create_developer', { name: 'Orbit' });
  await admin.openPage('/developers');
});

test('Escape closes a dialog and returns the focus to the menu that opened it', async ({
  admin,
}) => {
  await admin.chooseAction('Orbit', 'Edit');
  await expect(admin.dialog.getByLabel('Name')).toBeFocused();

  await admin.page.keyboard.press('Escape');

  await expect(admin.main.getByRole('button', { name: 'Actions for Orbit' })).toBeFocused();
});

test('Escape does not discard typed text', async ({ admin, page }) => {
  await admin.pressButton('Add developer');
  await admin.fillFields({ Name: 'Marina Line' });

  await page.keyboard.press('Escape');
  await admin.submitDialog('Save');

  await expect(admin.getRow('Marina Line')).toBeVisible();
});

test('a dialog cannot be closed while its request is pending', async ({ admin, page }) => {
  await admin.chooseAction('Orbit', 'Delete');
  await page.route('**/admin/developers/*', () => {});

  await admin.pressButton('Delete', admin.dialog);

  await expect(admin.dialog.getByRole('button', { disabled: true })).toHaveCount(2);
  await expect(admin.dialog.getByRole('button', { disabled: false })).toHaveCount(0);
});
