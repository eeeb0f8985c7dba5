import { SimpleGrid, Text } from '@mantine/core';
import { createMemberDeal } from '@moftah/api-client';
import { type ReactElement, useState } from 'react';
import { useNavigate } from 'react-router';

import { closeDialog, DialogForm } from '../../components/forms/DialogForm';
import { NumberField } from '../../components/forms/NumberField';
import { RemoteSelect } from '../../components/forms/RemoteSelect';
import { useApiForm } from '../../hooks/useApiForm';
import {
  activeMemberOptions,
  buildLeadOptions,
  buildUnitOptions,
  projectOptions,
} from '../../queries/options';

export function NewDealForm(): ReactElement {
  const navigate = useNavigate();
  const [projectId, setProjectId] = useState<string | null>(null);
  const form = useApiForm({
    initialValues: { memberId: null, leadId: null, unitId: null, salePriceEgp: null },
    sendRequest: createMemberDeal,
    conflictFields: { unit_held: 'unitId', cil_conflict: 'leadId' },
    successMessage: 'Deal created',
    onSuccess: ({ id }) => {
      closeDialog();
      navigate(`/deals/${id}`);
    },
  });
  const { memberId } = form.values;

  function selectMember(id: string | null): void {
    form.setValues({ memberId: id, leadId: null });
  }

  function selectProject(id: string | null): void {
    setProjectId(id);
    form.setFieldValue('unitId', null);
  }

  return (
    <DialogForm form={form} submitLabel="Create deal">
      <Text c="dimmed">
        For a real sale of a unit that the sheet has already dropped or reserved, which the member
        cannot start in the app.
      </Text>
      <SimpleGrid cols={2}>
        <RemoteSelect
          label="Member"
          data-autofocus
          source={activeMemberOptions}
          {...form.getInputProps('memberId')}
          onChange={selectMember}
        />
        <RemoteSelect
          key={`client:${memberId}`}
          label="Client"
          source={buildLeadOptions(memberId)}
          disabled={!memberId}
          {...form.getInputProps('leadId')}
        />
        <RemoteSelect
          label="Project"
          source={projectOptions}
          value={projectId}
          onChange={selectProject}
        />
        <RemoteSelect
          key={`unit:${projectId}`}
          label="Unit"
          source={buildUnitOptions(projectId)}
          disabled={!projectId}
          {...form.getInputProps('unitId')}
        />
      </SimpleGrid>
      <NumberField
        label="Sale price (optional)"
        unit="EGP"
        description="Leave blank to use the unit's price."
        {...form.getInputProps('salePriceEgp')}
      />
    </DialogForm>
  );
}
