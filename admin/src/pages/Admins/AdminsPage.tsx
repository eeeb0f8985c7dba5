import { TextInput } from '@mantine/core';
import {
  type AdminAccount,
  createAdmin,
  deactivateAdmin,
  listAdmins,
  reactivateAdmin,
  resendAdminInvitation,
} from '@moftah/api-client';
import { Ban, KeyRound, Mail, RotateCcw, ScrollText } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';

import { ActionMenu } from '../../components/ActionMenu';
import { AddButton } from '../../components/AddButton';
import { confirmAction } from '../../components/forms/confirmations';
import { closeDialog, DialogForm, openDialog } from '../../components/forms/DialogForm';
import { Page } from '../../components/Page';
import { PersonAvatar } from '../../components/PersonAvatar';
import { StatusBadge } from '../../components/StatusBadge';
import type { Column } from '../../components/tables/DataTable';
import { SearchFilter } from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { RecordCell } from '../../components/tables/RecordCell';
import { useAction } from '../../hooks/useAction';
import { useApiForm } from '../../hooks/useApiForm';
import { usePagedList } from '../../hooks/usePagedList';
import { formatDate } from '../../lib/dates';
import { INVITED_LABEL, type Label } from '../../lib/labels';
import { useCurrentAdmin } from '../../queries/session';

const COLUMNS: Column<AdminAccount>[] = [
  {
    header: 'Admin',
    renderCell: ({ fullName }) => (
      <RecordCell isPrimary title={fullName} image={<PersonAvatar name={fullName} />} />
    ),
  },
  { header: 'Email', renderCell: ({ email }) => email },
  { header: 'Added', kind: 'date', renderCell: ({ createdAt }) => formatDate(createdAt) },
  { header: 'Status', renderCell: (admin) => <StatusBadge {...getStatusLabel(admin)} /> },
  { header: 'Actions', kind: 'actions', renderCell: (admin) => <AdminMenu admin={admin} /> },
];

export function AdminsPage(): ReactElement {
  const list = usePagedList({ queryKey: ['admins'], fetchPage: listAdmins });
  return (
    <Page
      title="Admins"
      description="Staff with full access to this console."
      actions={
        <AddButton label="Add admin" onClick={() => openDialog('Add admin', <AdminForm />)} />
      }
    >
      <ListPanel
        label="Admins"
        list={list}
        columns={COLUMNS}
        emptyState={{
          icon: KeyRound,
          title: 'No admins',
          description: 'Add a colleague to share the work.',
        }}
      >
        <SearchFilter list={list} placeholder="Name or email" />
      </ListPanel>
    </Page>
  );
}

function getStatusLabel({ isActive, isInvitationPending }: AdminAccount): Label {
  if (isInvitationPending) return INVITED_LABEL;
  return isActive ? { text: 'Active', tone: 'green' } : { text: 'Deactivated' };
}

function AdminForm(): ReactElement {
  const form = useApiForm({
    initialValues: { fullName: '', email: '' },
    sendRequest: createAdmin,
    conflictFields: { email_in_use: 'email' },
    successMessage: 'Admin added and invitation sent',
    onSuccess: closeDialog,
  });
  return (
    <DialogForm form={form} submitLabel="Add and invite">
      <TextInput label="Full name" data-autofocus {...form.getInputProps('fullName')} />
      <TextInput
        label="Email"
        type="email"
        description="They receive a code to set their own password."
        {...form.getInputProps('email')}
      />
    </DialogForm>
  );
}

function AdminMenu({ admin }: { admin: AdminAccount }): ReactElement {
  const navigate = useNavigate();
  const isCurrentAdmin = useCurrentAdmin().data?.id === admin.id;
  const invitation = useAction(resendAdminInvitation, 'Invitation sent');
  const reactivation = useAction(reactivateAdmin, 'Admin reactivated');

  function confirmDeactivation(): void {
    confirmAction({
      title: `Deactivate ${admin.fullName}?`,
      message: 'They are signed out at once. Their changes stay in the audit log.',
      submitLabel: 'Deactivate',
      successMessage: 'Admin deactivated',
      isDestructive: true,
      sendRequest: () => deactivateAdmin(admin.id),
    });
  }

  return (
    <ActionMenu
      recordName={admin.fullName}
      actions={[
        {
          label: 'View changes',
          icon: ScrollText,
          onClick: () => navigate(`/audit-log?adminId=${admin.id}`),
        },
        {
          label: 'Resend invitation',
          icon: Mail,
          isHidden: !admin.isInvitationPending,
          onClick: () => invitation.mutate(admin.id),
        },
        {
          label: 'Reactivate',
          icon: RotateCcw,
          isHidden: admin.isActive,
          onClick: () => reactivation.mutate(admin.id),
        },
        {
          label: 'Deactivate',
          icon: Ban,
          isDestructive: true,
          isHidden: !admin.isActive || isCurrentAdmin,
          onClick: confirmDeactivation,
        },
      ]}
    />
  );
}
