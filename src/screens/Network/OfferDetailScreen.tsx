import type { OfferDetail } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Thumbnail } from '@/components/Photo';
import { QueryView } from '@/components/QueryView';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { CardListSkeleton } from '@/components/Skeleton';
import { getAccessibleData } from '@/lib/queryData';
import type { ScreenProps } from '@/navigation/types';
import { useOffer } from '@/queries/offers';

import { LeaveOfferButton } from './components/LeaveOfferButton';
import { MatchSection } from './components/MatchSection';
import { OfferOverview } from './components/OfferCard';
import { PendingRequests } from './components/PendingRequests';
import { RequestCard } from './components/RequestCard';

export function OfferDetailScreen({ navigation, route }: ScreenProps<'OfferDetail'>): ReactNode {
  const { offerId } = route.params;
  const { t } = useTranslation();
  const offerQuery = useOffer(offerId);
  const visibleOffer = getAccessibleData(offerQuery);

  function renderPrimaryAction(offer: OfferDetail): ReactNode {
    const { canPickUp, canClose, canWithdraw, canRelease } = offer.actions;
    if (canClose) return <LeaveOfferButton offerId={offerId} action="closeOffer" />;
    if (canWithdraw) return <LeaveOfferButton offerId={offerId} action="withdrawRequest" />;
    if (canRelease) return <LeaveOfferButton offerId={offerId} action="releaseSplit" />;
    if (canPickUp) {
      const pickUpOffer = (): void => navigation.navigate('PickUpOffer', { offer });
      return <Button label={t('offerRequest.pickUp')} onPress={pickUpOffer} />;
    }
    if (offer.matchStatus === 'waiting') {
      const params = { leadId: offer.match?.lead?.id, projectName: offer.project?.name };
      const startDeal = (): void => navigation.navigate('StartDeal', params);
      return <Button label={t('startDeal.title')} onPress={startDeal} />;
    }
    return null;
  }

  return (
    <Screen
      header={<ScreenHeader title={t('offer.title')} />}
      footer={visibleOffer && renderPrimaryAction(visibleOffer)}
    >
      <ScreenScrollView onRefresh={offerQuery.refetch}>
        <QueryView query={offerQuery} skeleton={<CardListSkeleton cardCount={3} imageSize={0} />}>
          {(offer) => <OfferSections offer={offer} />}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

function OfferSections({ offer }: { offer: OfferDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { project, ownRequest, match } = offer;
  return (
    <>
      <OfferOverview offer={offer} />
      {project && (
        <RowGroup>
          <ListRow
            title={project.name}
            subtitle={project.city}
            leading={<Thumbnail url={project.thumbnailUrl} size={44} />}
            onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
          />
        </RowGroup>
      )}
      {offer.actions.canPickUp && <Notice message={t(`offer.takerRole.${offer.kind}`)} />}
      {offer.isPoster && offer.status === 'open' && <PendingRequests offer={offer} />}
      {match && <MatchSection offer={offer} match={match} />}
      {ownRequest && !match && (
        <>
          <SectionHeader title={t('offerRequest.yours')} />
          <RequestCard request={ownRequest} />
          <AppText variant="caption" color="secondary">
            {ownRequest.status === 'pending'
              ? t('offerRequest.pendingHint')
              : t('offerRequest.notAcceptedHint')}
          </AppText>
        </>
      )}
    </>
  );
}
