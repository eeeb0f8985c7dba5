import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { buildQueuedLead, loadLeadQueue, saveQueuedLead } from '@/lib/leadQueueStorage';
import {
  buildProxyAdapter,
  dropResponse,
  failStorageWrites,
  interceptLeadRequests,
  restoreLeadRequests,
} from '@test/leadFaults';
import {
  addLead,
  createMemberWithLead,
  fillNewLead,
  listSavedLeadNames,
  type MemberSession,
  openLeads,
  waitUntilSynced,
} from '@test/leads';
import { fillField, openTab, pressControl, restartApp } from '@test/renderApp';
import { server } from '@test/server';
import { PASSWORD } from '@test/TestServer';

async function openLeadsOffline(session: MemberSession) {
  const services = await openLeads(session);
  services.connectivity.setOnline(false);
  return services;
}

async function createMemberWithQueuedLead(phone = '+201000000007') {
  const session = await server.createMemberSession();
  const lead = { id: randomUUID(), name: 'Youssef', phone, interest: null, budgetEgp: null };
  await saveQueuedLead(session.member.id, buildQueuedLead(lead));
  return session;
}

async function waitForSavedLeads(session: MemberSession, expectedNames: string[]) {
  await waitFor(async () => expect(await listSavedLeadNames(session)).toEqual(expectedNames));
}

/** Queues Youssef offline, revokes the session on the server, and reconnects. */
async function expireSessionWithQueuedLead(session: MemberSession) {
  const { connectivity } = await openLeadsOffline(session);
  await addLead('Youssef', '01000000007');
  await axios.post('/auth/logout', null, session.requestOptions);
  connectivity.setOnline(true);
}

async function signIn({ member }: MemberSession) {
  await screen.findAllByRole('button', { name: 'Sign in' });
  if (!screen.queryByLabelText('Email')) await pressControl('Sign in');
  await fillField('Email', member.email);
  await fillField('Password', PASSWORD);
  await pressControl('Sign in');
  await openTab('Leads');
}

test('the offline banner counts the queued leads', async () => {
  await openLeadsOffline(await server.createMemberSession());

  await addLead('Youssef', '01000000007');

  expect(
    screen.getByText("You're offline. 1 lead will be sent when you reconnect."),
  ).toBeOnTheScreen();
});

test('a queued lead can be called at once', async () => {
  const { links } = await openLeadsOffline(await server.createMemberSession());
  await addLead('Youssef', '01000000007');

  await pressControl('Call Youssef');

  expect(links.openUrl).toHaveBeenCalledWith('tel:+201000000007');
});

test('a pending lead can be edited offline', async () => {
  const session = await server.createMemberSession();
  const { connectivity } = await openLeadsOffline(session);
  await addLead('Youssef', '01000000007');
  await pressControl(/^Youssef/);
  await pressControl('Edit lead');

  await fillField('Name', 'Youssef Samir');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Youssef Samir' });
  connectivity.setOnline(true);

  await waitForSavedLeads(session, ['Youssef Samir']);
});

test('a cached lead can be found and opened after an offline restart', async () => {
  const { session } = await createMemberWithLead({ interest: '3 beds' });
  await restartApp(await openLeadsOffline(session));

  await openTab('Leads');
  await fillField('Name or phone', '0100 000');
  await pressControl(/^Mona Adel/);

  expect(await screen.findByLabelText('Interest: 3 beds')).toBeOnTheScreen();
});

test('the leads queued when the app was killed are sent at the next start', async () => {
  const session = await server.createMemberSession();
  await openLeadsOffline(session);
  await addLead('Youssef', '01000000007');
  await addLead('Karim', '01000000002');
  screen.unmount();

  await openLeads(session);

  await waitForSavedLeads(session, ['Karim', 'Youssef']);
});

test('a lead whose response was lost is listed once', async () => {
  const session = await createMemberWithQueuedLead();
  interceptLeadRequests(dropResponse);
  await openLeads(session);
  await waitForSavedLeads(session, ['Youssef']);

  await fillField('Name or phone', 'Youssef');
  await waitUntilSynced();

  expect(screen.getAllByText('Youssef')).toHaveLength(1);
});

test('a lead is retried after a 500 without any action', async () => {
  const session = await createMemberWithQueuedLead();
  interceptLeadRequests(buildProxyAdapter(500));
  await openLeads(session);
  await screen.findByText('Pending sync');

  restoreLeadRequests();

  await waitForSavedLeads(session, ['Youssef']);
});

test('the queue is sent when the app returns to the foreground', async () => {
  const session = await server.createMemberSession();
  await openLeads(session);
  // The app has not read this entry, so no retry timer is running.
  const lead = { id: randomUUID(), name: 'Karim', phone: '+201000000002' };
  await saveQueuedLead(
    session.member.id,
    buildQueuedLead({ ...lead, interest: null, budgetEgp: null }),
  );

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));

  await waitForSavedLeads(session, ['Karim']);
});

test('a lead queued when the session expired is sent after signing in again', async () => {
  const session = await server.createMemberSession();
  await expireSessionWithQueuedLead(session);

  await signIn(session);
  await pressControl(/^Youssef/);

  expect(await screen.findByText('Lead added')).toBeOnTheScreen();
});

test("another member who signs in neither sees nor sends the first member's lead", async () => {
  const session = await server.createMemberSession();
  const otherSession = await server.createMemberSession();
  await expireSessionWithQueuedLead(session);

  await signIn(otherSession);
  await addLead('Karim', '01000000002');

  await waitForSavedLeads(otherSession, ['Karim']);
  expect(screen.queryByText('Youssef')).not.toBeOnTheScreen();
  expect((await loadLeadQueue(session.member.id)).entries).toHaveLength(1);
});

test('offline with full storage, the form says so and keeps its input', async () => {
  await openLeadsOffline(await server.createMemberSession());
  failStorageWrites();

  await fillNewLead('Youssef', '01000000007');
  await pressControl('Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Youssef');
});

test('a rejected lead can be fixed and sent', async () => {
  const session = await createMemberWithQueuedLead('+2015500');
  await openLeads(session);

  await pressControl(/Enter a valid phone number/);
  await pressControl('Fix and resend');
  await fillField('Phone', '01550000001');
  await pressControl('Save');

  await waitForSavedLeads(session, ['Youssef']);
});

test('a rejected lead can be discarded', async () => {
  await openLeads(await createMemberWithQueuedLead('+2015500'));

  await pressControl(/Needs a fix/);
  await pressControl('Discard');
  await pressControl('Discard');

  expect(await screen.findByText('No leads yet')).toBeOnTheScreen();
});

test('an unreadable entry is reported beside the other leads', async () => {
  const session = await createMemberWithQueuedLead();
  await AsyncStorage.setItem(`leadQueue.${session.member.id}.${randomUUID()}`, '{');

  await openLeads(session);

  expect(await screen.findByText(/^1 unsent lead on this phone/)).toBeOnTheScreen();
  expect(await screen.findByText('Youssef')).toBeOnTheScreen();
});
