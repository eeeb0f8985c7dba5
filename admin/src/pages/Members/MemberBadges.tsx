import { Group } from '@mantine/core';
import type { AdminMember, MemberStatus } from '@moftah/api-client';
import type { ReactElement } from 'react';

import { StatusBadge } from '../../components/StatusBadge';
import { INVITED_LABEL, type Labels } from '../../lib/labels';

export const MEMBER_STATUS_LABELS: Labels<MemberStatus> = {
  active: { text: 'Active', tone: 'green' },
  suspended: { text: 'Suspended', tone: 'red' },
};

export function MemberBadges({ member }: { member: AdminMember }): ReactElement {
  if (member.deletedAt) return <StatusBadge text="Deleted" />;
  return (
    <Group gap={4}>
      <StatusBadge
        {...(member.isInvitationPending ? INVITED_LABEL : MEMBER_STATUS_LABELS[member.status])}
      />
      {member.deletionRequestedAt && <StatusBadge text="Deletion requested" tone="yellow" />}
    </Group>
  );
}
