import { listUnits } from '@moftah/api-client';
import { expect } from '@playwright/test';

import { readMail, test } from './fixtures';

const MEMBER_FIELDS = {
  'Full name': 'هبة الشريف',
  Email: 'heba@example.com',
  Mobile: '٠١٠٠٠٠٠٠٠٠١',
  'Licence number': 'EG-77',
};

test('creates a member from Arabic input', async ({ admin }) => {
  await admin.openPage('/members');

  await admin.pressButton('Add member');
  await admin.submitDialog('Add and invite', MEMBER_FIELDS);

  await expect(admin.getRow('هبة الشريف')).toContainText('+20 100 000 0001');
});

test('shows an invalid value at its field', async ({ admin }) => {
  await admin.openPage('/members');
  await admin.pressButton('Add member');

  await admin.fillFields({ ...MEMBER_FIELDS, Mobile: '+971501234567' });
  await admin.pressButton('Add and invite', admin.dialog);

  await expect(admin.dialog.getByLabel('Mobile')).toHaveAccessibleDescription(
    'Enter an Egyptian mobile number.',
  );
});

test('focuses the first invalid field', async ({ admin }) => {
  await admin.openPage('/members');
  await admin.pressButton('Add member');

  await admin.fillFields({ 'Full name': 'Heba Sherif' });
  await admin.pressButton('Add and invite', admin.dialog);

  await expect(admin.dialog.getByLabel('Email')).toBeFocused();
});

test('shows an email conflict at its field', async ({ admin, server }) => {
  await server.callFactory('members/create_member', { email: MEMBER_FIELDS.Email });
  await admin.openPage('/members');
  await admin.pressButton('Add member');

  await admin.fillFields(MEMBER_FIELDS);
  await admin.pressButton('Add and invite', admin.dialog);

  await expect(admin.dialog.getByLabel('Email')).toHaveAccessibleDescription(
    'Another account already uses this email.',
  );
});

test('clearing an optional field removes its value', async ({ admin, server }) => {
  await server.callFactory('members/create_member', { firmName: 'Delta Realty' });
  await admin.openPage('/members');

  await admin.chooseAction('Test Broker', 'Edit details');
  await admin.submitDialog('Save', { 'Firm (optional)': '' });

  await expect(admin.getRow('Test Broker')).not.toContainText('Delta Realty');
});

test('resends an invitation', async ({ admin, server }) => {
  await admin.openPage('/members');
  await admin.pressButton('Add member');
  await admin.submitDialog('Add and invite', MEMBER_FIELDS);

  await admin.chooseAction('هبة الشريف', 'Resend invitation');

  await expect.poll(() => readMail(server, MEMBER_FIELDS.Email)).toHaveLength(2);
});

test("suspension refuses the member's next request", async ({ admin, server }) => {
  const { requestOptions } = await server.createMemberSession();
  await admin.openPage('/members');

  await admin.chooseAction('Test Broker', 'Suspend');
  await admin.submitDialog('Suspend');

  await expect(listUnits({}, requestOptions)).rejects.toMatchObject({ status: 403 });
});

test('reactivates a member', async ({ admin, server }) => {
  await server.callFactory('members/create_member', { status: 'suspended' });
  await admin.openPage('/members');

  await admin.chooseAction('Test Broker', 'Reactivate');

  await expect(admin.getRow('Test Broker')).toContainText('Active');
});

test('completes a deletion request found on Overview', async ({ admin, server }) => {
  await server.callFactory('members/create_member', { deletionRequestedAt: new Date() });
  await admin.openPage('/');
  await admin.followLink('Deletion requests');
  await admin.followLink('Test Broker');

  await admin.pressButton('Complete deletion');
  await admin.submitDialog('Delete account');

  await expect(admin.main).toContainText('The personal data of this account was erased');
});

test('records a deletion request made outside the app', async ({ admin, server }) => {
  await server.callFactory('members/create_member');
  await admin.openPage('/members');

  await admin.chooseAction('Test Broker', 'Record deletion request');
  await admin.submitDialog('Record request');

  await expect(admin.main).toContainText('Deletion requested');
});
