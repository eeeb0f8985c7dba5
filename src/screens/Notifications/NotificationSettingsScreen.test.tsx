import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

async function openSettings() {
  const { services } = await renderApp({ session: await server.createMemberSession() });
  await pressControl('Notifications');
  await pressControl('Notification settings');
  return services;
}

async function setPushSwitch(isOn: boolean) {
  const pushSwitch = await screen.findByLabelText('Push notifications');
  fireEvent(pushSwitch, 'valueChange', isOn);
}

async function expectPushTokens(expectedTokens: string[]) {
  await waitFor(async () =>
    expect(await server.callFactory('notifications/list_push_tokens')).toEqual(expectedTokens),
  );
}

test('turning push on registers the phone', async () => {
  await openSettings();

  await setPushSwitch(true);

  await expectPushTokens(['fake-push-token']);
});

test('turning push off stops delivery to the phone', async () => {
  await openSettings();
  await setPushSwitch(true);
  await expectPushTokens(['fake-push-token']);

  await setPushSwitch(false);

  await expectPushTokens([]);
});

test("a denied permission leads to the phone's settings", async () => {
  const { push, links } = await openSettings();
  push.dialogAnswer = 'denied';

  await setPushSwitch(true);
  await pressControl('Open Settings');

  expect(links.openSettings).toHaveBeenCalledTimes(1);
});

test('explains that a phone without a push token gets no alerts', async () => {
  const { push } = await openSettings();
  push.registration = null;

  await setPushSwitch(true);

  expect(await screen.findByText(/This phone can't get notifications/)).toBeOnTheScreen();
});

test('shows a change that could not be saved', async () => {
  const { connectivity } = await openSettings();
  connectivity.setOnline(false);

  await setPushSwitch(true);

  expect(await screen.findByRole('alert')).toHaveTextContent(/This needs a connection/);
});
