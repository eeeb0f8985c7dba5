import * as Notifications from 'expo-notifications';

import { expoPush } from './push';

jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

function subscribeAfterLaunchTap(data: object) {
  const response = { notification: { request: { content: { title: 'T', body: 'B', data } } } };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue(response as Notifications.NotificationResponse);
  const handler = jest.fn();
  expoPush.onMessage(handler);
  return handler;
}

test('register returns null if the system has no token', async () => {
  jest.mocked(Notifications.getDevicePushTokenAsync).mockRejectedValue(new Error('no token'));

  expect(await expoPush.register()).toBeNull();
});

test('onMessage emits the tap that started the app', () => {
  const data = { id: 'notification-1', kind: 'lead_assigned', refId: 'lead-1' };

  expect(subscribeAfterLaunchTap(data)).toHaveBeenCalledWith({
    trigger: 'tapped',
    notification: { ...data, title: 'T', body: 'B' },
  });
});

test('onMessage ignores a message that names no notification', () => {
  expect(subscribeAfterLaunchTap({})).not.toHaveBeenCalled();
});
