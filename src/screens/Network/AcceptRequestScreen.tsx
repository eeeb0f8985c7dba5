import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { useToast } from '@/contexts/ToastContext';
import { formatPercent } from '@/lib/numbers';
import type { ScreenProps } from '@/navigation/types';
import { useAcceptOfferRequest } from '@/queries/offers';

import { OfferClientField } from './components/OfferClientField';
import { RequestCard } from './components/RequestCard';

export function AcceptRequestScreen({
  navigation,
  route,
}: ScreenProps<'AcceptRequest'>): ReactNode {
  const { offer, request } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const [leadId, setLeadId] = useState<string>();
  const acceptRequest = useAcceptOfferRequest(offer.id, request.id);

  function submitAcceptance(): void {
    acceptRequest.mutate(
      { leadId },
      {
        onSuccess() {
          toast.showSuccess(t('offerRequest.accepted', { name: request.requester.fullName }));
          navigation.goBack();
        },
      },
    );
  }

  return (
    <FormScreen
      title={t('offerRequest.acceptTitle')}
      submitAction={{
        label: t('offerRequest.confirmAccept'),
        isDisabled: offer.isClientSide && !leadId,
        onPress: submitAcceptance,
      }}
      mutation={acceptRequest}
    >
      <RequestCard request={request}>
        <Divider />
        <DetailRow label={t('offer.takerShare')} value={formatPercent(offer.splitPct)} />
        <DetailRow label={t('offer.youKeep')} value={formatPercent(offer.posterPct)} />
      </RequestCard>
      {offer.isClientSide && <OfferClientField leadId={leadId} onChange={setLeadId} />}
      <Notice message={t('offerRequest.acceptTerms')} />
    </FormScreen>
  );
}
