import { expect } from '@playwright/test';

import { test } from './fixtures';

test.beforeEach(async ({ admin, server }) => {
  await server.callFactory('cils/create_cil');
  await admin.openPage('/cils?status=');
});

test('approves a CIL with the keyboard', async ({ admin, page }) => {
  await page.getByRole('button', { name: 'Approve' }).press('Enter');
  await expect(admin.dialog.getByRole('button', { name: 'Close' })).toBeFocused();

  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');

  await expect(admin.getRow('Test Client')).toContainText('ApprovedUntil');
});

test('rejects a CIL with a reason', async ({ admin }) => {
  await admin.pressButton('Reject');
  await admin.submitDialog('Reject', { Reason: 'Already a direct client' });

  await expect(admin.getRow('Test Client')).toContainText('RejectedAlready a direct client');
});

test('a rejection requires a reason', async ({ admin }) => {
  await admin.pressButton('Reject');
  await admin.pressButton('Reject', admin.dialog);

  await expect(admin.dialog.getByLabel('Reason')).toHaveAccessibleDescription(
    'This field is required.',
  );
});
