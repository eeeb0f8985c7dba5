import { Button, Group, Select, SimpleGrid, TextInput } from '@mantine/core';
import {
  createSheetProject,
  type SheetProjectCreate,
  type SheetSourceDetail,
} from '@moftah/api-client';
import type { ReactElement, ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { closeDialog, DialogForm, openDialog } from '../../components/forms/DialogForm';
import { NumberField } from '../../components/forms/NumberField';
import { RemoteSelect } from '../../components/forms/RemoteSelect';
import { RecordCell } from '../../components/tables/RecordCell';
import { useApiForm } from '../../hooks/useApiForm';
import { listOptions, UNIT_STATUS_LABELS, UNIT_TYPE_LABELS } from '../../lib/labels';
import { buildProjectOptions } from '../../queries/options';
import { getRunPath } from './runs';
import { useMappingUpdate } from './useMappingUpdate';

const VALUE_LABELS = { types: UNIT_TYPE_LABELS, statuses: UNIT_STATUS_LABELS };

interface ChoiceProps {
  source: SheetSourceDetail;
  /** The text as the sheet spells it. */
  sheetValue: string;
  caption: string;
}

export function ChoiceRow({
  sheetValue,
  caption,
  children,
}: Omit<ChoiceProps, 'source'> & { children: ReactNode }): ReactElement {
  const title = sheetValue || '(blank)';
  return (
    <Group role="group" aria-label={title} gap="xs" justify="space-between">
      <RecordCell isPrimary title={title} caption={caption} />
      <Group gap="xs">{children}</Group>
    </Group>
  );
}

export function ProjectChoice({ source, sheetValue, caption }: ChoiceProps): ReactElement {
  const saveChoices = useMappingUpdate(source.id);
  const projectId = source.mapping.projects[sheetValue];
  const saveProject = (id: string | null): void => saveChoices({ projects: { [sheetValue]: id } });
  return (
    <ChoiceRow sheetValue={sheetValue} caption={caption}>
      <RemoteSelect
        aria-label="Existing project"
        placeholder={projectId === null ? 'Skipped' : 'Existing project'}
        w={180}
        source={buildProjectOptions(source.developerId)}
        value={projectId}
        onChange={saveProject}
      />
      {!projectId && (
        <Button
          variant="light"
          onClick={() =>
            openDialog(
              'Create project',
              <SheetProjectForm source={source} sheetValue={sheetValue} />,
            )
          }
        >
          Create
        </Button>
      )}
      {projectId !== null && (
        <Button variant="default" onClick={() => saveProject(null)}>
          Skip
        </Button>
      )}
    </ChoiceRow>
  );
}

export function ValueChoice({
  source,
  sheetValue,
  caption,
  kind,
}: ChoiceProps & { kind: keyof typeof VALUE_LABELS }): ReactElement {
  const saveChoices = useMappingUpdate(source.id);
  return (
    <ChoiceRow sheetValue={sheetValue} caption={caption}>
      <Select
        aria-label="Meaning"
        placeholder="Choose its meaning"
        w={180}
        data={listOptions<string>(VALUE_LABELS[kind])}
        value={source.mapping[kind][sheetValue] ?? null}
        onChange={(value) => saveChoices({ [kind]: { [sheetValue]: value } })}
      />
    </ChoiceRow>
  );
}

function SheetProjectForm({ source, sheetValue }: Omit<ChoiceProps, 'caption'>): ReactElement {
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
