import type { RealtimeEvent } from '@moftah/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { NotificationPreview } from '@/lib/notifications';
import { refetchResources } from '@/queries/invalidation';
import { unreadNotificationsQuery } from '@/queries/notifications';
import { listChangedResources } from '@/queries/realtime';
import type { PushMessage } from '@/services/push';

import { useOpenNotification } from './useOpenNotification';
import { useRealtimeEvents } from './useRealtimeEvents';

interface LiveNotifications {
  bannerNotification: NotificationPreview | null;
  dismissBanner: () => void;
}

function isCreationEvent(event: RealtimeEvent, { id, kind }: NotificationPreview): boolean {
  return event.refId === null ? event.notificationKind === kind : event.refId === id;
}

/** Refetches what socket events and push messages change, and selects the banner to show. */
export function useLiveNotifications(): LiveNotifications {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();
  const [bannerNotification, setBannerNotification] = useState<NotificationPreview | null>(null);
  const dismissBanner = useCallback(() => setBannerNotification(null), []);
  // An open app receives a notification twice: from the socket and as a push message.
  const shownIds = useRef(new Set<string>());

  function showBanner(notification: NotificationPreview): void {
    if (shownIds.current.has(notification.id)) return;
    shownIds.current.add(notification.id);
    setBannerNotification(notification);
  }

  async function handleEvents(events: RealtimeEvent[]): Promise<void> {
    await refetchResources(queryClient, events.flatMap(listChangedResources));
    const newest = queryClient.getQueryData(unreadNotificationsQuery.queryKey)?.newest;
    if (newest && events.some((event) => isCreationEvent(event, newest))) showBanner(newest);
  }

  const handlePushMessage = useEffectEvent(({ trigger, notification }: PushMessage) => {
    const { id: refId, kind: notificationKind } = notification;
    const event: RealtimeEvent = { type: 'notification.created', refId, notificationKind };
    void refetchResources(queryClient, listChangedResources(event));
    if (trigger === 'tapped') openNotification(notification);
    else showBanner(notification);
  });

  useRealtimeEvents(handleEvents);
  useEffect(() => push.onMessage((message) => handlePushMessage(message)), [push]);

  return { bannerNotification, dismissBanner };
}
