import { acceptOfferRequest } from '@moftah/api-client';
import { expect } from '@playwright/test';

import { test } from './fixtures';

test('closes a co-broke offer', async ({ admin, server }) => {
  await server.callFactory('cobroke/create_offer');
  await admin.openPage('/offers');

  await admin.pressButton('Close offer');
  await admin.submitDialog('Close offer');

  await expect(admin.getRow('Cash buyer')).toContainText('Closed');
});

test('releases a split that waits for a deal', async ({ admin, server }) => {
  const { member, requestOptions } = await server.createMemberSession();
  const lead = await server.callFactory('leads/create_lead', { ownerId: member.id });
  const offer = await server.callFactory('cobroke/create_offer', { posterId: member.id });
  const request = await server.callFactory('cobroke/create_offer_request', { offerId: offer.id });
  await acceptOfferRequest(offer.id, request.id, { leadId: lead.id }, requestOptions);
  await admin.openPage('/offers');

  await admin.pressButton('Release split');
  await admin.submitDialog('Release split');

  await expect(admin.getRow('Cash buyer')).toContainText('Split released');
});
