import { TextInput } from '@mantine/core';
import {
  type AdminDeveloper,
  createDeveloper,
  type DeveloperInput,
  getDeveloper,
  updateDeveloper,
} from '@moftah/api-client';
import type { ReactElement } from 'react';

import { closeDialog, DialogForm, openDialog } from '../../components/forms/DialogForm';
import { useApiForm } from '../../hooks/useApiForm';

export function openDeveloperForm(developer?: AdminDeveloper): void {
  openDialog(
    developer ? 'Edit developer' : 'Add developer',
    <DeveloperForm developer={developer} />,
  );
}

function DeveloperForm({ developer }: { developer?: AdminDeveloper }): ReactElement {
  const form = useApiForm({
    initialValues: { name: developer?.name ?? '', cilEmail: developer?.cilEmail ?? '' },
    sendRequest: (fields: DeveloperInput) =>
      developer ? updateDeveloper(developer.id, fields) : createDeveloper(fields),
    fetchRecord: developer && (() => getDeveloper(developer.id)),
    conflictFields: { developer_name_taken: 'name' },
    successMessage: 'Developer saved',
    onSuccess: closeDialog,
  });
  return (
    <DialogForm form={form} submitLabel="Save">
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <TextInput
        label="Email for CILs (optional)"
        type="email"
        description="Each CIL for this developer's projects is emailed here."
        {...form.getInputProps('cilEmail')}
      />
    </DialogForm>
  );
}
