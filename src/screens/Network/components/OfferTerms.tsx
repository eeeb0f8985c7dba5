import type { OfferSummary } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { formatPercent } from '@/lib/numbers';
import { isolateDirection } from '@/lib/text';
import { globalStyles, spacing } from '@/theme';

interface OfferTermsProps {
  offer: OfferSummary;
  summaryLineCount?: number;
}

/** The kind, project and summary of an offer, and the share of the member who views it. */
export function OfferTerms({ offer, summaryLineCount }: OfferTermsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <View style={[globalStyles.rowWrap, styles.heading]}>
        <Badge
          label={t(`offer.kind.${offer.kind}`)}
          tone={offer.kind === 'have_client' ? 'info' : 'partner'}
        />
        <View style={styles.share}>
          <AppText variant="caption" color="secondary">
            {offer.isPoster ? t('offer.youKeep') : t('offer.youGet')}
          </AppText>
          <AppText variant="section" color="success">
            {formatPercent(offer.ownPct)}
          </AppText>
        </View>
      </View>
      <AppText variant="title">{offer.project?.name ?? t('offer.anyProject')}</AppText>
      <AppText color="onTint" numberOfLines={summaryLineCount}>
        {isolateDirection(offer.summary)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingBottom: spacing.sm },
  share: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
