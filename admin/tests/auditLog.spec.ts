import { correctMemberShare } from '@moftah/api-client';
import { expect } from '@playwright/test';

import { test } from './fixtures';

test('names the admin, the change and the record', async ({ admin, server }) => {
  await server.callFactory('members/create_member');
  await admin.openPage('/members');
  await admin.chooseAction('Test Broker', 'Suspend');
  await admin.submitDialog('Suspend');

  await admin.openSection('Audit log');

  await expect(admin.main.getByRole('cell')).toContainText([
    'Test Admin',
    'Member suspended',
    'Test Broker',
  ]);
});

test('shows the shares that a correction left', async ({ admin, server }) => {
  const { id } = await server.callFactory('deals/create_deal');
  const partner = await server.callFactory('members/create_member');
  await server.callFactory('deals/create_deal_split', { dealId: id, memberId: partner.id });
  await correctMemberShare(
    id,
    partner.id,
    { sharePct: 50 },
    await server.createAdminRequestOptions(),
  );

  await admin.openPage('/audit-log');

  await expect(admin.getRow('Deal share corrected')).toContainText('shares: 50%, 50%');
});
