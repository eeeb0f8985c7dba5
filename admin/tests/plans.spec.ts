import { expect } from '@playwright/test';

import { test } from './fixtures';

test.beforeEach(async ({ admin, server }) => {
  const { id } = await server.callFactory('catalog/create_project');
  await server.callFactory('catalog/create_payment_plan', {
    projectId: id,
    name: 'Standard',
    extraPayments: [{ pct: '5', after_months: 3 }],
  });
  await admin.openPage(`/projects/${id}/plans`);
});

test('previews the schedule of an unsaved plan', async ({ admin }) => {
  await admin.pressButton('Add plan');

  await admin.fillFields({
    'Down payment': '10',
    Years: '8',
    'Sample schedule for a price of': '4,000,000',
  });

  await expect(admin.dialog).toContainText('EGP 400,000 down, 32 instalments of EGP 112,500');
});

test('saves a plan with a payment on delivery', async ({ admin }) => {
  await admin.pressButton('Add plan');

  await admin.pressButton('Add extra payment', admin.dialog);
  await admin.submitDialog('Save plan', { 'Plan name': 'Flexible', 'Extra payment': '8' });

  await expect(admin.getRow('Flexible')).toContainText('8% on delivery');
});

test('repeated clicks send a plan once', async ({ admin, page }) => {
  const methods: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/payment-plans')) methods.push(request.method());
  });
  await admin.pressButton('Add plan');
  await admin.fillFields({ 'Plan name': 'Flexible' });

  await admin.dialog
    .getByRole('button', { name: 'Save plan' })
    .click({ clickCount: 20, delay: 20 });
  await admin.getRow('Flexible').first().waitFor();

  expect(methods).toEqual(['POST']);
});

test('editing the years of a plan keeps its extra payments', async ({ admin }) => {
  await admin.pressButton('View and edit');
  await admin.submitDialog('Save plan', { Years: '6' });

  await expect(admin.getRow('Standard')).toContainText('Quarterly, 6 years5% after 3 months');
});

test('deletes a plan', async ({ admin }) => {
  await admin.chooseAction('Standard', 'Delete plan');
  await admin.submitDialog('Delete plan');

  await expect(admin.main).toContainText('No payment plans yet');
});
