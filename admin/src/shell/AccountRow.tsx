import { ActionIcon, Avatar, Box, Group, Text, Tooltip } from '@mantine/core';
import { type AdminProfile, logOutAdmin } from '@moftah/api-client';
import { LogOut } from 'lucide-react';
import type { ReactElement } from 'react';

import { useAction } from '../hooks/useAction';
import { clearSession } from '../lib/queryClient';

export function AccountRow({ admin }: { admin: AdminProfile }): ReactElement {
  const signOut = useAction(() => logOutAdmin().then(clearSession));
  return (
    <Group gap="xs" wrap="nowrap">
      <Avatar name={admin.fullName} color="blue" size={34} />
      <Box flex={1} miw={0}>
        <Text fw={600} truncate>
          {admin.fullName}
        </Text>
        <Text fz={12} c="dimmed" truncate>
          {admin.email}
        </Text>
      </Box>
      <Tooltip label="Sign out">
        <ActionIcon
          variant="subtle"
          color="gray"
          size={32}
          aria-label="Sign out"
          loading={signOut.isPending}
          onClick={() => signOut.mutate()}
        >
          <LogOut size={17} />
        </ActionIcon>
      </Tooltip>
    </Group>
  );
}
