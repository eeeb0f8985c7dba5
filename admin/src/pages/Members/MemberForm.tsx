import { Select, SimpleGrid, TextInput } from '@mantine/core';
import {
  type AdminMember,
  createMember,
  getMember,
  type MemberCreate,
  updateMember,
} from '@moftah/api-client';
import type { ReactElement } from 'react';

import { closeDialog, DialogForm, openDialog } from '../../components/forms/DialogForm';
import { type Draft, useApiForm } from '../../hooks/useApiForm';
import { LANGUAGE_LABELS, listOptions, MEMBER_TYPE_LABELS } from '../../lib/labels';

const NEW_MEMBER: Draft<MemberCreate> = {
  fullName: '',
  type: 'broker',
  email: '',
  phone: '',
  licenseNo: '',
  firmName: '',
  language: 'en',
};

export function openMemberForm(member?: AdminMember): void {
  openDialog(member ? 'Edit member' : 'Add member', <MemberForm member={member} />, 600);
}

function MemberForm({ member }: { member?: AdminMember }): ReactElement {
  const form = useApiForm({
    initialValues: member ? { ...member, firmName: member.firmName ?? '' } : NEW_MEMBER,
    sendRequest: (fields: MemberCreate) =>
      member ? updateMember(member.id, fields) : createMember(fields),
    fetchRecord: member && (() => getMember(member.id)),
    conflictFields: { email_in_use: 'email' },
    successMessage: member ? 'Member saved' : 'Member added and invitation sent',
    onSuccess: closeDialog,
  });
  return (
    <DialogForm form={form} submitLabel={member ? 'Save' : 'Add and invite'}>
      <TextInput label="Full name" data-autofocus {...form.getInputProps('fullName')} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput label="Email" type="email" {...form.getInputProps('email')} />
        <TextInput
          label="Mobile"
          type="tel"
          dir="ltr"
          placeholder="0100 123 4567"
          {...form.getInputProps('phone')}
        />
        <Select
          label="Type"
          data={listOptions(MEMBER_TYPE_LABELS)}
          {...form.getInputProps('type')}
        />
        <TextInput label="Licence number" {...form.getInputProps('licenseNo')} />
        <TextInput label="Firm (optional)" {...form.getInputProps('firmName')} />
        {!member && (
          <Select
            label="Invitation language"
            data={listOptions(LANGUAGE_LABELS)}
            {...form.getInputProps('language')}
          />
        )}
      </SimpleGrid>
    </DialogForm>
  );
}
