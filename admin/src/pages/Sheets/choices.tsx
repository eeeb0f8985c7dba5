import { Button, Group, Select } from '@mantine/core';
import type { SheetSourceDetail } from '@moftah/api-client';
import type { ReactElement, ReactNode } from 'react';

import { openDialog } from '../../components/forms/DialogForm';
import { RemoteSelect } from '../../components/forms/RemoteSelect';
import { RecordCell } from '../../components/tables/RecordCell';
import { listOptions, UNIT_STATUS_LABELS, UNIT_TYPE_LABELS } from '../../lib/labels';
import { buildProjectOptions } from '../../queries/options';
import { SheetProjectForm } from './SheetProjectForm';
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
