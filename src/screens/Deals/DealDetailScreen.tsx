import type { DealStage } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, RowGroup } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { ListRow } from '@/components/ListRow';
import { Overline } from '@/components/Overline';
import { Thumbnail } from '@/components/Photo';
import { QueryView } from '@/components/QueryView';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StepIndicator } from '@/components/StepIndicator';
import { formatDayAndTime } from '@/lib/dates';
import { formatArea } from '@/lib/numbers';
import { isolateLeftToRight, joinParts } from '@/lib/text';
import type { ScreenProps } from '@/navigation/types';
import { useDeal } from '@/queries/deals';
import { spacing } from '@/theme';

import { PayoutCard } from './components/PayoutCard';

const STAGE_ORDER: DealStage[] = ['eoi', 'reservation', 'contract', 'closed'];

export function DealDetailScreen({ navigation, route }: ScreenProps<'DealDetail'>): ReactNode {
  const { t } = useTranslation();
  const dealQuery = useDeal(route.params.dealId);
  const title = dealQuery.data
    ? t('deal.numberedTitle', { number: isolateLeftToRight(`D-${dealQuery.data.number}`) })
    : t('deal.title');

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScreenScrollView onRefresh={dealQuery.refetch}>
        <QueryView query={dealQuery}>
          {(deal) => (
            <>
              <RowGroup>
                <ListRow
                  title={joinParts([deal.unit.project.name, isolateLeftToRight(deal.unit.code)])}
                  subtitle={joinParts([deal.lead.name, formatArea(deal.unit.areaM2)])}
                  leading={<Thumbnail url={deal.unit.project.thumbnailUrl} />}
                  onPress={() => navigation.navigate('UnitDetail', { unitId: deal.unit.id })}
                />
                <View style={styles.stages}>
                  <StepIndicator
                    labels={STAGE_ORDER.map((stage) => t(`deal.stage.${stage}`))}
                    currentIndex={STAGE_ORDER.indexOf(deal.stage)}
                  />
                </View>
              </RowGroup>
              <PayoutCard {...deal} />
              <Card>
                <Overline>{t('deal.stageHistory')}</Overline>
                {deal.stageHistory.map(({ stage, changedAt }) => (
                  <DetailRow
                    key={stage}
                    label={t(`deal.stage.${stage}`)}
                    value={formatDayAndTime(changedAt)}
                  />
                ))}
              </Card>
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stages: { padding: spacing.lg },
});
