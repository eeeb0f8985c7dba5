import type { DealDetail } from '@moftah/api-client';
import { compareDesc } from 'date-fns/compareDesc';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Overline } from '@/components/Overline';
import { formatDayAndTime } from '@/lib/dates';
import { formatEgp } from '@/lib/numbers';

export function DealHistoryCard({ deal }: { deal: DealDetail }): ReactNode {
  const { t } = useTranslation();
  const stageEntries = deal.stageHistory.map(({ stage, changedAt, isByAdmin }) => ({
    changedAt,
    label: t(`deal.stage.${stage}`),
    note: isByAdmin && t('deal.byNetworkTeam'),
  }));
  const priceEntries = deal.priceHistory.map(({ previousPriceEgp, priceEgp, changedAt }) => ({
    changedAt,
    label: t('salePrice.corrected'),
    note: t('salePrice.change', {
      previousPrice: formatEgp(previousPriceEgp),
      price: formatEgp(priceEgp),
    }),
  }));
  const entries = [...stageEntries, ...priceEntries].sort((first, second) =>
    compareDesc(first.changedAt, second.changedAt),
  );

  return (
    <Card>
      <Overline role="heading">{t('deal.stageHistory')}</Overline>
      {entries.map(({ changedAt, label, note }) => (
        <View key={changedAt}>
          <DetailRow label={label} value={formatDayAndTime(changedAt)} />
          {note && (
            <AppText variant="footnote" color="secondary">
              {note}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}
