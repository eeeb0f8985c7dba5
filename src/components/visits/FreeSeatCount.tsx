import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';

export function FreeSeatCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (count === 1) return <Badge label={t('visitSlots.lastSeat')} tone="warning" />;
  return (
    <AppText variant="caption" color="onTint">
      {t('visitSlots.freeSeats', { count })}
    </AppText>
  );
}
