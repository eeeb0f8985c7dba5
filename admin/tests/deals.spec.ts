import { expect } from '@playwright/test';

import { test } from './fixtures';

test('cancelling a deal voids its payout', async ({ admin, server }) => {
  const { id } = await server.callFactory('deals/create_deal', { stage: 'reservation' });
  await admin.openPage(`/deals/${id}`);

  await admin.chooseAction('D-', 'Cancel deal');
  await admin.submitDialog('Cancel deal', { Reason: 'The client withdrew' });

  await expect(admin.getGroup('Payout')).toContainText('Voided');
});

test('creates a deal on a unit that its sheet has dropped', async ({ admin, server }) => {
  await server.callFactory('leads/create_lead');
  const project = await server.callFactory('catalog/create_project', { name: 'Lotus Park' });
  await server.callFactory('inventory/create_unit', {
    projectId: project.id,
    code: 'B-204',
    isListed: false,
  });
  await admin.openPage('/deals');

  await admin.pressButton('Create deal');
  await admin.selectOption('Member', 'Test Broker');
  await admin.selectOption('Client', 'Test Client');
  await admin.selectOption('Project', 'Lotus Park');
  await admin.selectOption('Unit', 'B-204');
  await admin.submitDialog('Create deal');

  await expect(admin.getGroup('Payout')).toContainText('EGP 125,000');
});

test('isolates an Arabic project name from the digits of the unit code', async ({
  admin,
  server,
}) => {
  const project = await server.callFactory('catalog/create_project', { name: 'لوتس' });
  const unit = await server.callFactory('inventory/create_unit', {
    projectId: project.id,
    code: '12-204',
  });
  await server.callFactory('deals/create_deal', { unitId: unit.id });

  await admin.openPage('/deals');

  await expect(admin.getRow('Test Client')).toContainText('\u2068لوتس\u2069 · \u206812-204\u2069');
});
