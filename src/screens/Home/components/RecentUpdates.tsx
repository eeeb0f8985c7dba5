import type { NotificationSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { formatTimeAgo } from '@/lib/dates';

export function RecentUpdates({
  notifications,
}: {
  notifications: NotificationSummary[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openNotification = useOpenNotification();
  if (notifications.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('home.recentUpdates')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Notifications') }}
      />
      <RowGroup>
        {notifications.map((notification) => (
          <NotificationRow
            key={notification.id}
            notification={notification}
            time={formatTimeAgo(notification.createdAt)}
            onPress={openNotification}
          />
        ))}
      </RowGroup>
    </>
  );
}
