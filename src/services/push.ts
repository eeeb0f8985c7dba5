import type { PushDeviceRegistration } from '@moftah/api-client';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod/mini';

import { i18n } from '@/i18n';
import type { NotificationPreview } from '@/lib/notifications';

/** `denied` means that only the phone's settings can grant the permission. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  /** `received` while the app is open, or `tapped` in the phone's notification list. */
  trigger: 'received' | 'tapped';
  notification: NotificationPreview;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system dialog, unless the permission is already granted or denied. */
  requestPermission(): Promise<PushPermission>;
  /** Returns the APNs or FCM token, or null if this phone or build cannot receive push. */
  register(): Promise<PushDeviceRegistration | null>;
  /** Passes handler each message and the tap that started the app. Returns an unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

const ANDROID_CHANNEL_ID = 'default';

const pushDataSchema = z.object({ id: z.string(), kind: z.string(), refId: z.nullish(z.string()) });

function convertPermissionStatus(
  status: Notifications.NotificationPermissionsStatus,
): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('push.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Sets no notification handler, so the system shows nothing over the app's own banner. */
export const expoPush: PushService = {
  getPermission: async () => convertPermissionStatus(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows the dialog only to an app that has a channel.
    await createAndroidChannel();
    return convertPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  async register() {
    await createAndroidChannel();
    try {
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return { platform: type === 'ios' ? 'ios' : 'android', token: data };
    } catch {
      // Android rejects in a build without a push configuration file, and iOS in a simulator.
      return null;
    }
  },

  onMessage(handler) {
    function emitMessage(
      trigger: PushMessage['trigger'],
      { request: { content } }: Notifications.Notification,
    ): void {
      const { data } = pushDataSchema.safeParse(content.data);
      if (!data) return;
      const text = { title: content.title ?? '', body: content.body ?? '' };
      handler({ trigger, notification: { ...data, ...text, refId: data.refId ?? null } });
    }

    function emitTap(response: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would receive this tap again.
      Notifications.clearLastNotificationResponse();
      emitMessage('tapped', response.notification);
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((event) => emitMessage('received', event)),
      Notifications.addNotificationResponseReceivedListener(emitTap),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) emitTap(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
