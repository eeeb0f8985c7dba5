import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { useToast } from '@/contexts/ToastContext';
import { MAX_TEXT_LENGTH } from '@/lib/forms';
import type { ScreenProps } from '@/navigation/types';
import { useSendOfferRequest } from '@/queries/offers';

import { OfferOverview } from './components/OfferCard';
import { OfferClientField } from './components/OfferClientField';

export function PickUpOfferScreen({ navigation, route }: ScreenProps<'PickUpOffer'>): ReactNode {
  const { offer } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const [message, setMessage] = useState('');
  const [leadId, setLeadId] = useState<string>();
  const sendRequest = useSendOfferRequest(offer.id);

  function submitRequest(): void {
    sendRequest.mutate(
      { leadId, message: message.trim() || null },
      {
        onSuccess() {
          toast.showSuccess(t('offerRequest.sent', { name: offer.poster.fullName }));
          navigation.goBack();
        },
      },
    );
  }

  return (
    <FormScreen
      title={t('offerRequest.pickUpTitle')}
      submitAction={{
        label: t('offerRequest.send'),
        isDisabled: offer.isClientSide && !leadId,
        onPress: submitRequest,
      }}
      mutation={sendRequest}
      hasChanges={message !== ''}
    >
      <OfferOverview offer={offer} />
      {offer.isClientSide && <OfferClientField leadId={leadId} onChange={setLeadId} />}
      <TextField
        label={t('offerRequest.message')}
        placeholder={t('offerRequest.messagePlaceholder')}
        isOptional
        multiline
        maxLength={MAX_TEXT_LENGTH}
        value={message}
        onChange={setMessage}
      />
      <Notice message={t(`offer.takerRole.${offer.kind}`)} />
    </FormScreen>
  );
}
