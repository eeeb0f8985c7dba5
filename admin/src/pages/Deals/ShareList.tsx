import { Group, Text } from '@mantine/core';
import type { MemberShare } from '@moftah/api-client';
import type { ReactElement } from 'react';

import { formatNumber, formatPercent } from '../../lib/numbers';

export function ShareList({ splits }: { splits: MemberShare[] }): ReactElement[] {
  return splits.map(({ member, sharePct, amountEgp }) => (
    <Group key={member.id} gap="xs" wrap="nowrap">
      <Text flex={1}>{member.fullName}</Text>
      <Text size="xs" c="dimmed">
        {formatPercent(sharePct)}
      </Text>
      <Text fw={500} miw={64} ta="right">
        {formatNumber(amountEgp)}
      </Text>
    </Group>
  ));
}
