import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Overline } from '@/components/Overline';
import { QueryView } from '@/components/QueryView';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import { usePaymentSchedule } from '@/queries/quotes';
import { colors, globalStyles, sizes, spacing } from '@/theme';

import { ScheduleSheet } from './ScheduleSheet';
import { ScheduleSummary } from './ScheduleSummary';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={240} />
  </Skeleton>
);

interface ClientPaymentsCardProps {
  unitId: string;
  planId: string;
}

export function ClientPaymentsCard({ unitId, planId }: ClientPaymentsCardProps): ReactNode {
  const { t } = useTranslation();
  const scheduleQuery = usePaymentSchedule(unitId, planId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <QueryView query={scheduleQuery} skeleton={SKELETON}>
      {(schedule) => (
        <Card>
          <Overline>{t('schedule.clientPays')}</Overline>
          <ScheduleSummary schedule={schedule} />
          <Divider />
          <Touchable
            onPress={() => setIsSheetOpen(true)}
            style={[globalStyles.rowBetween, styles.link]}
          >
            <AppText variant="caption" weight="semibold" color="brand">
              {t('schedule.seeFull')}
            </AppText>
            <Icon icon={ChevronRight} size={16} color={colors.text.brand} />
          </Touchable>
          {isSheetOpen && (
            <ScheduleSheet schedule={schedule} onClose={() => setIsSheetOpen(false)} />
          )}
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, marginTop: -spacing.sm, marginBottom: -spacing.md },
});
