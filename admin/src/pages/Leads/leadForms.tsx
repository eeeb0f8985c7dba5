import { SimpleGrid, Text, Textarea, TextInput } from '@mantine/core';
import {
  type AdminLeadSummary,
  assignLead,
  type LeadReassignment,
  reassignLead,
} from '@moftah/api-client';
import type { ReactElement } from 'react';

import { closeDialog, DialogForm, openDialog } from '../../components/forms/DialogForm';
import { NumberField } from '../../components/forms/NumberField';
import { RemoteSelect } from '../../components/forms/RemoteSelect';
import { useApiForm } from '../../hooks/useApiForm';
import { activeMemberOptions } from '../../queries/options';

/** Returns 32 random hex digits. crypto.randomUUID is undefined on a page served over HTTP. */
function generateLeadId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function openAssignmentForm(): void {
  // The id is fixed for the dialog, so that submitting again after a timeout creates one lead.
  openDialog('Assign a new lead', <AssignmentForm leadId={generateLeadId()} />, 560);
}

export function openReassignmentForm(lead: AdminLeadSummary): void {
  openDialog(`Reassign ${lead.name}`, <ReassignmentForm lead={lead} />);
}

function AssignmentForm({ leadId }: { leadId: string }): ReactElement {
  const form = useApiForm({
    initialValues: {
      id: leadId,
      name: '',
      phone: '',
      interest: '',
      budgetEgp: null,
      ownerId: null,
    },
    sendRequest: assignLead,
    successMessage: 'Lead assigned',
    onSuccess: closeDialog,
  });
  return (
    <DialogForm form={form} submitLabel="Assign">
      <TextInput label="Client name" data-autofocus {...form.getInputProps('name')} />
      <SimpleGrid cols={2}>
        <TextInput
          label="Phone"
          type="tel"
          dir="ltr"
          placeholder="0100 123 4567"
          {...form.getInputProps('phone')}
        />
        <NumberField label="Budget (optional)" unit="EGP" {...form.getInputProps('budgetEgp')} />
      </SimpleGrid>
      <Textarea
        label="Interest (optional)"
        placeholder="3 bedrooms in New Cairo"
        {...form.getInputProps('interest')}
      />
      <RemoteSelect
        label="Member"
        description="They are notified at once."
        source={activeMemberOptions}
        {...form.getInputProps('ownerId')}
      />
    </DialogForm>
  );
}

function ReassignmentForm({ lead }: { lead: AdminLeadSummary }): ReactElement {
  const form = useApiForm({
    initialValues: { ownerId: null, currentOwnerId: lead.owner.id },
    sendRequest: (reassignment: LeadReassignment) => reassignLead(lead.id, reassignment),
    successMessage: 'Lead reassigned',
    onSuccess: closeDialog,
  });
  return (
    <DialogForm form={form} submitLabel="Reassign">
      <Text>{lead.owner.fullName} will no longer see this lead.</Text>
      <RemoteSelect
        label="New member"
        data-autofocus
        source={activeMemberOptions}
        {...form.getInputProps('ownerId')}
      />
    </DialogForm>
  );
}
