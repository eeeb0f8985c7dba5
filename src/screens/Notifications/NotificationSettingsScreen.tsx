import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { TextButton } from '@/components/TextButton';
import { useServices } from '@/contexts/ServicesContext';
import {
  useIsPushEnabled,
  usePushPermission,
  usePushRegistration,
  useSetPushOptIn,
} from '@/queries/push';
import { colors } from '@/theme';

import { PushTopicList } from './components/PushTopicList';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const isEnabled = useIsPushEnabled();
  const optInMutation = useSetPushOptIn();

  const pushSwitch = (
    <Switch
      aria-label={t('push.switchLabel')}
      value={optInMutation.isPending ? optInMutation.variables : isEnabled}
      disabled={optInMutation.isPending}
      onValueChange={(pushOptIn) => optInMutation.mutate(pushOptIn)}
      trackColor={{ false: colors.border.strong, true: colors.primary.default }}
      thumbColor={colors.background.surface}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('push.settingsTitle')} />}>
      <ScreenScrollView>
        <RowGroup>
          <ListRow
            leading={
              isEnabled ? <IconTile icon={BellRing} tone="info" /> : <IconTile icon={BellOff} />
            }
            title={t('push.switchLabel')}
            subtitle={t('push.switchDescription')}
            trailing={pushSwitch}
          />
        </RowGroup>
        <ErrorNotice error={optInMutation.error} />
        <PushStatusNotice />
        <SectionHeader title={t('push.topicsTitle')} />
        <PushTopicList />
        <AppText variant="caption" color="secondary">
          {t('push.listNote')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

/** Explains why this phone receives no push notifications, if the cause is outside the app. */
function PushStatusNotice(): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const permission = usePushPermission();
  const registrationQuery = usePushRegistration();

  if (permission === 'denied') {
    return (
      <Notice tone="warning" title={t('push.deniedTitle')} message={t('push.deniedMessage')}>
        <TextButton label={t('common.openSettings')} onPress={links.openSettings} />
      </Notice>
    );
  }
  if (!registrationQuery.isEnabled) return null;
  if (registrationQuery.data === false) return <Notice message={t('push.unavailable')} />;
  return <ErrorNotice error={registrationQuery.error} />;
}
