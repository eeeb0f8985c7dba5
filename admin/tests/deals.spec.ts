import { expect } from '@playwright/test';

import { test } from './fixtures';

const INVOICED_DEAL = { stage: 'contract', payoutStatus: 'invoiced' };

test("a payout shows the list price, the sale price and each member's share", async ({
  admin,
  server,
}) => {
  const deal = await server.callFactory('deals/create_deal', {
    ...INVOICED_DEAL,
    salePriceEgp: 4_800_000,
  });
  await server.callFactory('deals/create_deal_split', { dealId: deal.id, sharePct: 40 });

  await admin.openPage('/payouts');

  await expect(admin.main.getByRole('cell')).toContainText([
    '5,000,000',
    '4,800,000',
    '120,000',
    /60%72,000.*40%48,000/,
  ]);
});

test('marks a payout as invoiced', async ({ admin, server }) => {
  await server.callFactory('deals/create_deal', { stage: 'contract' });
  await admin.openPage('/payouts?status=');

  await admin.pressButton('Mark invoiced');
  await admin.submitDialog('Mark invoiced');

  await expect(admin.getRow('Test Client')).toContainText('Invoiced');
});

test('marks a payout as paid', async ({ admin, server }) => {
  await server.callFactory('deals/create_deal', INVOICED_DEAL);
  await admin.openPage('/payouts?status=');

  await admin.pressButton('Mark paid');
  await admin.submitDialog('Mark paid', { 'Payment reference': 'TRX-204' });

  await expect(admin.getRow('Test Client')).toContainText('Paid');
});

test('a payout cannot be paid twice by two admins', async ({ admin, otherAdmin, server }) => {
  await server.callFactory('deals/create_deal', INVOICED_DEAL);
  for (const driver of [admin, otherAdmin]) {
    await driver.openPage('/payouts');
    await driver.pressButton('Mark paid');
    await driver.fillFields({ 'Payment reference': 'TRX-204' });
  }

  await admin.submitDialog('Mark paid');
  await otherAdmin.pressButton('Mark paid', otherAdmin.dialog);

  await expect(otherAdmin.page.getByRole('alert')).toHaveText(
    'Someone else has already updated this payout.',
  );
});

test('reverts an invoice', async ({ admin, server }) => {
  const { id } = await server.callFactory('deals/create_deal', INVOICED_DEAL);
  await admin.openPage(`/deals/${id}`);

  await admin.chooseAction('D-', 'Revert to expected');
  await admin.submitDialog('Revert');

  await expect(admin.getGroup('Payout')).toContainText('Expected');
});

test('cancelling a deal voids its payout', async ({ admin, server }) => {
  const { id } = await server.callFactory('deals/create_deal', { stage: 'reservation' });
  await admin.openPage(`/deals/${id}`);

  await admin.chooseAction('D-', 'Cancel deal');
  await admin.submitDialog('Cancel deal', { Reason: 'The client withdrew' });

  await expect(admin.getGroup('Payout')).toContainText('Voided');
});

test("lowering a partner's share raises the owner's", async ({ admin, server }) => {
  const { id } = await server.callFactory('deals/create_deal', { stage: 'reservation' });
  await server.callFactory('deals/create_deal_split', { dealId: id, sharePct: 40 });
  await admin.openPage(`/deals/${id}`);

  await admin.chooseAction('Test Broker', 'Correct share');
  await admin.submitDialog('Save share', { Share: '20' });

  await expect(admin.getRow('Owner')).toContainText('80%EGP 100,000');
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

test('closes a co-broke offer', async ({ admin, server }) => {
  await server.callFactory('cobroke/create_offer');
  await admin.openPage('/offers');

  await admin.pressButton('Close offer');
  await admin.submitDialog('Close offer');

  await expect(admin.getRow('Cash buyer')).toContainText('Closed');
});
