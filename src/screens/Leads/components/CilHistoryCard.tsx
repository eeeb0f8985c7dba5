import type { CilSummary } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { formatDayAndTime } from '@/lib/dates';
import { isolateLeftToRight } from '@/lib/text';
import { globalStyles } from '@/theme';

export function CilHistoryCard({ cil }: { cil: CilSummary }): ReactNode {
  const { t } = useTranslation();
  const decision = cil.status === 'rejected' ? 'rejected' : 'approved';
  const endsAt = cil.withdrawnAt ?? cil.expiresAt;
  return (
    <Card style={globalStyles.stack}>
      <DetailRow label={t('cil.reference')} value={isolateLeftToRight(`CIL-${cil.number}`)} />
      {cil.isLetterMailed && <DetailRow label={t('cil.mailedTo')} value={cil.developerName} />}
      <DetailRow label={t('cil.status.submitted')} value={formatDayAndTime(cil.submittedAt)} />
      {cil.decidedAt && (
        <DetailRow label={t(`cil.status.${decision}`)} value={formatDayAndTime(cil.decidedAt)} />
      )}
      {endsAt && (
        <DetailRow
          label={cil.isActive ? t('cil.endsAt') : t(`cil.status.${cil.status}`)}
          value={formatDayAndTime(endsAt)}
        />
      )}
    </Card>
  );
}
