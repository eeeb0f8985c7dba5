import { randomUUID } from 'node:crypto';
import { httpClient } from '@moftah/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  buildProxyAdapter,
  dropResponse,
  failStorageWrites,
  forwardRequest,
  interceptLeadRequests,
  restoreLeadRequests,
} from '@test/leadFaults';
import { listSavedLeadNames, type MemberSession } from '@test/leads';
import { server } from '@test/server';

import { enqueueLead, type LeadSender, sendQueuedLeads } from './leadQueue';
import { loadLeadQueue } from './leadQueueStorage';

let session: MemberSession;
let sender: LeadSender;

beforeEach(async () => {
  httpClient.defaults.baseURL = server.url;
  session = await server.createMemberSession();
  sender = { memberId: session.member.id, token: session.token, onSent: async () => {} };
});

afterEach(() => {
  delete httpClient.defaults.headers.common.Authorization;
});

function buildLead(name: string, phone = '+201000000001') {
  return { id: randomUUID(), name, phone, interest: null, budgetEgp: null };
}

async function listQueuedNames() {
  const { entries } = await loadLeadQueue(sender.memberId);
  return entries.map((entry) => entry.lead.name);
}

test('a sent lead leaves the queue', async () => {
  await enqueueLead(sender, buildLead('Mona'));

  await sendQueuedLeads(sender);

  expect(await listSavedLeadNames(session)).toEqual(['Mona']);
  expect(await listQueuedNames()).toEqual([]);
});

test('an entry in format version 1 is sent', async () => {
  const leadId = '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b';
  await AsyncStorage.setItem(
    `leadQueue.${sender.memberId}.${leadId}`,
    `{"version":1,"lead":{"id":"${leadId}","name":"Mona","phone":"+201000000001","interest":"3 beds","budgetEgp":6000000},"queuedAt":"2027-01-05T09:00:00.000Z","isEdited":false,"rejectionCode":null}`,
  );

  await sendQueuedLeads(sender);

  expect(await listSavedLeadNames(session)).toEqual(['Mona']);
});

test('50 queued leads are each saved once when the app is killed during delivery', async () => {
  const expectedNames = Array.from({ length: 50 }, (_, index) => `Lead ${index}`).sort();
  for (const name of expectedNames) await enqueueLead(sender, buildLead(name));
  // This delivery never continues after the server has saved its first lead.
  await new Promise<void>((resolve) => {
    void sendQueuedLeads({ ...sender, onSent: () => new Promise(() => resolve()) });
  });

  await sendQueuedLeads(sender);

  expect((await listSavedLeadNames(session)).sort()).toEqual(expectedNames);
});

test('a lead whose response was lost is saved once', async () => {
  await enqueueLead(sender, buildLead('Mona'));
  interceptLeadRequests(dropResponse);
  await sendQueuedLeads(sender);
  expect(await listQueuedNames()).toEqual(['Mona']);

  restoreLeadRequests();
  await sendQueuedLeads(sender);

  expect(await listSavedLeadNames(session)).toEqual(['Mona']);
  expect(await listQueuedNames()).toEqual([]);
});

test('an edit reaches a lead that the server already has', async () => {
  const lead = buildLead('Mona');
  await enqueueLead(sender, lead);
  await sendQueuedLeads(sender);
  await enqueueLead(sender, { ...lead, name: 'Mona Adel' }, { isEdited: true });

  await sendQueuedLeads(sender);

  expect(await listSavedLeadNames(session)).toEqual(['Mona Adel']);
});

test('an edit made while its lead is being sent stays in the queue', async () => {
  const lead = buildLead('Mona');
  await enqueueLead(sender, lead);
  const editLead = () => enqueueLead(sender, { ...lead, name: 'Mona Adel' }, { isEdited: true });

  await sendQueuedLeads({ ...sender, onSent: editLead });

  expect(await listQueuedNames()).toEqual(['Mona Adel']);
});

test('an edit of a phone that a CIL has locked meanwhile is rejected', async () => {
  const lead = buildLead('Mona');
  await enqueueLead(sender, lead);
  await sendQueuedLeads(sender);
  await server.callFactory('cils/create_cil', { leadId: lead.id });
  await enqueueLead(sender, { ...lead, phone: '+201000000002' }, { isEdited: true });

  await sendQueuedLeads(sender);

  const { entries } = await loadLeadQueue(sender.memberId);
  expect(entries).toMatchObject([{ rejectionCode: 'lead_phone_locked' }]);
});

test.each([200, 404, 429, 500, 503])(
  'a lead is sent again after a proxy answers %i',
  async (status) => {
    await enqueueLead(sender, buildLead('Mona'));
    interceptLeadRequests(buildProxyAdapter(status));
    await sendQueuedLeads(sender);

    restoreLeadRequests();
    await sendQueuedLeads(sender);

    expect(await listSavedLeadNames(session)).toEqual(['Mona']);
  },
);

test('a lead that causes a 500 does not block the next one', async () => {
  await enqueueLead(sender, buildLead('Mona'));
  await enqueueLead(sender, buildLead('Karim'));
  interceptLeadRequests((config) =>
    config.data.includes('Mona') ? buildProxyAdapter(500)(config) : forwardRequest(config),
  );

  await sendQueuedLeads(sender);

  expect(await listSavedLeadNames(session)).toEqual(['Karim']);
  expect(await listQueuedNames()).toEqual(['Mona']);
});

test('a delivery in progress keeps its token when another member signs in', async () => {
  const otherSession = await server.createMemberSession();
  await enqueueLead(sender, buildLead('Mona'));

  const delivery = sendQueuedLeads(sender);
  httpClient.defaults.headers.common.Authorization = `Bearer ${otherSession.token}`;
  await delivery;

  expect(await listSavedLeadNames(session)).toEqual(['Mona']);
  expect(await listSavedLeadNames(otherSession)).toEqual([]);
});

test('a rejected lead stays with its reason and is not sent again', async () => {
  const adapter = jest.fn(forwardRequest);
  interceptLeadRequests(adapter);
  await enqueueLead(sender, buildLead('Mona', '+2015500'));

  await sendQueuedLeads(sender);
  await sendQueuedLeads(sender);

  const { entries } = await loadLeadQueue(sender.memberId);
  expect(entries).toMatchObject([{ rejectionCode: 'invalid_phone' }]);
  expect(adapter).toHaveBeenCalledTimes(1);
});

test.each(['{"version":1,"lea', '{"version":2}'])(
  'the unreadable entry %s is kept and blocks no other lead',
  async (json) => {
    const key = `leadQueue.${sender.memberId}.${randomUUID()}`;
    await AsyncStorage.setItem(key, json);
    await enqueueLead(sender, buildLead('Mona'));

    await sendQueuedLeads(sender);

    expect(await listSavedLeadNames(session)).toEqual(['Mona']);
    expect(await AsyncStorage.getItem(key)).toBe(json);
  },
);

test.each(['getItem', 'multiRemove'] as const)(
  'a failure of AsyncStorage.%s neither loses nor doubles a lead',
  async (methodName) => {
    await enqueueLead(sender, buildLead('Mona'));
    await enqueueLead(sender, buildLead('Karim'));
    jest.mocked(AsyncStorage[methodName]).mockRejectedValueOnce(new Error('disk I/O error'));

    await sendQueuedLeads(sender);
    expect(await listQueuedNames()).toEqual(['Mona']);
    await sendQueuedLeads(sender);

    expect((await listSavedLeadNames(session)).sort()).toEqual(['Karim', 'Mona']);
  },
);

test('full storage evicts the query cache to store a lead', async () => {
  await AsyncStorage.setItem('queries/units', '{}');
  failStorageWrites(async () => (await AsyncStorage.getItem('queries/units')) !== null);

  await enqueueLead(sender, buildLead('Mona'));

  expect(await listQueuedNames()).toEqual(['Mona']);
});

test('a lead that cannot be stored is sent at once, and earlier entries are kept', async () => {
  await enqueueLead(sender, buildLead('Mona'));
  failStorageWrites();

  await enqueueLead(sender, buildLead('Karim'));

  expect(await listSavedLeadNames(session)).toEqual(['Karim']);
  expect(await listQueuedNames()).toEqual(['Mona']);
});
