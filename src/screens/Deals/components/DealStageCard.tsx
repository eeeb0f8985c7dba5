import type { DealDetail } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Photo';
import { StepIndicator } from '@/components/StepIndicator';
import { formatDealUnit, STAGE_STEPS } from '@/lib/deals';
import { formatArea } from '@/lib/numbers';
import { joinParts } from '@/lib/text';
import { spacing } from '@/theme';

export function DealStageCard({ deal: { unit, lead, stage } }: { deal: DealDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <ListRow
        title={formatDealUnit(unit)}
        subtitle={joinParts([lead.name, formatArea(unit.areaM2)])}
        leading={<Thumbnail url={unit.project.thumbnailUrl} />}
        onPress={() => navigation.navigate('UnitDetail', { unitId: unit.id })}
      />
      {stage !== 'cancelled' && (
        <View style={styles.stages}>
          <StepIndicator
            labels={STAGE_STEPS.map((step) => t(`deal.stage.${step}`))}
            currentIndex={stage === 'closed' ? STAGE_STEPS.length : STAGE_STEPS.indexOf(stage)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.xxs },
  stages: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
