import { screen, waitFor } from '@testing-library/react-native';

import { createMemberWithLead } from '@test/leads';
import { pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

function listLeadNames() {
  return screen.queryAllByText(/^(Client \d|Mona Adel)$/).map(({ props }) => props.children);
}

test('the row of further follow-ups opens only the leads that are due', async () => {
  const { session } = await createMemberWithLead();
  for (const number of [1, 2, 3, 4, 5]) {
    await server.callFactory('leads/create_lead', {
      ownerId: session.member.id,
      name: `Client ${number}`,
      followUpAt: '2020-01-01T10:00:00Z',
    });
  }
  await renderApp({ session });

  await pressControl('1 more follow-up');

  const expectedNames = ['Client 5', 'Client 4', 'Client 3', 'Client 2', 'Client 1'];
  await waitFor(() => expect(listLeadNames()).toEqual(expectedNames));
});
