import { DataList } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

/** Lists values by their labels, and omits the absent ones. */
export function DetailList({ details }: { details: Record<string, ReactNode> }): ReactElement {
  return (
    <DataList size="sm" gap="xs" labelWidth={130}>
      {Object.entries(details)
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <DataList.Item key={label}>
            <DataList.ItemLabel>{label}</DataList.ItemLabel>
            <DataList.ItemValue
              fw={500}
              style={{ overflowWrap: 'anywhere', whiteSpace: 'pre-line' }}
            >
              <bdi>{value}</bdi>
            </DataList.ItemValue>
          </DataList.Item>
        ))}
    </DataList>
  );
}
