import type { MatchStatus, OfferSummary } from '@moftah/api-client';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { Tone } from '@/theme';

const MATCH_TONES: Record<MatchStatus, Tone> = {
  waiting: 'partner',
  attached: 'success',
  released: 'neutral',
};

/** Where the viewer stands on an offer. An open offer of another member has no badge. */
export function OfferStatusBadge({ offer }: { offer: OfferSummary }): ReactNode {
  const { t } = useTranslation();
  const { matchStatus, ownRequest, pendingRequestCount } = offer;

  if (matchStatus) {
    return <Badge label={t(`offerMatch.status.${matchStatus}`)} tone={MATCH_TONES[matchStatus]} />;
  }
  if (offer.status === 'closed') return <Badge label={t('offer.closed')} />;
  if (ownRequest?.status === 'declined') return <Badge label={t('offerRequest.notAccepted')} />;
  if (ownRequest) return <Badge label={t('offerRequest.pending')} tone="warning" icon={Clock} />;
  if (pendingRequestCount > 0) {
    return <Badge label={t('offerRequest.count', { count: pendingRequestCount })} tone="warning" />;
  }
  return offer.isPoster && <Badge label={t('offer.yours')} />;
}
