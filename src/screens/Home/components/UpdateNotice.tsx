import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useServices } from '@/contexts/ServicesContext';
import { useIsUpdateReady } from '@/queries/appUpdates';

/** Offers a restart when an update is ready. It belongs on Home, where no form can be open. */
export function UpdateNotice(): ReactNode {
  const { t } = useTranslation();
  const { appUpdates } = useServices();
  const isUpdateReady = useIsUpdateReady();
  if (!isUpdateReady) return null;

  return (
    <Notice icon={Sparkles} title={t('appUpdate.title')} message={t('appUpdate.message')}>
      <TextButton label={t('appUpdate.restart')} onPress={() => appUpdates.restartApp()} />
    </Notice>
  );
}
