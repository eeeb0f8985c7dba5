import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { HiddenFromClient } from '@/components/clientMode/HiddenFromClient';
import { formatPercent } from '@/lib/numbers';

/** A project's commission rate, for display over its photo. */
export function CommissionBadge({ rate }: { rate: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <HiddenFromClient>
      <Badge label={t('catalog.commission', { rate: formatPercent(rate) })} tone="commission" />
    </HiddenFromClient>
  );
}
