/** The fake push service, driven from the developer menu or from `pushControls` in the console. */
import { listNotifications } from '@moftah/api-client';
import { focusManager } from '@tanstack/react-query';
import { isRunningInExpoGo } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';

import type { PushMessage, PushPermission } from '@/services/push';

import { FakePushService } from './FakePushService';

export const manualPush = new FakePushService();

/** Simulates a change in the phone's settings, followed by a return to the app. */
function setPermission(permission: PushPermission): void {
  manualPush.permission = permission;
  focusManager.onFocus();
}

async function emitNewestNotification(trigger: PushMessage['trigger']): Promise<void> {
  const [notification] = (await listNotifications({ limit: 1 })).items;
  if (notification) manualPush.emitMessage({ trigger, notification });
}

const pushControls = {
  grantPermission: () => setPermission('granted'),
  denyPermission: () => setPermission('denied'),
  receiveNotification: () => emitNewestNotification('received'),
  tapNotification: () => emitNewestNotification('tapped'),
};

Object.assign(globalThis, { pushControls });

if (Platform.OS !== 'web' && !isRunningInExpoGo()) {
  void registerDevMenuItems(
    Object.entries(pushControls).map(([name, callback]) => ({
      name: `Push: ${name}`,
      callback,
      shouldCollapse: true,
    })),
  );
}
