import type { OfferSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';

import { MemberLine } from './MemberLine';
import { OfferStatusBadge } from './OfferStatusBadge';
import { OfferTerms } from './OfferTerms';

const LIST_SUMMARY_LINE_COUNT = 3;

/** An offer on the board. Pressing it opens the offer. */
export function OfferCard({ offer }: { offer: OfferSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOffer = (): void => navigation.navigate('OfferDetail', { offerId: offer.id });

  if (!offer.actions.canPickUp) {
    return (
      <OfferOverview offer={offer} summaryLineCount={LIST_SUMMARY_LINE_COUNT} onPress={openOffer} />
    );
  }
  const pickUpButton = (
    <Button
      label={t('offerRequest.pickUp')}
      size="compact"
      onPress={() => navigation.navigate('PickUpOffer', { offer })}
    />
  );
  // A screen reader cannot reach a button inside a pressable card, so only the terms are pressable.
  return (
    <Card style={styles.card}>
      <Touchable onPress={openOffer}>
        <OfferTerms offer={offer} summaryLineCount={LIST_SUMMARY_LINE_COUNT} />
      </Touchable>
      <Divider />
      <MemberLine member={offer.poster} timestamp={offer.createdAt} trailing={pickUpButton} />
    </Card>
  );
}

interface OfferOverviewProps {
  offer: OfferSummary;
  summaryLineCount?: number;
  onPress?: () => void;
}

/** The terms, poster and status of an offer. */
export function OfferOverview({ offer, summaryLineCount, onPress }: OfferOverviewProps): ReactNode {
  return (
    <Card style={styles.card} onPress={onPress}>
      <OfferTerms offer={offer} summaryLineCount={summaryLineCount} />
      <Divider />
      <MemberLine
        member={offer.poster}
        timestamp={offer.createdAt}
        trailing={<OfferStatusBadge offer={offer} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
});
