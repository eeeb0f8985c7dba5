import { getErrorStatus, getProfile, suspendMember, updateMember } from '@moftah/api-client';
import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp, restartApp } from '@test/renderApp';
import { server } from '@test/server';

async function signOut() {
  await pressControl('Profile');
  await pressControl('Sign out');
  await pressControl('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

function getRefusalStatus(requestOptions: Parameters<typeof getProfile>[0]) {
  return getProfile(requestOptions).catch(getErrorStatus);
}

test('a member suspended while using the app is signed out at the next request', async () => {
  const session = await server.createMemberSession();
  await renderApp({ session });
  await suspendMember(session.member.id, await server.createAdminRequestOptions());

  await expect(getProfile()).rejects.toThrow();

  expect(await screen.findByText('Access not active, contact the network team.')).toBeOnTheScreen();
});

test('a suspended member can contact the network team from Welcome', async () => {
  const session = await server.createMemberSession();
  await renderApp({ session });
  await suspendMember(session.member.id, await server.createAdminRequestOptions());

  await pressControl('Contact the network team');

  expect(
    await screen.findByRole('heading', { name: 'Contact the network team' }),
  ).toBeOnTheScreen();
});

test('an offline member stays signed in across a restart', async () => {
  const { services } = await renderApp({ session: await server.createMemberSession() });

  services.connectivity.setOnline(false);
  await restartApp(services);
  await pressControl('Profile');

  expect(await screen.findByText('Test Broker')).toBeOnTheScreen();
});

test('the cached member is refreshed from the server', async () => {
  const session = await server.createMemberSession();
  const details = { ...session.member, fullName: 'Corrected Name' };
  await updateMember(session.member.id, details, await server.createAdminRequestOptions());

  await renderApp({ session });
  await pressControl('Profile');

  expect(await screen.findByText('Corrected Name')).toBeOnTheScreen();
});

test('signing out revokes the session', async () => {
  const session = await server.createMemberSession();
  await renderApp({ session });

  await signOut();

  await waitFor(async () => expect(await getRefusalStatus(session.requestOptions)).toBe(401));
});

test('an offline sign-out persists across a restart', async () => {
  const { services } = await renderApp({ session: await server.createMemberSession() });
  services.connectivity.setOnline(false);
  await signOut();

  await restartApp(services);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an offline sign-out revokes the session after reconnecting', async () => {
  const session = await server.createMemberSession();
  const { services } = await renderApp({ session });
  services.connectivity.setOnline(false);
  await signOut();

  services.connectivity.setOnline(true);

  await waitFor(async () => expect(await getRefusalStatus(session.requestOptions)).toBe(401));
});
