import type { UnitStatus } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { Tone } from '@/theme';

const STATUS_TONES: Record<UnitStatus, Tone> = {
  available: 'success',
  reserved: 'warning',
  sold: 'danger',
};

export function UnitStatusBadge({ status }: { status: UnitStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`unit.status.${status}`)} tone={STATUS_TONES[status]} />;
}
