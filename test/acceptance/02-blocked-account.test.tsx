import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';
import { PASSWORD } from '@test/TestServer';

test('a suspended account sees the access message instead of Home', async () => {
  const email = 'suspended@example.com';
  await server.callFactory('members/create_member', { email, status: 'suspended' });
  await renderApp();

  await pressControl('Sign in');
  await fillField('Email', email);
  await fillField('Password', PASSWORD);
  await pressControl('Sign in');

  expect(await screen.findByText('Access not active, contact the network team.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Inventory')).not.toBeOnTheScreen();
});
