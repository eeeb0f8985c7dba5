import type { DealCounts, DealSummary } from '@moftah/api-client';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { DealCard } from '@/components/deals/DealCard';
import { EmptyState } from '@/components/EmptyState';
import { FLOATING_BUTTON_INSET, FloatingButton } from '@/components/FloatingButton';
import { Overline } from '@/components/Overline';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { STAGE_STEPS } from '@/lib/deals';
import { formatNumber } from '@/lib/numbers';
import type { TabScreenProps } from '@/navigation/types';
import { useDealCounts, useDeals } from '@/queries/deals';
import { useEarnings } from '@/queries/earnings';
import { globalStyles } from '@/theme';

import { EarningsTotalsCard } from './components/EarningsTotalsCard';
import { useRefreshDeals } from './hooks/useRefreshDeals';

type DealFilter = keyof DealCounts;

const FILTERS: DealFilter[] = ['active', ...STAGE_STEPS, 'cancelled'];

export function DealsScreen({ navigation, route }: TabScreenProps<'Deals'>): ReactNode {
  const { t } = useTranslation();
  const filter = route.params?.filter ?? 'active';
  const setFilter = (value: DealFilter): void => navigation.setParams({ filter: value });
  const dealsQuery = useDeals(filter === 'active' ? { isActive: true } : { stage: filter });
  const { data: counts } = useDealCounts();
  const { data: earnings } = useEarnings();
  const refreshDeals = useRefreshDeals();

  const startDeal = (): void => navigation.navigate('StartDeal', {});

  function getFilterLabel(option: DealFilter): string {
    const name = option === 'active' ? t('dealList.active') : t(`deal.stage.${option}`);
    return counts ? `${name} ${formatNumber(counts[option])}` : name;
  }

  const header = (
    <>
      <EarningsTotalsCard earnings={earnings} onPress={() => navigation.navigate('Earnings')} />
      <ChipRow>
        {FILTERS.map((option) => (
          <Chip
            key={option}
            label={getFilterLabel(option)}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
    </>
  );

  const emptyState =
    filter === 'active' ? (
      <EmptyState
        icon={BriefcaseBusiness}
        title={t('dealList.emptyTitle')}
        message={t('dealList.emptyMessage')}
        action={{ label: t('dealList.startDeal'), onPress: startDeal }}
      />
    ) : (
      <EmptyState
        icon={BriefcaseBusiness}
        title={t('dealList.emptyStageTitle')}
        message={t('dealList.emptyStageMessage')}
        action={{
          label: t('dealList.showActive'),
          variant: 'outline',
          onPress: () => setFilter('active'),
        }}
      />
    );

  const renderDeal = useCallback(
    (deal: DealSummary, previousDeal: DealSummary | undefined) => (
      <View style={globalStyles.stack}>
        {deal.stage !== previousDeal?.stage && (
          <Overline role="heading">{t(`deal.stage.${deal.stage}`)}</Overline>
        )}
        <DealCard deal={deal} />
      </View>
    ),
    [t],
  );

  return (
    <Screen header={<TabHeader title={t('tabs.Deals')} />}>
      <PagedList
        query={dealsQuery}
        onRefresh={refreshDeals}
        header={header}
        emptyState={emptyState}
        bottomInset={FLOATING_BUTTON_INSET}
        renderItem={renderDeal}
      />
      <FloatingButton label={t('dealList.newDeal')} onPress={startDeal} />
    </Screen>
  );
}
