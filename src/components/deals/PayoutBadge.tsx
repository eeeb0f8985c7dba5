import type { PayoutStatus } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { Tone } from '@/theme';

const STATUS_TONES: Record<PayoutStatus, Tone> = {
  expected: 'warning',
  invoiced: 'info',
  paid: 'success',
};

export function PayoutBadge({ status }: { status: PayoutStatus | null }): ReactNode {
  const { t } = useTranslation();
  return status && <Badge label={t(`payout.status.${status}`)} tone={STATUS_TONES[status]} />;
}
