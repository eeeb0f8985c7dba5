import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';

export function HotLaunchBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t('catalog.hotLaunch')} tone="launch" icon={Flame} />;
}
