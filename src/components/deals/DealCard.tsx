import type { DealStage, DealSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Thumbnail } from '@/components/Photo';
import { i18n } from '@/i18n';
import { countDaysFromToday, formatDay } from '@/lib/dates';
import { formatDealUnit, isPayoutVoided, STAGE_STEPS } from '@/lib/deals';
import { formatEgp, formatNumber } from '@/lib/numbers';
import { colors, globalStyles, radius, spacing } from '@/theme';

import { PayoutBadge } from './PayoutBadge';

const MAX_LISTED_SHARE_COUNT = 3;

/** A deal in a list. Pressing it opens the deal. */
export function DealCard({ deal }: { deal: DealSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasShare = !isPayoutVoided(deal);
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('DealDetail', { dealId: deal.id })}
    >
      <View style={styles.summary}>
        <Thumbnail url={deal.unit.project.thumbnailUrl} />
        <View style={globalStyles.fill}>
          <View style={styles.line}>
            <AppText variant="title" numberOfLines={2} style={styles.name}>
              {deal.lead.name}
            </AppText>
            {hasShare && (
              <AppText variant="title" color="success">
                {formatEgp(deal.ownShareEgp)}
              </AppText>
            )}
          </View>
          <View style={styles.line}>
            <AppText variant="caption" color="secondary" numberOfLines={2} style={styles.name}>
              {formatDealUnit(deal.unit)}
            </AppText>
            {hasShare && (
              <AppText variant="footnote" color="secondary">
                {t('dealList.yourShare')}
              </AppText>
            )}
          </View>
        </View>
      </View>
      <StageBar stage={deal.stage} />
      <View style={globalStyles.rowBetween}>
        <View style={[globalStyles.rowWrap, globalStyles.fill]}>
          {deal.stage === 'eoi' && <Badge label={t('deal.stage.eoi')} />}
          {deal.stage === 'cancelled' && <Badge label={t('deal.stage.cancelled')} tone="danger" />}
          <PayoutBadge status={deal.payoutStatus} />
          {deal.splits.length > 1 && <Badge label={formatSplit(deal)} tone="partner" />}
        </View>
        <AppText variant="caption" color="secondary">
          {formatStageStart(deal)}
        </AppText>
      </View>
    </Card>
  );
}

function StageBar({ stage }: { stage: DealStage }): ReactNode {
  const { t } = useTranslation();
  const stageIndex = STAGE_STEPS.indexOf(stage);
  return (
    <View aria-label={t(`deal.stage.${stage}`)} style={styles.stageBar}>
      {STAGE_STEPS.map((step, index) => (
        <View key={step} style={[styles.segment, index <= stageIndex && styles.reachedSegment]} />
      ))}
    </View>
  );
}

function formatSplit({ splits, isOwner }: DealSummary): string {
  if (!isOwner) return i18n.t('dealList.sharedWithYou');
  if (splits.length > MAX_LISTED_SHARE_COUNT) return i18n.t('dealList.splitWithPartners');
  const shares = splits.map((split) => formatNumber(split.sharePct)).join(' / ');
  return i18n.t('dealList.split', { shares });
}

function formatStageStart({ stage, stageChangedAt }: DealSummary): string {
  if (stage === 'closed' || stage === 'cancelled') return formatDay(stageChangedAt);
  const dayOffset = countDaysFromToday(stageChangedAt);
  if (dayOffset === 0) return i18n.t('dealList.sinceToday');
  if (dayOffset === -1) return i18n.t('dealList.sinceYesterday');
  return i18n.t('dealList.since', { day: formatDay(stageChangedAt) });
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The amount moves under the name when large text leaves it too little width.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexBasis: 90 },
  stageBar: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.background.track,
  },
  reachedSegment: { backgroundColor: colors.primary.default },
});
