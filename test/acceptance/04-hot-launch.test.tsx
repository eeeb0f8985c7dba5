import { publishLaunch } from '@moftah/api-client';
import { screen, within } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { server } from '@test/server';

test('a launch published while Home is open appears in the rail without a restart', async () => {
  const project = await server.callFactory('catalog/create_project', { name: 'Azure Bay' });
  const adminRequestOptions = await server.createAdminRequestOptions();
  await renderApp({ session: await server.createMemberSession() });
  await screen.findByText('No launches right now');

  await publishLaunch(project.id, adminRequestOptions);

  const rail = await screen.findByLabelText('Hot Launches');
  expect(within(rail).getByRole('button', { name: 'Azure Bay' })).toBeOnTheScreen();
});
