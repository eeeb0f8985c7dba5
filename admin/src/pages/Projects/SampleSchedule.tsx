import { Alert, Paper, Stack, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import {
  calculateSampleSchedule,
  type Payment,
  type PaymentKind,
  type PaymentPlanInput,
  type SampleScheduleRequest,
} from '@moftah/api-client';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo, useState } from 'react';

import { NumberField, type NumberValue } from '../../components/forms/NumberField';
import { type Column, DataTable } from '../../components/tables/DataTable';
import { buildRequestBody, type Draft } from '../../hooks/useApiForm';
import { formatDate } from '../../lib/dates';
import { getErrorMessage } from '../../lib/errors';
import { formatCount, formatEgp, formatNumber } from '../../lib/numbers';

const DEBOUNCE_MS = 300;
// Reserved from the start, so that the dialog's buttons do not move while the schedule changes.
const FULL_HEIGHT = 500;
const PAYMENT_NAMES: Record<PaymentKind, string> = {
  down_payment: 'Down payment',
  extra: 'Extra payment',
  on_delivery: 'Delivery payment',
  instalment: 'Instalment',
};

const COLUMNS: Column<Payment>[] = [
  { header: 'Payment', renderCell: ({ kind }) => PAYMENT_NAMES[kind] },
  {
    header: 'Due',
    kind: 'date',
    renderCell: ({ dueDate }) => (dueDate ? formatDate(dueDate) : 'On delivery'),
  },
  { header: 'EGP', kind: 'number', renderCell: ({ amountEgp }) => formatNumber(amountEgp) },
];

interface SampleScheduleProps {
  terms: Draft<PaymentPlanInput>;
  initialPriceEgp: number;
}

export function SampleSchedule({ terms, initialPriceEgp }: SampleScheduleProps): ReactElement {
  const [priceEgp, setPriceEgp] = useState<NumberValue>(initialPriceEgp);
  const currentBody = useMemo(
    () => buildRequestBody<SampleScheduleRequest>({ ...terms, priceEgp }),
    [terms, priceEgp],
  );
  const [body] = useDebouncedValue(currentBody, DEBOUNCE_MS);
  const { data: schedule, error } = useQuery({
    queryKey: ['sampleSchedule', body],
    queryFn: () => calculateSampleSchedule(body),
    placeholderData: keepPreviousData,
  });

  return (
    <Paper bg="gray.0" p="md" mih={FULL_HEIGHT}>
      <Stack gap="sm">
        <NumberField
          label="Sample schedule for a price of"
          unit="EGP"
          value={priceEgp}
          onChange={setPriceEgp}
        />
        {error && <Alert color="yellow">{getErrorMessage(error)}</Alert>}
        {schedule && (
          <>
            <div aria-live="polite">
              <Text fw={600}>
                {formatEgp(schedule.downPaymentEgp)} down
                {schedule.instalmentCount > 0 &&
                  `, ${formatCount(schedule.instalmentCount, 'instalment')} of ${formatEgp(schedule.instalmentEgp)}`}
              </Text>
              <Text size="xs" c="gray.7">
                Total {formatEgp(schedule.totalEgp)}
                {schedule.maintenanceEgp > 0 &&
                  `, plus ${formatEgp(schedule.maintenanceEgp)} maintenance`}
              </Text>
            </div>
            <Paper withBorder mah={330} style={{ overflowY: 'auto' }}>
              <DataTable label="Sample schedule" columns={COLUMNS} rows={schedule.payments} />
            </Paper>
          </>
        )}
      </Stack>
    </Paper>
  );
}
