import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import logoUrl from '../../../assets/logo.svg';

export function Brand(): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap">
      <img src={logoUrl} alt="" width={34} height={34} />
      <Text fz={17} fw={700}>
        Moftah Admin
      </Text>
    </Group>
  );
}
