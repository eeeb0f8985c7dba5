import { expect } from '@playwright/test';

import { test } from './fixtures';

test.beforeEach(async ({ admin, server }) => {
  const { id } = await server.callFactory('deals/create_deal', { stage: 'reservation' });
  await server.callFactory('deals/create_deal_split', { dealId: id, sharePct: 40 });
  await admin.openPage(`/deals/${id}`);
});

test("lowering a partner's share raises the owner's", async ({ admin }) => {
  await admin.chooseAction('Test Broker', 'Correct share');
  await admin.submitDialog('Save share', { Share: '20' });

  await expect(admin.getRow('Owner')).toContainText('80%EGP 100,000');
});

test("removing a partner's share returns it to the owner", async ({ admin }) => {
  await admin.chooseAction('Test Broker', 'Remove share');
  await admin.submitDialog('Remove share');

  await expect(admin.getRow('Owner')).toContainText('100%EGP 125,000');
});

test('a share of 0 does not preview the amounts of the previous value', async ({ admin }) => {
  await admin.chooseAction('Test Broker', 'Correct share');
  await admin.dialog.getByText('50,000').waitFor();

  await admin.fillFields({ Share: '0' });

  await expect(admin.dialog).not.toContainText('50,000');
});
