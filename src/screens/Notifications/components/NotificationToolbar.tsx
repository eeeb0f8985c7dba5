import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ListToolbar } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { useToast } from '@/contexts/ToastContext';
import { getErrorMessage } from '@/lib/errors';
import { useMarkAllNotificationsRead, useUnreadCount } from '@/queries/notifications';
import { globalStyles } from '@/theme';

interface NotificationToolbarProps {
  isUnreadOnly: boolean;
  onChange: (isUnreadOnly: boolean) => void;
}

export function NotificationToolbar({
  isUnreadOnly,
  onChange,
}: NotificationToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const unreadCount = useUnreadCount();
  const { mutate } = useMarkAllNotificationsRead();

  function markAllRead(): void {
    mutate(undefined, { onError: (error) => showError(getErrorMessage(error)) });
  }

  return (
    <ListToolbar>
      <View style={globalStyles.rowWrap}>
        <Chip label={t('common.all')} isSelected={!isUnreadOnly} onPress={() => onChange(false)} />
        <Chip
          label={t('notifications.unread')}
          isSelected={isUnreadOnly}
          onPress={() => onChange(true)}
        />
        <View style={globalStyles.fill} />
        {unreadCount > 0 && (
          <TextButton
            icon={CheckCheck}
            label={t('notifications.markAllRead')}
            onPress={markAllRead}
          />
        )}
      </View>
    </ListToolbar>
  );
}
