import { getLead } from '@moftah/api-client';
import { screen } from '@testing-library/react-native';

import { createMemberWithLead, openLeadDetail } from '@test/leads';
import { fillField, pressControl } from '@test/renderApp';
import { server } from '@test/server';

async function openLead(leadFields?: Record<string, unknown>) {
  const { session, leadId } = await createMemberWithLead(leadFields);
  return { session, leadId, services: await openLeadDetail(session) };
}

async function openNote() {
  const { session, leadId } = await createMemberWithLead();
  await server.callFactory('leads/create_lead_note', { leadId, text: 'Low floor' });
  await openLeadDetail(session);
  await pressControl(/Low floor/);
}

async function openEditForm() {
  await pressControl('More actions');
  await pressControl('Edit lead');
}

async function saveCustomFollowUp(timestamp: string) {
  await pressControl('Follow-up: Set a reminder');
  await pressControl(/Date$/);
  await fillField('date picker in Africa/Cairo', timestamp);
  await pressControl('Save');
}

test('an edited budget appears on the lead', async () => {
  await openLead();
  await openEditForm();

  await fillField('Budget in EGP', '٦٠٠٠٠٠٠');
  await pressControl('Save');

  expect(await screen.findByLabelText('Budget: EGP 6,000,000')).toBeOnTheScreen();
});

test('the form explains that an active CIL locks the phone', async () => {
  const { session, leadId } = await createMemberWithLead();
  await server.callFactory('cils/create_cil', { leadId });
  await openLeadDetail(session);

  await openEditForm();

  expect(await screen.findByText(/^The number can't change/)).toBeOnTheScreen();
});

test('a changed status is counted in the list', async () => {
  await openLead();

  await pressControl('Status: New');
  await pressControl(/^Qualified/, 'radio');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Qualified 1' })).toBeOnTheScreen();
});

test('a new note appears in the timeline', async () => {
  await openLead();

  await pressControl('Add note');
  await fillField('Note', 'Prefers a garden view');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /Prefers a garden view/ })).toBeOnTheScreen();
});

test('a note that fails offline keeps its text', async () => {
  const { services } = await openLead();
  services.connectivity.setOnline(false);

  await pressControl('Add note');
  await fillField('Note', 'Prefers a garden view');
  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs a connection/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Prefers a garden view');
});

test('an edited note replaces its text', async () => {
  await openNote();

  await fillField('Note', 'Top floor');
  await pressControl('Save');

  await screen.findByRole('button', { name: /Top floor/ });
  expect(screen.queryByText('Low floor')).not.toBeOnTheScreen();
});

test('deleting a note returns to the lead', async () => {
  await openNote();

  await pressControl('Delete note');
  await pressControl('Delete note');

  await screen.findByText('Note deleted');
  expect(await screen.findByRole('heading', { name: 'Mona Adel' })).toBeOnTheScreen();
});

test('a quick choice sets the follow-up for 10:00 in Cairo', async () => {
  await openLead();

  await pressControl('Follow-up: Set a reminder');
  await pressControl('Next week');
  await pressControl('Save');

  expect(await screen.findByLabelText(/^Follow-up: .+, 10:00 AM$/)).toBeOnTheScreen();
});

test('the picker sets any follow-up time', async () => {
  const { session, leadId } = await openLead();
  const timestamp = `${new Date().getUTCFullYear() + 1}-02-10T13:45:00Z`;

  await saveCustomFollowUp(timestamp);

  await screen.findByLabelText(/^Follow-up: 10 Feb.*, 3:45 PM$/);
  expect((await getLead(leadId, session.requestOptions)).followUpAt).toBe(timestamp);
});

test('a follow-up in the past is refused', async () => {
  await openLead();

  await saveCustomFollowUp('2020-01-01T08:00:00Z');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Choose a time in the future/);
});

test('a due follow-up can be marked as done', async () => {
  await openLead({ followUpAt: '2020-01-01T08:00:00Z' });

  await pressControl('Follow-up due: 1 Jan 2020, 10:00 AM');
  await pressControl('Mark as done');

  expect(await screen.findByLabelText('Follow-up: Set a reminder')).toBeOnTheScreen();
});
