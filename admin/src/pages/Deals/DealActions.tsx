import { Button, Group, Paper, SimpleGrid, Text, TextInput } from '@mantine/core';
import {
  type AdminDeal,
  cancelMemberDeal,
  markPayoutInvoiced,
  markPayoutPaid,
  type PayoutPayment,
  revertPayoutInvoice,
} from '@moftah/api-client';
import { Ban, Undo2 } from 'lucide-react';
import type { ReactElement } from 'react';

import { ActionMenu } from '../../components/ActionMenu';
import { confirmAction } from '../../components/forms/confirmations';
import { DateField } from '../../components/forms/DateField';
import { closeDialog, DialogForm, openDialog } from '../../components/forms/DialogForm';
import { useApiForm } from '../../hooks/useApiForm';
import { getCairoDate } from '../../lib/dates';
import { formatEgp } from '../../lib/numbers';
import { formatDealName } from './columns';
import { ShareList } from './ShareList';

export function DealActions({
  deal,
  isCompact,
}: {
  deal: AdminDeal;
  isCompact?: boolean;
}): ReactElement {
  const { canMarkInvoiced, canMarkPaid, canRevertInvoice, canCancel } = deal.actions;
  const buttonProps = isCompact ? { variant: 'light', size: 'xs' } : {};
  return (
    <Group gap={4} justify="flex-end" wrap="nowrap">
      {canMarkInvoiced && (
        <Button {...buttonProps} onClick={() => confirmInvoice(deal)}>
          Mark invoiced
        </Button>
      )}
      {canMarkPaid && (
        <Button
          {...buttonProps}
          onClick={() => openDialog(`Mark D-${deal.number} as paid?`, <PaymentForm deal={deal} />)}
        >
          Mark paid
        </Button>
      )}
      <ActionMenu
        recordName={`D-${deal.number}`}
        actions={[
          {
            label: 'Revert to expected',
            icon: Undo2,
            isHidden: !canRevertInvoice,
            onClick: () => confirmInvoiceReversal(deal),
          },
          {
            label: 'Cancel deal',
            icon: Ban,
            isDestructive: true,
            isHidden: !canCancel,
            onClick: () => confirmCancellation(deal),
          },
        ]}
      />
    </Group>
  );
}

function PaymentForm({ deal }: { deal: AdminDeal }): ReactElement {
  const form = useApiForm({
    initialValues: { payoutEgp: deal.payoutEgp, paidOn: getCairoDate(), reference: '' },
    sendRequest: (payment: PayoutPayment) => markPayoutPaid(deal.id, payment),
    successMessage: 'Payout marked as paid',
    onSuccess: closeDialog,
  });
  return (
    <DialogForm form={form} submitLabel="Mark paid">
      <Paper bg="green.0" p="md">
        <Text c="gray.7">{formatDealName(deal)}</Text>
        <Text fz={28} fw={700} c="green.8" mb="xs">
          {formatEgp(deal.payoutEgp)}
        </Text>
        <ShareList splits={deal.splits} />
      </Paper>
      <SimpleGrid cols={2}>
        <TextInput
          label="Payment reference"
          placeholder="Transfer or cheque number"
          data-autofocus
          {...form.getInputProps('reference')}
        />
        <DateField label="Paid on" max={getCairoDate()} {...form.getInputProps('paidOn')} />
      </SimpleGrid>
      <Text c="dimmed">Each member is notified. This cannot be undone.</Text>
    </DialogForm>
  );
}

function confirmInvoice({ id, number, payoutEgp }: AdminDeal): void {
  confirmAction({
    title: `Mark D-${number} as invoiced?`,
    message: `This locks the sale price and the shares of the ${formatEgp(payoutEgp)} payout.`,
    submitLabel: 'Mark invoiced',
    successMessage: 'Payout marked as invoiced',
    sendRequest: () => markPayoutInvoiced(id),
  });
}

function confirmInvoiceReversal({ id, number }: AdminDeal): void {
  confirmAction({
    title: `Revert D-${number} to expected?`,
    message: 'The sale price and the shares can then be corrected.',
    submitLabel: 'Revert',
    successMessage: 'Payout reverted to expected',
    sendRequest: () => revertPayoutInvoice(id),
  });
}

function confirmCancellation({ id, number, payoutStatus }: AdminDeal): void {
  const payoutOutcome =
    payoutStatus === 'paid' ? 'the payout stays on record as paid' : 'the payout is voided';
  confirmAction({
    title: `Cancel deal D-${number}?`,
    message: `The unit is released and ${payoutOutcome}. Its members see the reason. This cannot be undone.`,
    submitLabel: 'Cancel deal',
    successMessage: 'Deal cancelled',
    isDestructive: true,
    requiresReason: true,
    sendRequest: (cancellation) => cancelMemberDeal(id, cancellation),
  });
}
