import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import {
  type AdminProjectDetail,
  createProject,
  getAdminProject,
  type ProjectCreation,
  updateProject,
} from '@moftah/api-client';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';

import { closeDialog, DialogForm, openDialog } from '../../components/forms/DialogForm';
import { NumberField } from '../../components/forms/NumberField';
import { RemoteSelect } from '../../components/forms/RemoteSelect';
import { useApiForm } from '../../hooks/useApiForm';
import { developerOptions } from '../../queries/options';

const NEW_PROJECT = {
  name: '',
  city: '',
  district: '',
  description: '',
  commissionRate: null,
  launchPriceEgp: null,
};

interface ProjectFormProps {
  project?: AdminProjectDetail;
  developerId?: string;
}

export function openProjectForm(props: ProjectFormProps): void {
  openDialog(props.project ? 'Edit project' : 'Add project', <ProjectForm {...props} />, 640);
}

function ProjectForm({ project, developerId }: ProjectFormProps): ReactElement {
  const navigate = useNavigate();
  const form = useApiForm({
    initialValues: {
      ...(project ?? NEW_PROJECT),
      developerId: project?.developer.id ?? developerId ?? null,
    },
    sendRequest: (fields: ProjectCreation) =>
      project ? updateProject(project.id, fields) : createProject(fields),
    fetchRecord: project && (() => getAdminProject(project.id)),
    conflictFields: { project_name_taken: 'name' },
    successMessage: 'Project saved',
    onSuccess: ({ id }) => {
      closeDialog();
      if (!project) navigate(`/projects/${id}`);
    },
  });
  return (
    <DialogForm form={form} submitLabel="Save">
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
        <RemoteSelect
          label="Developer"
          source={developerOptions}
          readOnly={Boolean(project)}
          variant={project && 'filled'}
          {...form.getInputProps('developerId')}
        />
        <TextInput label="City" placeholder="New Cairo" {...form.getInputProps('city')} />
        <TextInput label="District (optional)" {...form.getInputProps('district')} />
        <NumberField
          label="Commission rate"
          unit="%"
          description="Existing deals keep their rate."
          {...form.getInputProps('commissionRate')}
        />
        <NumberField
          label="Launch price (optional)"
          unit="EGP"
          description="Shown while no unit is available."
          {...form.getInputProps('launchPriceEgp')}
        />
      </SimpleGrid>
      <Textarea label="Description (optional)" {...form.getInputProps('description')} />
    </DialogForm>
  );
}
