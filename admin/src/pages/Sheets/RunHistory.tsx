import { Title } from '@mantine/core';
import { listSheetRuns, type ListSheetRunsParams, type SheetRunSummary } from '@moftah/api-client';
import { History } from 'lucide-react';
import type { ReactElement } from 'react';

import { StatusBadge } from '../../components/StatusBadge';
import type { Column } from '../../components/tables/DataTable';
import { SelectFilter } from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { RecordCell } from '../../components/tables/RecordCell';
import { usePagedList } from '../../hooks/usePagedList';
import { formatDateTime } from '../../lib/dates';
import { formatNumber } from '../../lib/numbers';
import {
  getRunPath,
  isRunActive,
  PROGRESS_POLL_INTERVAL_MS,
  RUN_COUNTS,
  RUN_STATUS_LABELS,
  TRIGGER_NAMES,
} from './runs';

const COLUMNS: Column<SheetRunSummary>[] = [
  {
    header: 'Import',
    kind: 'date',
    renderCell: (run) => (
      <RecordCell
        isPrimary
        title={formatDateTime(run.createdAt)}
        caption={TRIGGER_NAMES[run.trigger]}
        path={getRunPath(run)}
      />
    ),
  },
  {
    header: 'Outcome',
    renderCell: ({ status, errorMessage }) => (
      <RecordCell title={<StatusBadge {...RUN_STATUS_LABELS[status]} />} caption={errorMessage} />
    ),
  },
  ...RUN_COUNTS.map(({ field, label }): Column<SheetRunSummary> => ({
    header: label,
    kind: 'number',
    renderCell: (run) => (run[field] > 0 ? formatNumber(run[field]) : null),
  })),
];

export function RunHistory({ sourceId }: { sourceId: string }): ReactElement {
  const list = usePagedList({
    queryKey: ['sheetSources', sourceId, 'runs'],
    fetchPage: (params: ListSheetRunsParams) => listSheetRuns(sourceId, params),
    getRefetchInterval: (runs) => (runs.some(isRunActive) ? PROGRESS_POLL_INTERVAL_MS : undefined),
  });
  return (
    <ListPanel
      label="History"
      list={list}
      columns={COLUMNS}
      emptyState={{
        icon: History,
        title: 'No imports yet',
        description: 'Upload a file to import its units.',
      }}
    >
      <Title order={2} flex={1}>
        History
      </Title>
      <SelectFilter list={list} name="status" label="Outcome" labels={RUN_STATUS_LABELS} />
    </ListPanel>
  );
}
