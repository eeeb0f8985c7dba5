import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';
import { PASSWORD } from '@test/TestServer';

async function signInAsNewMember(type: string) {
  await server.callFactory('members/create_member', { type, email: 'member@example.com' });
  await renderApp();
  await pressControl('Sign in');
  await fillField('Email', 'member@example.com');
  await fillField('Password', PASSWORD);
  await pressControl('Sign in');
  await screen.findByText('Hot Launches');
}

test('an individual partner sees the notifications prompt at first sign-in', async () => {
  await signInAsNewMember('individual');

  expect(await screen.findByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
});

test('a broker sees no notifications prompt at first sign-in', async () => {
  await signInAsNewMember('broker');

  expect(screen.queryByRole('button', { name: 'Allow notifications' })).toBeNull();
});
