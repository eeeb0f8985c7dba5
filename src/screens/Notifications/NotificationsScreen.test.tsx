import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

async function openNotifications(notifications: Record<string, unknown>[]) {
  const session = await server.createMemberSession();
  for (const fields of notifications) {
    await server.callFactory('notifications/create_notification', {
      memberId: session.member.id,
      ...fields,
    });
  }
  await renderApp({ session });
  await pressControl(/^Notifications/);
}

test('groups notifications by their day in Cairo', async () => {
  await openNotifications([
    { createdAt: '2020-02-08T10:00:00Z' },
    { createdAt: '2020-02-08T21:59:00Z' },
    { createdAt: '2020-02-08T22:00:00Z' },
  ]);

  const headings = await screen.findAllByRole('heading', { name: /2020/ });

  expect(headings.map((heading) => heading.props.children)).toEqual([
    '9\u00a0Feb 2020',
    '8\u00a0Feb 2020',
  ]);
});

test('Unread hides read notifications', async () => {
  await openNotifications([{ readAt: '2020-02-08T10:00:00Z' }]);

  await pressControl('Unread');

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

test("opening a notification lowers the bell's count", async () => {
  await openNotifications([{ title: 'Lead reassigned', kind: 'lead_unassigned' }, {}, {}]);

  await pressControl(/^Unread: Lead reassigned/);
  await pressControl('Back');

  expect(await screen.findByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
});

test("Mark all read clears the bell's count", async () => {
  await openNotifications([{}, {}]);

  await pressControl('Mark all read');
  await pressControl('Back');

  expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
});

describe('a notification opens its record', () => {
  type RecordIds = Record<'memberId' | 'projectId' | 'leadId' | 'unitId' | 'slotId', string>;

  const recordFactories: Record<string, (ids: RecordIds) => Promise<{ id: string }>> = {
    lead_assigned: ({ memberId }) =>
      server.callFactory('leads/create_lead', { ownerId: memberId, interest: 'Lotus Park' }),
    cil_approved: ({ leadId, projectId }) =>
      server.callFactory('cils/create_approved_cil', { leadId, projectId }),
    deal_stage_changed: ({ leadId, unitId }) =>
      server.callFactory('deals/create_deal', { leadId, unitId }),
    cobroke_requested: ({ memberId, projectId }) =>
      server.callFactory('cobroke/create_offer', { posterId: memberId, projectId }),
    visit_reminder: ({ memberId, slotId }) =>
      server.callFactory('visits/create_visit', { memberId, slotId }),
    launch_published: async ({ projectId }) => ({ id: projectId }),
    unit_repriced: async ({ unitId }) => ({ id: unitId }),
  };

  test.each(Object.entries(recordFactories))('%s', async (kind, createRecord) => {
    const session = await server.createMemberSession();
    const memberId = session.member.id;
    const { id: projectId } = await server.callFactory('catalog/create_project', {
      name: 'Lotus Park',
    });
    const { id: leadId } = await server.callFactory('leads/create_lead', { ownerId: memberId });
    const { id: unitId } = await server.callFactory('inventory/create_unit', { projectId });
    const { id: slotId } = await server.callFactory('visits/create_visit_slot', { projectId });
    const { id: refId } = await createRecord({ memberId, projectId, leadId, unitId, slotId });
    await server.callFactory('notifications/send_notification', { memberId, kind, refId });
    await renderApp({ session });
    await pressControl(/^Notifications/);

    await pressControl(/^Unread: /);

    expect((await screen.findAllByText(/Lotus Park/))[0]).toBeOnTheScreen();
  });
});
