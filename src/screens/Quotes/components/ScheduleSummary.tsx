import type { PaymentSchedule } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DetailRow } from '@/components/DetailRow';
import { formatEgp } from '@/lib/numbers';
import { globalStyles, spacing } from '@/theme';

import { listOtherPayments } from '../quoteText';
import { ScheduleChart } from './ScheduleChart';

export function ScheduleSummary({ schedule }: { schedule: PaymentSchedule }): ReactNode {
  const { t, i18n } = useTranslation();
  const isSinglePayment = schedule.payments.length === 1;
  return (
    <>
      <View style={[globalStyles.rowWrap, styles.amounts]}>
        <Amount
          amountEgp={schedule.downPaymentEgp}
          caption={t(isSinglePayment ? 'schedule.inOnePayment' : 'schedule.downPayment')}
        />
        {schedule.instalmentCount > 0 && (
          <Amount
            amountEgp={schedule.instalmentEgp}
            caption={t('schedule.instalmentCount', { count: schedule.instalmentCount })}
          />
        )}
      </View>
      {!isSinglePayment && <ScheduleChart payments={schedule.payments} />}
      {listOtherPayments(schedule, i18n.language).map((payment, index) => (
        <DetailRow key={index} {...payment} />
      ))}
    </>
  );
}

function Amount({ amountEgp, caption }: { amountEgp: number; caption: string }): ReactNode {
  const amount = formatEgp(amountEgp);
  return (
    <View accessible aria-label={`${amount} ${caption}`} style={styles.amount}>
      <AppText variant="headline">{amount}</AppText>
      <AppText variant="caption" color="secondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ amounts: { columnGap: spacing.lg }, amount: { flexGrow: 1 } });
