import type { OfferDetail, OfferRequest } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmedActionButton } from '@/components/ConfirmedActionButton';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeader } from '@/components/SectionHeader';
import { useDeclineOfferRequest } from '@/queries/offers';
import { globalStyles } from '@/theme';

import { RequestCard } from './RequestCard';

export function PendingRequests({ offer }: { offer: OfferDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('offerRequest.listTitle')} />
      {offer.pendingRequests.length === 0 && (
        <EmptyState
          icon={Inbox}
          title={t('offerRequest.emptyTitle')}
          message={t('offerRequest.emptyMessage')}
        />
      )}
      {offer.pendingRequests.map((request) => (
        <PendingRequest key={request.id} offer={offer} request={request} />
      ))}
    </>
  );
}

interface PendingRequestProps {
  offer: OfferDetail;
  request: OfferRequest;
}

function PendingRequest({ offer, request }: PendingRequestProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const declineRequest = useDeclineOfferRequest(offer.id, request.id);
  return (
    <RequestCard request={request}>
      <View style={globalStyles.row}>
        <ConfirmedActionButton
          label={t('offerRequest.decline')}
          variant="outline"
          size="compact"
          style={globalStyles.fill}
          title={t('offerRequest.declineTitle')}
          message={t('offerRequest.declineMessage', { name: request.requester.fullName })}
          successMessage={t('offerRequest.declined')}
          isDestructive
          mutation={declineRequest}
        />
        <Button
          label={t('offerRequest.accept')}
          size="compact"
          style={globalStyles.fill}
          onPress={() => navigation.navigate('AcceptRequest', { offer, request })}
        />
      </View>
    </RequestCard>
  );
}
