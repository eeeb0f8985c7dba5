import type { QuoteSummary } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card, Divider } from '@/components/Card';
import { Thumbnail } from '@/components/Photo';
import { formatDay } from '@/lib/dates';
import { formatEgp } from '@/lib/numbers';
import { formatPlanTerms } from '@/lib/plans';
import { formatQuoteNumber } from '@/lib/quotes';
import { joinParts } from '@/lib/text';
import { formatUnitTitle } from '@/lib/units';
import { globalStyles, spacing } from '@/theme';

export const QUOTE_THUMBNAIL_SIZE = 64;

interface QuoteCardProps {
  quote: QuoteSummary;
  onPress: () => void;
}

export function QuoteCard({ quote, onPress }: QuoteCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.summary}>
        <Thumbnail url={quote.thumbnailUrl} size={QUOTE_THUMBNAIL_SIZE} />
        <View style={globalStyles.fill}>
          <AppText variant="title" numberOfLines={1}>
            {quote.clientName}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {formatUnitTitle(quote.unit)}
          </AppText>
          <View style={[globalStyles.rowBetween, styles.wrapping]}>
            <AppText variant="section" color="brand">
              {formatEgp(quote.plan.totalEgp)}
            </AppText>
            {quote.unitChange && (
              <Badge label={t(`quote.unitChange.${quote.unitChange}.badge`)} tone="warning" />
            )}
          </View>
        </View>
      </View>
      <Divider />
      <View style={[globalStyles.rowBetween, styles.wrapping]}>
        <AppText variant="footnote" color="secondary">
          {formatPlanTerms(quote.plan)}
        </AppText>
        <AppText variant="footnote" color="secondary">
          {joinParts([formatQuoteNumber(quote), formatDay(quote.createdAt)])}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xxs },
});
