import type { OfferDetail, OfferMatch } from '@moftah/api-client';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ContactButtons } from '@/components/ContactButtons';
import { DealCard } from '@/components/deals/DealCard';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { globalStyles } from '@/theme';

import { MemberLine } from './MemberLine';

interface MatchSectionProps {
  offer: OfferDetail;
  match: OfferMatch;
}

/** The other party of a match, and the deal that carries the split or its absence. */
export function MatchSection({ offer, match }: MatchSectionProps): ReactNode {
  const { t } = useTranslation();
  const project = offer.project?.name ?? t('offerMatch.anyProject');
  const waitingMessage = offer.isClientSide
    ? t('offerMatch.waitingForYou', { project, name: match.lead?.name ?? t('offerMatch.client') })
    : t('offerMatch.waitingForOwner', { project, name: match.counterpart.fullName });

  return (
    <>
      <SectionHeader title={t('offerMatch.counterpart')} />
      <Card style={globalStyles.stack}>
        <MemberLine member={match.counterpart} />
        {Boolean(match.counterpartPhone) && <ContactButtons phone={match.counterpartPhone} />}
      </Card>
      <SectionHeader title={t('deal.title')} />
      {match.deal && <DealCard deal={match.deal} />}
      {offer.matchStatus === 'waiting' && (
        <Notice
          tone="partner"
          icon={Hourglass}
          title={t('offerMatch.status.waiting')}
          message={waitingMessage}
        />
      )}
      {offer.matchStatus === 'released' && (
        <Notice tone="neutral" message={t('offerMatch.releasedMessage')} />
      )}
    </>
  );
}
