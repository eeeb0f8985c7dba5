import type { CilSummary } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';

import { getCilAppearance } from '../cilPresentation';

export function CilBadge({ cil }: { cil: CilSummary }): ReactNode {
  const { t } = useTranslation();
  const label =
    cil.daysLeft === null
      ? t(`cil.status.${cil.status}`)
      : t('cil.daysLeft', { count: cil.daysLeft });
  return <Badge label={label} tone={getCilAppearance(cil).tone} />;
}
