import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmedActionButton } from '@/components/ConfirmedActionButton';
import { useCloseOffer, useReleaseOfferSplit, useWithdrawOfferRequest } from '@/queries/offers';

interface LeaveOfferButtonProps {
  offerId: string;
  action: 'closeOffer' | 'withdrawRequest' | 'releaseSplit';
}

/** Ends the member's part in an offer: as its poster, as a requester, or as a matched partner. */
export function LeaveOfferButton({ offerId, action }: LeaveOfferButtonProps): ReactNode {
  const { t } = useTranslation();
  const mutations = {
    closeOffer: useCloseOffer(offerId),
    withdrawRequest: useWithdrawOfferRequest(offerId),
    releaseSplit: useReleaseOfferSplit(offerId),
  };
  return (
    <ConfirmedActionButton
      key={action}
      label={t(`offer.${action}.action`)}
      variant="outline"
      title={t(`offer.${action}.title`)}
      message={t(`offer.${action}.message`)}
      successMessage={t(`offer.${action}.success`)}
      isDestructive
      mutation={mutations[action]}
    />
  );
}
