import { Anchor, Text } from '@mantine/core';
import { listSheetProblems, type SheetSourceSummary } from '@moftah/api-client';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { Panel } from '../../components/Panel';
import { QueryContent } from '../../components/QueryContent';
import { type Column, DataTable, TableSkeleton } from '../../components/tables/DataTable';
import { needsReview, ReviewButton, SHEET_COLUMNS } from '../../components/tables/sheetColumns';
import { REFETCH_INTERVAL_MS } from '../../lib/queryClient';

const COLUMNS: Column<SheetSourceSummary>[] = [
  ...SHEET_COLUMNS,
  {
    header: 'Actions',
    kind: 'actions',
    renderCell: (source) => needsReview(source) && <ReviewButton source={source} />,
  },
];

export function SheetProblemsPanel(): ReactElement {
  const query = useQuery({
    queryKey: ['sheetProblems'],
    queryFn: () => listSheetProblems(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return (
    <Panel
      title="Sheets that need attention"
      description="Failing, older than 24 hours or waiting for a decision. The oldest data comes first."
      actions={
        <Anchor component={Link} to="/sheets" fw={600}>
          All sheets
        </Anchor>
      }
      isFlush
    >
      <QueryContent query={query} skeleton={<TableSkeleton />}>
        {(sources) =>
          sources.length > 0 ? (
            <DataTable label="Sheets that need attention" columns={COLUMNS} rows={sources} />
          ) : (
            <Text c="green.8" fw={500} px="md" pb="md">
              No sheet needs attention.
            </Text>
          )
        }
      </QueryContent>
    </Panel>
  );
}
