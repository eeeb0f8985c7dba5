import { Box, Group, PasswordInput, Text } from '@mantine/core';
import { type AdminProfile, changeAdminPassword, logOutAdmin } from '@moftah/api-client';
import { LockKeyhole, LogOut } from 'lucide-react';
import type { ReactElement } from 'react';

import { ActionMenu } from '../components/ActionMenu';
import { closeDialog, DialogForm, openDialog } from '../components/forms/DialogForm';
import { PersonAvatar } from '../components/PersonAvatar';
import { useAction } from '../hooks/useAction';
import { useApiForm } from '../hooks/useApiForm';
import { clearSession } from '../lib/queryClient';

export function AccountRow({ admin }: { admin: AdminProfile }): ReactElement {
  const signOut = useAction(() => logOutAdmin().then(clearSession));
  return (
    <Group gap="xs" wrap="nowrap">
      <PersonAvatar name={admin.fullName} />
      <Box flex={1} miw={0}>
        <Text fw={600} truncate>
          {admin.fullName}
        </Text>
        <Text fz={12} c="dimmed" truncate>
          {admin.email}
        </Text>
      </Box>
      <ActionMenu
        recordName="your account"
        actions={[
          {
            label: 'Change password',
            icon: LockKeyhole,
            onClick: () => openDialog('Change password', <PasswordForm />),
          },
          { label: 'Sign out', icon: LogOut, onClick: () => signOut.mutate() },
        ]}
      />
    </Group>
  );
}

function PasswordForm(): ReactElement {
  const form = useApiForm({
    initialValues: { currentPassword: '', newPassword: '' },
    sendRequest: changeAdminPassword,
    successMessage: 'Password changed',
    onSuccess: closeDialog,
  });
  return (
    <DialogForm form={form} submitLabel="Change password">
      <PasswordInput
        label="Current password"
        autoComplete="current-password"
        data-autofocus
        {...form.getInputProps('currentPassword')}
      />
      <PasswordInput
        label="New password"
        description="At least 8 characters."
        autoComplete="new-password"
        {...form.getInputProps('newPassword')}
      />
    </DialogForm>
  );
}
