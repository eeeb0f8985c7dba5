import { listLeads } from '@moftah/api-client';
import { expect } from '@playwright/test';

import { test } from './fixtures';

test('an assigned lead reaches the member', async ({ admin, server }) => {
  const { requestOptions } = await server.createMemberSession({ fullName: 'Nour Salem' });
  await admin.openPage('/leads');

  await admin.pressButton('Assign a lead');
  await admin.selectOption('Member', 'Nour Salem');
  await admin.submitDialog('Assign', {
    'Client name': 'Mona Adel',
    Phone: '0100-000-0001',
    'Budget (optional)': '٨٬٥٠٠٬٠٠٠',
  });

  const { items } = await listLeads({}, requestOptions);
  expect(items).toMatchObject([
    { name: 'Mona Adel', phone: '+201000000001', budgetEgp: 8_500_000, source: 'assigned' },
  ]);
});

test('reassigns a lead from the network', async ({ admin, server }) => {
  await server.callFactory('leads/create_lead', { source: 'assigned' });
  await server.callFactory('members/create_member', { fullName: 'Rana Ezzat' });
  await admin.openPage('/leads');

  await admin.pressButton('Reassign');
  await admin.selectOption('New member', 'Rana Ezzat');
  await admin.submitDialog('Reassign');

  await expect(admin.getRow('Test Client')).toContainText('Rana Ezzat');
});

test("offers no reassignment of a member's own lead", async ({ admin, server }) => {
  await server.callFactory('leads/create_lead');

  await admin.openPage('/leads');

  await expect(admin.getRow('Test Client')).not.toContainText('Reassign');
});
