import { screen } from '@testing-library/react-native';

import { addLead, listSavedLeadNames, openLeads, waitUntilSynced } from '@test/leads';
import { server } from '@test/server';

test('a lead added offline is pending, and is saved on the server after reconnecting', async () => {
  const session = await server.createMemberSession();
  const { connectivity } = await openLeads(session);
  connectivity.setOnline(false);

  await addLead('Youssef Samir', '01000000007');
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();

  connectivity.setOnline(true);
  await waitUntilSynced();
  expect(await listSavedLeadNames(session)).toEqual(['Youssef Samir']);
  expect(screen.getByText('Youssef Samir')).toBeOnTheScreen();
});
