import { Box, Group, Text, Tooltip } from '@mantine/core';
import type { MonthlyPayouts } from '@moftah/api-client';
import type { ReactElement } from 'react';

import { Panel } from '../../components/Panel';
import { formatCairoTime } from '../../lib/dates';
import { formatCompactNumber, formatEgp } from '../../lib/numbers';
import classes from './Overview.module.css';

// The rest of the plot's height is left for the total above the tallest bar.
const MAX_BAR_PERCENT = 88;
const SERIES = [
  { field: 'expectedEgp', label: 'Expected', color: 'blue.3' },
  { field: 'invoicedEgp', label: 'Invoiced', color: 'yellow.4' },
  { field: 'paidEgp', label: 'Paid', color: 'green.7' },
] as const;

export function PayoutChart({ months }: { months: MonthlyPayouts[] }): ReactElement {
  const maxTotalEgp = Math.max(1, ...months.map(({ totalEgp }) => totalEgp));
  const legend = SERIES.map(({ label, color }) => (
    <Group key={label} gap={6} ml={4}>
      <Box bg={color} w={10} h={10} bdrs={3} />
      <Text size="xs">{label}</Text>
    </Group>
  ));
  return (
    <Panel
      title="Payouts by month"
      description="In EGP, in the month of their latest status"
      actions={legend}
    >
      <div className={classes.chart}>
        {months.map((payouts) => (
          <MonthBar
            key={payouts.month}
            payouts={payouts}
            heightPercent={(MAX_BAR_PERCENT * payouts.totalEgp) / maxTotalEgp}
          />
        ))}
      </div>
    </Panel>
  );
}

function MonthBar({
  payouts,
  heightPercent,
}: {
  payouts: MonthlyPayouts;
  heightPercent: number;
}): ReactElement {
  const lines = [
    formatCairoTime(payouts.month, 'MMMM yyyy'),
    ...SERIES.map(({ field, label }) => `${label} ${formatEgp(payouts[field])}`),
  ];
  return (
    <Tooltip
      label={lines.map((line) => (
        <div key={line}>{line}</div>
      ))}
      position="left"
      events={{ hover: true, focus: true, touch: true }}
    >
      <div
        role="img"
        aria-label={lines.join(', ')}
        tabIndex={payouts.totalEgp > 0 ? 0 : undefined}
        className={classes.month}
      >
        <div className={classes.plot}>
          {payouts.totalEgp > 0 && (
            <Text fz={12} fw={600}>
              {formatCompactNumber(payouts.totalEgp)}
            </Text>
          )}
          <Box className={classes.bar} h={`${heightPercent}%`}>
            {SERIES.map(({ field, color }) => (
              <Box key={field} bg={color} flex={payouts[field]} />
            ))}
          </Box>
        </div>
        <Text fz={12} c="dimmed">
          {formatCairoTime(payouts.month, 'MMM')}
        </Text>
      </div>
    </Tooltip>
  );
}
