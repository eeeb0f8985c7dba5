import type { DealSummary, PayoutStatus } from '@moftah/api-client';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import type { ButtonProps } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { CardListSkeleton } from '@/components/Skeleton';
import { PAYOUT_STEPS } from '@/lib/deals';
import type { ScreenProps } from '@/navigation/types';
import { useEarnings, usePayouts } from '@/queries/earnings';

import { EarningsChart } from './components/EarningsChart';
import { EarningsTotalsCard } from './components/EarningsTotalsCard';
import { PayoutListCard } from './components/PayoutListCard';
import { useRefreshDeals } from './hooks/useRefreshDeals';

export function EarningsScreen({ navigation }: ScreenProps<'Earnings'>): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<PayoutStatus>();
  const { data: earnings } = useEarnings();
  const payoutsQuery = usePayouts({ status });
  const refreshDeals = useRefreshDeals();

  const header = (
    <>
      <AppText variant="caption" color="secondary">
        {t('earnings.basis')}
      </AppText>
      <EarningsTotalsCard earnings={earnings} />
      {earnings && earnings.paidEgp > 0 && <EarningsChart months={earnings.paidByMonth} />}
      <SectionHeader title={t('earnings.payouts')} />
      <ChipRow>
        <Chip label={t('common.all')} isSelected={!status} onPress={() => setStatus(undefined)} />
        {PAYOUT_STEPS.map((option) => (
          <Chip
            key={option}
            label={t(`payout.status.${option}`)}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </ChipRow>
    </>
  );

  const emptyAction: ButtonProps = status
    ? { label: t('common.clearFilters'), variant: 'outline', onPress: () => setStatus(undefined) }
    : { label: t('dealList.startDeal'), onPress: () => navigation.navigate('StartDeal', {}) };

  const renderDeal = useCallback(
    (deal: DealSummary) => (
      <PayoutListCard
        deal={deal}
        onPress={() => navigation.navigate('DealDetail', { dealId: deal.id })}
      />
    ),
    [navigation],
  );

  return (
    <Screen header={<ScreenHeader title={t('earnings.title')} />}>
      <PagedList
        query={payoutsQuery}
        onRefresh={refreshDeals}
        header={header}
        skeleton={<CardListSkeleton imageSize={0} />}
        emptyState={
          <EmptyState
            icon={Wallet}
            title={status ? t('earnings.emptyStatusTitle') : t('earnings.emptyTitle')}
            message={t('payout.startsAtReservation')}
            action={emptyAction}
          />
        }
        renderItem={renderDeal}
      />
    </Screen>
  );
}
