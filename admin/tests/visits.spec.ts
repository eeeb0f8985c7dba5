import { listAllVisitSlots } from '@moftah/api-client';
import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a slot is entered and shown in Cairo time', async ({ admin, server }) => {
  const summerDate = `${new Date().getFullYear() + 1}-07-15`;
  await server.callFactory('catalog/create_project', { name: 'Lotus Park' });
  await admin.openPage('/visits');

  await admin.pressButton('Add slots');
  await admin.selectOption('Project', 'Lotus Park');
  await admin.submitDialog('Add slots', {
    Date: summerDate,
    'Time in Cairo': '11:00',
    'Meeting point': 'Gate 1',
  });

  await expect(admin.getRow('Lotus Park')).toContainText('11:00 AM');
  const { items } = await listAllVisitSlots({}, await server.createAdminRequestOptions());
  expect(items).toMatchObject([{ startsAt: `${summerDate}T08:00:00Z` }]);
});

test('cancelling a slot cancels its bookings', async ({ admin, server }) => {
  const slot = await server.callFactory('visits/create_visit_slot');
  await server.callFactory('visits/create_visit', { slotId: slot.id });
  await admin.openPage(`/visits/${slot.id}`);

  await admin.pressButton('Cancel slot');
  await admin.submitDialog('Cancel slot');

  await expect(admin.getRow('Test Client')).toContainText('Cancelled');
});

test('records the attendance of a past visit', async ({ admin, server }) => {
  const slot = await server.callFactory('visits/create_visit_slot', { hoursUntilStart: -1 });
  await server.callFactory('visits/create_visit', { slotId: slot.id });
  await admin.openPage(`/visits/${slot.id}`);

  await admin.pressButton('Mark attended');
  await admin.submitDialog('Mark attended');

  await expect(admin.getRow('Test Client')).toContainText('Attended');
});

test('the slot form repeats its date in words', async ({ admin }) => {
  await admin.openPage('/visits');
  await admin.pressButton('Add slots');

  await admin.fillFields({ Date: '2030-03-04' });

  await expect(admin.dialog.getByLabel('Date')).toHaveAccessibleDescription('Monday 4 March 2030');
});

test('changes the seats of a slot', async ({ admin, server }) => {
  const slot = await server.callFactory('visits/create_visit_slot');
  await admin.openPage(`/visits/${slot.id}`);

  await admin.pressButton('Edit slot');
  await admin.submitDialog('Save', { Seats: '12' });

  await expect(admin.main).toContainText('0 of 12 seats booked');
});
