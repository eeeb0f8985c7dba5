import type { NotificationSummary } from '@moftah/api-client';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { Overline } from '@/components/Overline';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { CardListSkeleton } from '@/components/Skeleton';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { formatDay, formatTime, getCairoDate } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/types';
import { useNotifications } from '@/queries/notifications';
import { globalStyles } from '@/theme';

import { NotificationToolbar } from './components/NotificationToolbar';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const notificationsQuery = useNotifications(isUnreadOnly);
  const openNotification = useOpenNotification();

  const renderNotification = useCallback(
    (
      notification: NotificationSummary,
      previous: NotificationSummary | undefined,
    ): ReactElement => {
      const { createdAt } = notification;
      const isFirstOfDay =
        !previous || getCairoDate(previous.createdAt) !== getCairoDate(createdAt);
      return (
        <View style={globalStyles.stack}>
          {isFirstOfDay && <Overline role="heading">{formatDay(createdAt)}</Overline>}
          <RowGroup>
            <NotificationRow
              notification={notification}
              time={formatTime(createdAt)}
              onPress={openNotification}
            />
          </RowGroup>
        </View>
      );
    },
    [openNotification],
  );

  const settingsButton = (
    <IconButton
      icon={Settings}
      label={t('push.settingsTitle')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  const emptyState = isUnreadOnly ? (
    <EmptyState
      icon={CheckCheck}
      tone="success"
      title={t('notifications.noUnreadTitle')}
      message={t('notifications.noUnreadMessage')}
      action={{
        label: t('common.seeAll'),
        variant: 'outline',
        onPress: () => setIsUnreadOnly(false),
      }}
    />
  ) : (
    <EmptyState
      icon={Bell}
      title={t('notifications.emptyTitle')}
      message={t('notifications.emptyMessage')}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} trailing={settingsButton} />}>
      <NotificationToolbar isUnreadOnly={isUnreadOnly} onChange={setIsUnreadOnly} />
      <PagedList
        key={String(isUnreadOnly)}
        query={notificationsQuery}
        renderItem={renderNotification}
        emptyState={emptyState}
        skeleton={<CardListSkeleton imageSize={40} />}
      />
    </Screen>
  );
}
