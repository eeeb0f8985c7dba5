import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function DealsScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Deals')} />} />;
}
