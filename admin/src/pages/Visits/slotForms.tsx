import { SimpleGrid, TextInput } from '@mantine/core';
import {
  type AdminVisitSlot,
  createVisitSlots,
  getVisitSlot,
  updateVisitSlot,
  type VisitSlotUpdate,
} from '@moftah/api-client';
import type { ReactElement } from 'react';

import { DateField } from '../../components/forms/DateField';
import { closeDialog, DialogForm } from '../../components/forms/DialogForm';
import { NumberField } from '../../components/forms/NumberField';
import { RemoteSelect } from '../../components/forms/RemoteSelect';
import { useApiForm } from '../../hooks/useApiForm';
import { formatCount } from '../../lib/numbers';
import { showSuccess } from '../../lib/toasts';
import { projectOptions } from '../../queries/options';

export function NewSlotForm({ projectId }: { projectId: string | null }): ReactElement {
  const form = useApiForm({
    initialValues: {
      projectId,
      startDate: '',
      startTime: '',
      capacity: 10,
      weekCount: 1,
      meetingPoint: '',
    },
    sendRequest: createVisitSlots,
    conflictFields: { slot_exists: 'startTime' },
    onSuccess: (slots) => {
      showSuccess(`${formatCount(slots.length, 'slot')} added`);
      closeDialog();
    },
  });
  return (
    <DialogForm form={form} submitLabel="Add slots">
      <RemoteSelect
        label="Project"
        data-autofocus
        source={projectOptions}
        {...form.getInputProps('projectId')}
      />
      <SimpleGrid cols={2}>
        <DateField label="Date" {...form.getInputProps('startDate')} />
        <TextInput label="Time in Cairo" type="time" {...form.getInputProps('startTime')} />
        <NumberField label="Seats" {...form.getInputProps('capacity')} />
        <NumberField label="Repeat weekly for" unit="weeks" {...form.getInputProps('weekCount')} />
      </SimpleGrid>
      <TextInput
        label="Meeting point"
        placeholder="Sales centre, Gate 1"
        {...form.getInputProps('meetingPoint')}
      />
    </DialogForm>
  );
}

export function EditSlotForm({ slot }: { slot: AdminVisitSlot }): ReactElement {
  const form = useApiForm({
    initialValues: { capacity: slot.capacity, meetingPoint: slot.meetingPoint },
    sendRequest: (fields: VisitSlotUpdate) => updateVisitSlot(slot.id, fields),
    fetchRecord: () => getVisitSlot(slot.id),
    successMessage: 'Slot saved',
    onSuccess: closeDialog,
  });
  return (
    <DialogForm form={form} submitLabel="Save">
      <NumberField
        label="Seats"
        description={`${slot.booked} booked so far.`}
        data-autofocus
        {...form.getInputProps('capacity')}
      />
      <TextInput label="Meeting point" {...form.getInputProps('meetingPoint')} />
    </DialogForm>
  );
}
