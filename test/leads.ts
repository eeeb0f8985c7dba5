import { listLeads } from '@moftah/api-client';
import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressControl, renderApp } from './renderApp';
import { server } from './server';

export type MemberSession = Awaited<ReturnType<typeof server.createMemberSession>>;

/** Creates a member with one lead, Mona Adel at +201000000001. */
export async function createMemberWithLead(leadFields: Record<string, unknown> = {}) {
  const session = await server.createMemberSession();
  const lead = await server.callFactory('leads/create_lead', {
    ownerId: session.member.id,
    name: 'Mona Adel',
    ...leadFields,
  });
  return { session, leadId: lead.id };
}

export async function openLeads(session: MemberSession) {
  const { services } = await renderApp({ session });
  await openTab('Leads');
  await screen.findByRole('button', { name: /^All \d/ });
  await waitFor(() => expect(screen.queryAllByRole('progressbar')).toHaveLength(0));
  return services;
}

export async function openLeadDetail(session: MemberSession) {
  const services = await openLeads(session);
  await pressControl(/^Mona Adel/);
  await screen.findByText('Lead added');
  return services;
}

export async function fillNewLead(name: string, phone: string) {
  await pressControl('New lead');
  await fillField('Name', name);
  await fillField('Phone', phone);
}

export async function addLead(name: string, phone: string) {
  await fillNewLead(name, phone);
  await pressControl('Save');
  await screen.findByRole('button', { name: `Call ${name}` });
}

export async function listSavedLeadNames(session: MemberSession) {
  const { items } = await listLeads({ limit: 100 }, session.requestOptions);
  return items.map((lead) => lead.name);
}

export async function waitUntilSynced() {
  await waitFor(() => expect(screen.queryAllByText('Pending sync').length).toBe(0));
}
