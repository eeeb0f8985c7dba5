import type { DealDetail, MemberReference } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { TextButton } from '@/components/TextButton';
import { formatDealNumber, isPayoutVoided } from '@/lib/deals';
import { getAccessibleData } from '@/lib/queryData';
import type { ScreenProps } from '@/navigation/types';
import { useDeal } from '@/queries/deals';

import { AdvanceStageButton } from './components/AdvanceStageButton';
import { DealClientCard } from './components/DealClientCard';
import { DealHistoryCard } from './components/DealHistoryCard';
import { DealMenu } from './components/DealMenu';
import { DealNotices } from './components/DealNotices';
import { DealStageCard } from './components/DealStageCard';
import { PayoutCard } from './components/PayoutCard';
import { PayoutCardPlaceholder } from './components/PayoutPreview';
import { PayoutTrackerCard } from './components/PayoutTrackerCard';

export function DealDetailScreen({ route }: ScreenProps<'DealDetail'>): ReactNode {
  const { t } = useTranslation();
  const dealQuery = useDeal(route.params.dealId);
  const deal = getAccessibleData(dealQuery);
  const title = deal
    ? t('deal.numberedTitle', { number: formatDealNumber(deal) })
    : t('deal.title');

  return (
    <Screen
      header={
        <ScreenHeader title={title} trailing={deal && <DealMenu title={title} deal={deal} />} />
      }
      footer={
        deal?.actions.nextStage && (
          <AdvanceStageButton deal={deal} nextStage={deal.actions.nextStage} />
        )
      }
    >
      <ScreenScrollView onRefresh={dealQuery.refetch}>
        <QueryView query={dealQuery} skeleton={<DealSkeleton />}>
          {(loadedDeal) => <DealCards deal={loadedDeal} />}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

function DealCards({ deal }: { deal: DealDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEditShares } = deal.actions;

  const addPartner = (): void => navigation.navigate('ChoosePartner', { dealId: deal.id });
  const editShare = (partner: MemberReference): void =>
    navigation.navigate('DealSplit', { dealId: deal.id, partner });

  return (
    <>
      <DealNotices deal={deal} />
      <DealStageCard deal={deal} />
      <PayoutCard
        calculation={deal}
        isVoided={isPayoutVoided(deal)}
        headerAction={
          canEditShares && (
            <TextButton label={t('dealSplit.addPartner')} icon={UserPlus} onPress={addPartner} />
          )
        }
        onEditShare={canEditShares ? editShare : undefined}
      />
      {!isPayoutVoided(deal) && <PayoutTrackerCard deal={deal} />}
      <DealHistoryCard deal={deal} />
      {deal.clientPhone ? <DealClientCard lead={deal.lead} phone={deal.clientPhone} /> : null}
    </>
  );
}

function DealSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="70%" height={52} />
        <SkeletonBlock height={48} />
      </Card>
      <PayoutCardPlaceholder />
      <Card>
        <SkeletonBlock width="25%" />
        <SkeletonBlock height={48} />
      </Card>
    </Skeleton>
  );
}
