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

test('marks a payout as paid on the chosen date', async ({ admin, server }) => {
  await server.callFactory('deals/create_deal', INVOICED_DEAL);
  await admin.openPage('/payouts?status=');

  await admin.pressButton('Mark paid');
  await admin.submitDialog('Mark paid', {
    'Payment reference': 'TRX-204',
    'Paid on': '2026-03-01',
  });

  await expect(admin.getRow('Test Client')).toContainText('Paid1 Mar 2026');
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
