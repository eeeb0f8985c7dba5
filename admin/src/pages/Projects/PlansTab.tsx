import { Button, Group, Text } from '@mantine/core';
import {
  type AdminProjectDetail,
  deletePaymentPlan,
  type ExtraPayment,
  type PlanSummary,
} from '@moftah/api-client';
import { CalendarClock, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';

import { ActionMenu } from '../../components/ActionMenu';
import { AddButton } from '../../components/AddButton';
import { confirmAction } from '../../components/forms/confirmations';
import { Panel } from '../../components/Panel';
import { StateMessage } from '../../components/StateMessage';
import { type Column, DataTable } from '../../components/tables/DataTable';
import { RecordCell } from '../../components/tables/RecordCell';
import { formatCount, formatPercent } from '../../lib/numbers';
import { FREQUENCY_LABELS, openPlanForm } from './PlanForm';

const TERM_COLUMNS: Column<PlanSummary>[] = [
  { header: 'Plan', renderCell: ({ name }) => <RecordCell isPrimary title={name} /> },
  { header: 'Down payment', renderCell: ({ downPaymentPct }) => formatPercent(downPaymentPct) },
  {
    header: 'Instalments',
    renderCell: ({ years, frequency }) =>
      years > 0 ? `${FREQUENCY_LABELS[frequency].text}, ${formatCount(years, 'year')}` : null,
  },
  {
    header: 'Extra payments',
    renderCell: ({ extraPayments }) =>
      extraPayments.length > 0
        ? extraPayments.map((payment, index) => (
            <Text key={index}>{describeExtraPayment(payment)}</Text>
          ))
        : null,
  },
  {
    header: 'Discount',
    renderCell: ({ discountPct }) => (discountPct ? formatPercent(discountPct) : null),
  },
  {
    header: 'Maintenance',
    renderCell: ({ maintenancePct }) => (maintenancePct ? formatPercent(maintenancePct) : null),
  },
];

export function PlansTab({ project }: { project: AdminProjectDetail }): ReactElement {
  const actionsColumn: Column<PlanSummary> = {
    header: 'Actions',
    kind: 'actions',
    renderCell: (plan) => (
      <Group gap={4} justify="flex-end" wrap="nowrap">
        <Button variant="default" size="xs" onClick={() => openPlanForm({ project, plan })}>
          View and edit
        </Button>
        <ActionMenu
          recordName={plan.name}
          actions={[
            {
              label: 'Delete plan',
              icon: Trash2,
              isDestructive: true,
              onClick: () => confirmDeletion(plan),
            },
          ]}
        />
      </Group>
    ),
  };
  return (
    <Panel
      title="Payment plans"
      description="New quotes use these. Existing quotes never change."
      actions={<AddButton label="Add plan" onClick={() => openPlanForm({ project })} />}
      isFlush
    >
      {project.paymentPlans.length > 0 ? (
        <DataTable
          label="Payment plans"
          columns={[...TERM_COLUMNS, actionsColumn]}
          rows={project.paymentPlans}
        />
      ) : (
        <StateMessage
          icon={CalendarClock}
          title="No payment plans yet"
          description="Members need at least one plan to quote this project's units."
        />
      )}
    </Panel>
  );
}

function describeExtraPayment({ pct, afterMonths }: ExtraPayment): string {
  return `${formatPercent(pct)} ${afterMonths === null ? 'on delivery' : `after ${formatCount(afterMonths, 'month')}`}`;
}

function confirmDeletion({ id, name }: PlanSummary): void {
  confirmAction({
    title: `Delete the plan “${name}”?`,
    message: 'Members can no longer quote it. Existing quotes keep their schedule.',
    submitLabel: 'Delete plan',
    successMessage: 'Plan deleted',
    isDestructive: true,
    sendRequest: () => deletePaymentPlan(id),
  });
}
