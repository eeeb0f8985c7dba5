import type { OfferScope, OfferSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FLOATING_BUTTON_INSET, FloatingButton } from '@/components/FloatingButton';
import { PagedList } from '@/components/PagedList';
import { ListToolbar, Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { CardListSkeleton } from '@/components/Skeleton';
import { TabHeader } from '@/components/TabHeader';
import { useOffers } from '@/queries/offers';

import { OfferCard } from './components/OfferCard';
import { OfferFilterChips, type OfferFilters } from './components/OfferFilterChips';

const SCOPES: OfferScope[] = ['open', 'mine'];

export function NetworkScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scope, setScope] = useState<OfferScope>('open');
  const [filters, setFilters] = useState<OfferFilters>({});
  const offersQuery = useOffers({ scope, kind: filters.kind, projectId: filters.project?.id });

  const postOffer = (): void => navigation.navigate('PostOffer');

  const emptyState =
    filters.kind || filters.project ? (
      <EmptyState
        icon={SearchX}
        title={t('network.noResultsTitle')}
        message={t('network.noResultsMessage')}
        action={{
          label: t('common.clearFilters'),
          variant: 'outline',
          onPress: () => setFilters({}),
        }}
      />
    ) : (
      <EmptyState
        icon={Handshake}
        title={t(`network.emptyTitle.${scope}`)}
        message={t(`network.emptyMessage.${scope}`)}
        action={{ label: t('postOffer.title'), onPress: postOffer }}
      />
    );

  const renderOffer = useCallback((offer: OfferSummary) => <OfferCard offer={offer} />, []);

  return (
    <Screen header={<TabHeader title={t('tabs.Network')} />}>
      <ListToolbar>
        <SegmentedControl
          options={SCOPES.map((value) => ({ value, label: t(`network.scope.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
        <OfferFilterChips filters={filters} onChange={setFilters} />
      </ListToolbar>
      <PagedList
        key={JSON.stringify([scope, filters])}
        query={offersQuery}
        emptyState={emptyState}
        skeleton={<CardListSkeleton imageSize={0} />}
        bottomInset={FLOATING_BUTTON_INSET}
        renderItem={renderOffer}
      />
      <FloatingButton label={t('postOffer.title')} onPress={postOffer} />
    </Screen>
  );
}
