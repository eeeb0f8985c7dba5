import { Text } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { type AuditEntry, listAuditRecords } from '@moftah/api-client';
import { ScrollText } from 'lucide-react';
import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import type { Column } from '../../components/tables/DataTable';
import { SearchFilter, SelectFilter } from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { RecordCell } from '../../components/tables/RecordCell';
import { usePagedList } from '../../hooks/usePagedList';
import { formatDateTime } from '../../lib/dates';
import { describeAction, describeDetails, getTargetPath, TARGET_TYPES } from './auditEntries';

const COLUMNS: Column<AuditEntry>[] = [
  { header: 'Time', kind: 'date', renderCell: ({ createdAt }) => formatDateTime(createdAt) },
  {
    header: 'Admin',
    renderCell: ({ adminId, adminName }) => (
      <RecordCell title={adminName} path={`/audit-log?adminId=${adminId}`} />
    ),
  },
  {
    header: 'Change',
    renderCell: (entry) => <RecordCell isPrimary title={describeAction(entry)} />,
  },
  {
    header: 'Record',
    renderCell: (entry) =>
      entry.targetName && <RecordCell title={entry.targetName} path={getTargetPath(entry)} />,
  },
  {
    header: 'Details',
    renderCell: (entry) => (
      <Text size="xs" c="dimmed" maw={380}>
        {upperFirst(describeDetails(entry)) || '–'}
      </Text>
    ),
  },
];

export function AuditLogPage(): ReactElement {
  const list = usePagedList({ queryKey: ['auditRecords'], fetchPage: listAuditRecords });
  return (
    <Page
      title="Audit log"
      description="Every change that an admin has made, newest first, in Cairo time."
    >
      <ListPanel
        label="Audit log"
        list={list}
        columns={COLUMNS}
        emptyState={{
          icon: ScrollText,
          title: 'No changes yet',
          description: 'Each change made in this console is recorded here.',
        }}
      >
        <SearchFilter list={list} placeholder="Admin, change or record" />
        <SelectFilter list={list} name="targetType" label="Kind of record" labels={TARGET_TYPES} />
        {list.filters.adminId && <StatusBadge text="One admin only" tone="blue" />}
        {list.filters.targetId && <StatusBadge text="One record only" tone="blue" />}
      </ListPanel>
    </Page>
  );
}
