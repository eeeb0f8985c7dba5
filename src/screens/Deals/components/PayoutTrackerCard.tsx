import type { DealDetail } from '@moftah/api-client';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ConfirmedActionButton } from '@/components/ConfirmedActionButton';
import { DetailRow } from '@/components/DetailRow';
import { Overline } from '@/components/Overline';
import { StepIndicator } from '@/components/StepIndicator';
import { formatDate } from '@/lib/dates';
import { PAYOUT_STEPS } from '@/lib/deals';
import { formatEgp } from '@/lib/numbers';
import { useMarkDealInvoiced } from '@/queries/deals';
import { globalStyles } from '@/theme';

export function PayoutTrackerCard({ deal }: { deal: DealDetail }): ReactNode {
  const { t } = useTranslation();
  const markInvoiced = useMarkDealInvoiced(deal.id);
  const { payoutStatus: status, invoicedAt, paidAt, paymentReference } = deal;

  return (
    <Card style={globalStyles.stack}>
      <Overline role="heading">{t('payout.title')}</Overline>
      {status ? (
        <StepIndicator
          labels={PAYOUT_STEPS.map((step) => t(`payout.status.${step}`))}
          currentIndex={status === 'paid' ? PAYOUT_STEPS.length : PAYOUT_STEPS.indexOf(status)}
        />
      ) : (
        <AppText color="secondary">{t('payout.startsAtReservation')}</AppText>
      )}
      {invoicedAt && <DetailRow label={t('payout.invoicedAt')} value={formatDate(invoicedAt)} />}
      {paidAt && <DetailRow label={t('payout.paidAt')} value={formatDate(paidAt)} />}
      {paymentReference && <DetailRow label={t('payout.reference')} value={paymentReference} />}
      {deal.actions.canMarkInvoiced && (
        <ConfirmedActionButton
          label={t('payout.markInvoiced')}
          icon={ReceiptText}
          variant="secondary"
          size="compact"
          title={t('payout.confirmInvoiceTitle')}
          message={t('payout.confirmInvoiceMessage', { amount: formatEgp(deal.payoutEgp) })}
          successMessage={t('payout.markedInvoiced')}
          mutation={markInvoiced}
        />
      )}
    </Card>
  );
}
