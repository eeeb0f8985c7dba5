import {
  getUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  type PageNotificationSummary,
} from '@moftah/api-client';
import {
  type InfiniteData,
  queryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import { cursorPaging } from '@/lib/paging';
import { getPersistenceOptions } from '@/lib/queryPersistence';

import { useInvalidateResources } from './invalidation';
import { rootKeys } from './rootKeys';

export const unreadNotificationsQuery = queryOptions({
  queryKey: [rootKeys.notifications, 'unread'],
  queryFn: () => getUnreadNotifications(),
  ...getPersistenceOptions({ isPinned: true }),
});

export function useUnreadCount(): number {
  return useQuery(unreadNotificationsQuery).data?.unreadCount ?? 0;
}

export function useNotifications(
  isUnread: boolean,
): UseInfiniteQueryResult<InfiniteData<PageNotificationSummary>> {
  return useInfiniteQuery({
    queryKey: [rootKeys.notifications, 'list', { isUnread }],
    queryFn: ({ pageParam }) => listNotifications({ isUnread, cursor: pageParam }),
    ...cursorPaging,
    ...getPersistenceOptions(),
  });
}

export function useMarkNotificationRead(): UseMutationResult<unknown, Error, string> {
  const onSuccess = useInvalidateResources('notifications', 'home');
  return useMutation({
    mutationFn: (notificationId) => markNotificationRead(notificationId),
    onSuccess,
    // A notification opened offline is marked read when the connection returns.
    networkMode: 'online',
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<unknown, Error, void> {
  const onSuccess = useInvalidateResources('notifications', 'home');
  return useMutation({ mutationFn: () => markAllNotificationsRead(), onSuccess });
}
