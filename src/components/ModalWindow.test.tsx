import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

const SHEET_MESSAGE = /^Ask us about/;

async function openSupportSheet() {
  const session = await server.createMemberSession();
  const { services } = await renderApp({ session });
  await pressControl('Profile');
  await pressControl('Contact the network team');
  await screen.findByText(SHEET_MESSAGE);
  return { services, memberId: session.member.id };
}

test('shows a toast inside an open sheet', async () => {
  const { services } = await openSupportSheet();
  services.links.openUrl.mockRejectedValue(new Error('no app handles the URL'));

  await pressControl(/^Email/);

  const sheet = within(screen.UNSAFE_getByType(Modal));
  expect(await sheet.findByText('No app on this phone can open that.')).toBeOnTheScreen();
});

test('hides a sheet when a push tap opens another screen', async () => {
  const { services, memberId } = await openSupportSheet();
  const { id } = await server.callFactory('notifications/create_notification', { memberId });
  const notification = { id, refId: null, kind: 'lead_assigned', title: 'New lead', body: '' };

  act(() => services.push.emitMessage({ trigger: 'tapped', notification }));

  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
});
