import type { PaymentSchedule } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { DetailRow } from '@/components/DetailRow';
import { Overline } from '@/components/Overline';
import { TextButton } from '@/components/TextButton';
import { formatEgp } from '@/lib/numbers';
import { colors, globalStyles, spacing } from '@/theme';

import { listScheduleRows, type ScheduleRow } from '../quoteText';
import { ScheduleSummary } from './ScheduleSummary';

interface ScheduleSheetProps {
  schedule: PaymentSchedule;
  onClose: () => void;
}

export function ScheduleSheet({ schedule, onClose }: ScheduleSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <BottomSheet
      title={t('schedule.title')}
      onClose={onClose}
      headerAction={<TextButton label={t('common.done')} onPress={onClose} />}
      footer={<DetailRow label={t('schedule.totalPrice')} value={formatEgp(schedule.totalEgp)} />}
    >
      <ScheduleSummary schedule={schedule} />
      <View>
        <View aria-hidden style={[styles.row, styles.headerRow]}>
          <Overline color="onTint" style={globalStyles.fill}>
            {t('schedule.columns.payment')}
          </Overline>
          <Overline color="onTint" style={styles.dueCell}>
            {t('schedule.columns.due')}
          </Overline>
          <Overline color="onTint" align="end" style={globalStyles.fill}>
            {t('schedule.columns.amount')}
          </Overline>
        </View>
        {listScheduleRows(schedule, i18n.language).map((row, index) => (
          <PaymentRow key={index} {...row} />
        ))}
      </View>
    </BottomSheet>
  );
}

function PaymentRow({ label, due, amount, isInstalment }: ScheduleRow): ReactNode {
  const emphasis = isInstalment ? {} : ({ color: 'brand', weight: 'semibold' } as const);
  return (
    <View
      accessible
      aria-label={`${label}, ${due}, ${amount}`}
      style={[styles.row, !isInstalment && styles.highlightedRow]}
    >
      <AppText variant="caption" color="secondary" style={globalStyles.fill} {...emphasis}>
        {label}
      </AppText>
      <AppText variant="caption" style={styles.dueCell} {...emphasis}>
        {due}
      </AppText>
      <AppText
        variant="caption"
        weight="medium"
        align="end"
        style={globalStyles.fill}
        {...emphasis}
      >
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border.light,
  },
  headerRow: { backgroundColor: colors.background.subtle },
  highlightedRow: { backgroundColor: colors.primary.tint },
  dueCell: { flex: 1.1 },
});
