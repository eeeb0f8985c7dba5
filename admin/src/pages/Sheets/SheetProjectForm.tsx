import { SimpleGrid, TextInput } from '@mantine/core';
import {
  createSheetProject,
  type SheetProjectCreate,
  type SheetSourceDetail,
} from '@moftah/api-client';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';

import { closeDialog, DialogForm } from '../../components/forms/DialogForm';
import { NumberField } from '../../components/forms/NumberField';
import { useApiForm } from '../../hooks/useApiForm';
import { getRunPath } from './runs';

interface SheetProjectFormProps {
  source: SheetSourceDetail;
  /** The project's name as the sheet spells it. */
  sheetValue: string;
}

export function SheetProjectForm({ source, sheetValue }: SheetProjectFormProps): ReactElement {
  const navigate = useNavigate();
  const form = useApiForm({
    initialValues: { name: sheetValue, city: '', commissionRate: null },
    sendRequest: (fields: Omit<SheetProjectCreate, 'sheetValue'>) =>
      createSheetProject(source.id, { ...fields, sheetValue }),
    conflictFields: { project_name_taken: 'name' },
    successMessage: 'Project created',
    onSuccess: (run) => {
      closeDialog();
      navigate(getRunPath(run), { replace: true, preventScrollReset: true });
    },
  });
  return (
    <DialogForm form={form} submitLabel="Create project">
      <TextInput
        label="Name"
        description={`A project of ${source.developerName}. Add its photos and payment plans under Projects.`}
        {...form.getInputProps('name')}
      />
      <SimpleGrid cols={2}>
        <TextInput
          label="City"
          placeholder="New Cairo"
          data-autofocus
          {...form.getInputProps('city')}
        />
        <NumberField label="Commission rate" unit="%" {...form.getInputProps('commissionRate')} />
      </SimpleGrid>
    </DialogForm>
  );
}
