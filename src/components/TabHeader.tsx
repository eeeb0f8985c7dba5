import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '@/contexts/SessionContext';
import { useUnreadCount } from '@/queries/notifications';
import { spacing } from '@/theme';

import { Avatar } from './Avatar';
import { IconButton } from './IconButton';
import { ScreenHeader } from './ScreenHeader';
import { Touchable } from './Touchable';

export function TabHeader({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const unreadCount = useUnreadCount();

  const profileButton = (
    <Touchable
      aria-label={t('profile.title')}
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('Profile')}
    >
      <Avatar name={member.fullName} size="small" variant="solid" />
    </Touchable>
  );
  const actions = (
    <>
      <IconButton
        icon={Search}
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? t('tabHeader.unread', { unreadCount }) : t('notifications.title')}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
      />
    </>
  );
  return <ScreenHeader title={title} leading={profileButton} trailing={actions} />;
}
