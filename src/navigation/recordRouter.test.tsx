import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { createMemberWithLead, openLeadDetail } from '@test/leads';
import { fillField, pressControl } from '@test/renderApp';
import { server } from '@test/server';

function buildLeadNotification(refId: string) {
  return { id: randomUUID(), refId, kind: 'lead_follow_up_due', title: 'Follow-up', body: '' };
}

test("opening a deal's lead returns to the lead that opened the deal", async () => {
  const { session, leadId } = await createMemberWithLead();
  await server.callFactory('deals/create_deal', { leadId });
  await openLeadDetail(session);
  await pressControl(/^Deal D-/);
  await pressControl('+20 100 000 0001');

  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'Leads' })).toBeOnTheScreen();
});

test('another record of the same type opens above the current one', async () => {
  const { session } = await createMemberWithLead();
  const otherLead = await server.callFactory('leads/create_lead', {
    ownerId: session.member.id,
    name: 'Karim Fathy',
  });
  const { push } = await openLeadDetail(session);
  const notification = buildLeadNotification(otherLead.id);
  act(() => push.emitMessage({ trigger: 'tapped', notification }));
  await screen.findByRole('heading', { name: 'Karim Fathy' });

  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'Mona Adel' })).toBeOnTheScreen();
});

test('returning to a record asks before it discards a form', async () => {
  const { session, leadId } = await createMemberWithLead();
  const { push } = await openLeadDetail(session);
  await pressControl('Add note');
  await fillField('Note', 'Prefers a garden view');

  act(() => push.emitMessage({ trigger: 'tapped', notification: buildLeadNotification(leadId) }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
