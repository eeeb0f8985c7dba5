import { expect } from '@playwright/test';

import { PASSWORD } from '../../test/TestServer';
import { ADMIN_EMAIL, findMailedCode, readMail, test } from './fixtures';

test('opens the requested page after signing in', async ({ admin, page, context }) => {
  await context.clearCookies();
  await admin.openPage('/members');

  await admin.fillFields({ Email: ADMIN_EMAIL, Password: PASSWORD }, admin.main);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Members', exact: true })).toBeVisible();
});

test("refuses a member's credentials", async ({ admin, server, page, context }) => {
  const { member } = await server.createMemberSession();
  await context.clearCookies();
  await admin.openPage('/');

  await admin.fillFields({ Email: member.email, Password: PASSWORD }, admin.main);
  await admin.pressButton('Sign in');

  await expect(page.getByRole('alert')).toHaveText('This account has no access to the console.');
});

test('stays signed out after a reload', async ({ admin, page }) => {
  await admin.openPage('/');

  await admin.chooseAction('your account', 'Sign out');
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('an invited admin sets a password with the mailed code', async ({ admin, server, page }) => {
  await admin.openPage('/admins');
  await admin.pressButton('Add admin');
  await admin.submitDialog('Add and invite', {
    'Full name': 'Mai Sabry',
    Email: 'mai@example.com',
  });
  await admin.chooseAction('your account', 'Sign out');
  const [invitation = ''] = await readMail(server, 'mai@example.com');

  await admin.followLink('First time here');
  await admin.fillFields(
    { Code: findMailedCode(invitation), Email: 'mai@example.com', 'New password': PASSWORD },
    admin.main,
  );
  await admin.pressButton('Save and sign in');

  await expect(page.getByRole('navigation', { name: 'Main' })).toContainText('Mai Sabry');
});

test('a deactivated admin is signed out at the next request', async ({ admin, otherAdmin }) => {
  await otherAdmin.openPage('/members');
  await otherAdmin.main.getByText('No members yet').waitFor();
  await admin.openPage('/admins?searchQuery=adel');

  await admin.chooseAction('Test Admin', 'Deactivate');
  await admin.submitDialog('Deactivate');
  await otherAdmin.refocusWindow();

  await expect(otherAdmin.page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a changed password signs in', async ({ admin, page, context }) => {
  await admin.openPage('/');
  await admin.chooseAction('your account', 'Change password');
  await admin.submitDialog('Change password', {
    'Current password': PASSWORD,
    'New password': 'another-password',
  });
  await context.clearCookies();
  await page.reload();

  await admin.fillFields({ Email: ADMIN_EMAIL, Password: 'another-password' }, admin.main);
  await admin.pressButton('Sign in');

  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
});
