import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';

export function StaleBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t('unit.stale')} tone="warning" icon={Clock} />;
}
