import type { DealDetail } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Overline } from '@/components/Overline';
import { formatEgp, formatPercent } from '@/lib/numbers';

export function PayoutCard({
  salePriceEgp,
  commissionRate,
  payoutEgp,
}: Pick<DealDetail, 'salePriceEgp' | 'commissionRate' | 'payoutEgp'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Overline>{t('deal.yourShare')}</Overline>
      <AppText variant="amount" color="success">
        {formatEgp(payoutEgp)}
      </AppText>
      <DetailRow label={t('deal.salePrice')} value={formatEgp(salePriceEgp)} />
      <DetailRow label={t('deal.commissionRate')} value={`× ${formatPercent(commissionRate)}`} />
      <DetailRow label={t('deal.payoutBeforeTax')} value={formatEgp(payoutEgp)} />
    </Card>
  );
}
