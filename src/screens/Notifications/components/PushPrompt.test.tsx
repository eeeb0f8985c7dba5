import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp, restartApp } from '@test/renderApp';
import { server } from '@test/server';

async function renderPrompt() {
  const session = await server.createMemberSession({ type: 'individual' });
  const { services } = await renderApp({ session });
  await screen.findByText('Never miss a lead');
  return { services, memberId: session.member.id };
}

test('allowing notifications stores the opt-in and the token', async () => {
  await renderPrompt();

  await pressControl('Allow notifications');

  await waitFor(async () =>
    expect(await server.callFactory('notifications/list_push_tokens')).toEqual(['fake-push-token']),
  );
});

test('Not now does not show the system dialog', async () => {
  const { services } = await renderPrompt();

  await pressControl('Not now');

  expect(services.push.permission).toBe('undetermined');
});

test('an answered prompt does not return after a restart', async () => {
  const { services } = await renderPrompt();
  await pressControl('Not now');

  await restartApp(services);
  await screen.findByText('Pending payout');

  expect(screen.queryByText('Never miss a lead')).toBeNull();
});

test('the list works after the permission is denied', async () => {
  const { services, memberId } = await renderPrompt();
  services.push.dialogAnswer = 'denied';
  await pressControl('Allow notifications');

  await server.callFactory('notifications/send_notification', { memberId, title: 'CIL approved' });
  await pressControl('Notifications, 1 unread');

  expect(await screen.findByLabelText(/^Unread: CIL approved/)).toBeOnTheScreen();
});
