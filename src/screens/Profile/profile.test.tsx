import { getProfile } from '@moftah/api-client';
import { screen } from '@testing-library/react-native';

import { NEW_PASSWORD } from '@test/accessSteps';
import { fillField, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';
import { PASSWORD } from '@test/TestServer';

async function openProfileRow(name: string | RegExp) {
  const session = await server.createMemberSession();
  const { services } = await renderApp({ session });
  await pressControl('Profile');
  await pressControl(name);
  return { services, fetchProfile: () => getProfile(session.requestOptions) };
}

async function submitPasswordChange(currentPassword: string) {
  await fillField('Current password', currentPassword);
  await fillField('New password', NEW_PASSWORD);
  await pressControl('Save password');
}

async function pickLogo() {
  await pressControl('Add logo');
  await pressControl('Choose from photos');
}

async function requestDeletion() {
  await pressControl('Request deletion');
  await pressControl('Send request');
  await screen.findByText('Request sent');
}

test('a saved firm name appears on Profile', async () => {
  await openProfileRow('My details');

  await fillField('Firm name', 'Harbor Estates');
  await pressControl('Save');

  expect(await screen.findByText('Harbor Estates')).toBeOnTheScreen();
});

test('a password change is confirmed', async () => {
  await openProfileRow('Change password');

  await submitPasswordChange(PASSWORD);

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

test('a wrong current password is reported without signing out', async () => {
  await openProfileRow('Change password');

  await submitPasswordChange('wrong-password');

  expect(await screen.findByRole('alert')).toHaveTextContent("This isn't your current password.");
});

test('a failed logo upload is retried with the same photo', async () => {
  const { services } = await openProfileRow('Firm logo');
  services.connectivity.setOnline(false);
  await pickLogo();
  await screen.findByText("Your logo wasn't saved");

  services.connectivity.setOnline(true);
  await pressControl('Try again');

  expect(await screen.findByLabelText('Your logo')).toBeOnTheScreen();
});

test('a removed logo is cleared on the server', async () => {
  const { fetchProfile } = await openProfileRow('Firm logo');
  await pickLogo();

  await pressControl('Remove logo');
  await pressControl('Remove logo');
  await screen.findByText('Logo removed');

  expect((await fetchProfile()).logoUrl).toBeNull();
});

test('choosing Arabic switches the direction, even offline', async () => {
  const { services } = await openProfileRow(/^Language/);
  services.connectivity.setOnline(false);

  await pressControl(/العربية/, 'radio');
  await screen.findByRole('heading', { name: 'حسابي' });

  expect(services.layoutDirection.setRightToLeft).toHaveBeenLastCalledWith(true);
});

test.each([
  [/^Call/, 'tel:+201000000000'],
  [/^WhatsApp/, 'https://wa.me/201000000000'],
  [/^Email/, 'mailto:support@example.com'],
])('the support channel %s opens %s', async (channel, expectedUrl) => {
  const { services } = await openProfileRow('Contact the network team');

  await pressControl(channel);

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a deletion request reaches the server', async () => {
  const { fetchProfile } = await openProfileRow('Delete account');

  await requestDeletion();

  expect((await fetchProfile()).deletionRequestedAt).not.toBeNull();
});

test('a deletion request can be cancelled', async () => {
  const { fetchProfile } = await openProfileRow('Delete account');
  await requestDeletion();

  await pressControl('Keep my account');
  await screen.findByText('Deletion request cancelled');

  expect((await fetchProfile()).deletionRequestedAt).toBeNull();
});
