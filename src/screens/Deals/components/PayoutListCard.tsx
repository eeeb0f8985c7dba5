import type { DealSummary } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { PayoutBadge } from '@/components/deals/PayoutBadge';
import { formatDay } from '@/lib/dates';
import { formatDealUnit } from '@/lib/deals';
import { formatEgp } from '@/lib/numbers';
import { globalStyles, spacing } from '@/theme';

const DATE_FIELDS = ['reservedAt', 'invoicedAt', 'paidAt'] as const;

interface PayoutListCardProps {
  deal: DealSummary;
  onPress: () => void;
}

export function PayoutListCard({ deal, onPress }: PayoutListCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={globalStyles.row}>
        <View style={globalStyles.fill}>
          <AppText variant="title" numberOfLines={2}>
            {deal.lead.name}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {formatDealUnit(deal.unit)}
          </AppText>
        </View>
        <View style={styles.amount}>
          <AppText variant="title" color="success">
            {formatEgp(deal.ownShareEgp)}
          </AppText>
          <PayoutBadge status={deal.payoutStatus} />
        </View>
      </View>
      <Divider />
      <View style={globalStyles.row}>
        {DATE_FIELDS.map((field) => (
          <View key={field} style={globalStyles.fill}>
            <AppText variant="footnote" color="secondary">
              {t(`payout.${field}`)}
            </AppText>
            <AppText
              variant="caption"
              weight="medium"
              color={deal[field] ? 'primary' : 'secondary'}
            >
              {deal[field] ? formatDay(deal[field]) : t('payout.notYet')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  amount: { alignItems: 'flex-end', gap: spacing.xxs },
});
