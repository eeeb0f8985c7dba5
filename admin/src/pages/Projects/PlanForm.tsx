import { Button, CloseButton, Group, Select, SimpleGrid, Stack, TextInput } from '@mantine/core';
import {
  type AdminProjectDetail,
  createPaymentPlan,
  getAdminProject,
  type PaymentFrequency,
  type PaymentPlanInput,
  type PlanSummary,
  updatePaymentPlan,
} from '@moftah/api-client';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';

import { closeDialog, DialogForm, openDialog } from '../../components/forms/DialogForm';
import { NumberField } from '../../components/forms/NumberField';
import { type ApiForm, type Draft, useApiForm } from '../../hooks/useApiForm';
import { type Labels, listOptions } from '../../lib/labels';
import { SampleSchedule } from './SampleSchedule';

const DEFAULT_SAMPLE_PRICE_EGP = 5_000_000;
const NEW_PLAN: Draft<PaymentPlanInput> = {
  name: '',
  downPaymentPct: 10,
  years: 8,
  frequency: 'quarterly',
  discountPct: 0,
  maintenancePct: 0,
  extraPayments: [],
};

export const FREQUENCY_LABELS: Labels<PaymentFrequency> = {
  monthly: { text: 'Monthly' },
  quarterly: { text: 'Quarterly' },
  semiannual: { text: 'Every 6 months' },
  annual: { text: 'Yearly' },
};

interface PlanFormProps {
  project: AdminProjectDetail;
  plan?: PlanSummary;
}

export function openPlanForm(props: PlanFormProps): void {
  openDialog(props.plan ? 'Edit payment plan' : 'Add payment plan', <PlanForm {...props} />, 940);
}

/** Returns plan itself if it has been deleted, which its update then reports. */
async function reloadPlan(projectId: string, plan: PlanSummary): Promise<PlanSummary> {
  const { paymentPlans } = await getAdminProject(projectId);
  return paymentPlans.find(({ id }) => id === plan.id) ?? plan;
}

function PlanForm({ project, plan }: PlanFormProps): ReactElement {
  const form = useApiForm({
    initialValues: plan ?? NEW_PLAN,
    sendRequest: (fields: PaymentPlanInput) =>
      plan ? updatePaymentPlan(plan.id, fields) : createPaymentPlan(project.id, fields),
    fetchRecord: plan && (() => reloadPlan(project.id, plan)),
    successMessage: 'Plan saved',
    onSuccess: closeDialog,
  });
  return (
    <DialogForm form={form} submitLabel="Save plan">
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg">
        <Stack>
          <TextInput
            label="Plan name"
            placeholder="10% down over 8 years"
            data-autofocus
            {...form.getInputProps('name')}
          />
          <SimpleGrid cols={2}>
            <NumberField label="Down payment" unit="%" {...form.getInputProps('downPaymentPct')} />
            <NumberField label="Discount" unit="%" {...form.getInputProps('discountPct')} />
            <NumberField
              label="Years"
              description="0 for a cash plan."
              {...form.getInputProps('years')}
            />
            <Select
              label="Instalments"
              data={listOptions(FREQUENCY_LABELS)}
              {...form.getInputProps('frequency')}
            />
            <NumberField
              label="Maintenance deposit"
              unit="%"
              description="On top of the price."
              {...form.getInputProps('maintenancePct')}
            />
          </SimpleGrid>
          <ExtraPaymentFields form={form} />
        </Stack>
        <SampleSchedule
          terms={form.values}
          initialPriceEgp={project.startingPriceEgp ?? DEFAULT_SAMPLE_PRICE_EGP}
        />
      </SimpleGrid>
    </DialogForm>
  );
}

function ExtraPaymentFields({ form }: { form: ApiForm<PaymentPlanInput> }): ReactElement {
  return (
    <Stack gap="xs" align="flex-start">
      {form.values.extraPayments?.map((_, index) => (
        <Group
          key={index}
          role="group"
          aria-label={`Extra payment ${index + 1}`}
          gap="xs"
          align="flex-start"
          wrap="nowrap"
        >
          <NumberField
            label="Extra payment"
            unit="%"
            {...form.getInputProps(`extraPayments.${index}.pct`)}
          />
          <NumberField
            label="Due after"
            unit="months"
            placeholder="On delivery"
            {...form.getInputProps(`extraPayments.${index}.afterMonths`)}
          />
          <CloseButton
            aria-label="Remove extra payment"
            mt={30}
            onClick={() => form.removeListItem('extraPayments', index)}
          />
        </Group>
      ))}
      <Button
        variant="subtle"
        size="compact-sm"
        leftSection={<Plus size={14} />}
        onClick={() => form.insertListItem('extraPayments', { pct: 5, afterMonths: null })}
      >
        Add extra payment
      </Button>
    </Stack>
  );
}
