import { Group, Pagination, Text } from '@mantine/core';
import { type ReactElement, useState } from 'react';

import { type Column, DataTable } from '../../../components/tables/DataTable';
import { formatNumber } from '../../../lib/numbers';

const PAGE_SIZE = 8;

interface ReportTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  /** The rows that the report holds, which the server limits. */
  rows: Row[];
  totalCount: number;
}

export function ReportTable<Row extends object>({
  label,
  columns,
  rows,
  totalCount,
}: ReportTableProps<Row>): ReactElement {
  const [selectedPage, setSelectedPage] = useState(1);
  const pageCount = Math.ceil(rows.length / PAGE_SIZE);
  const pageNumber = Math.min(selectedPage, pageCount);
  return (
    <>
      <DataTable
        label={label}
        columns={columns}
        rows={rows.slice((pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE)}
      />
      {pageCount > 1 && (
        <Group justify="space-between" px="md" py="sm">
          <Text size="xs" c="dimmed">
            {rows.length < totalCount && `${formatNumber(rows.length)} of `}
            {formatNumber(totalCount)} rows
          </Text>
          <Pagination
            size="sm"
            radius="sm"
            withControls={false}
            total={pageCount}
            value={pageNumber}
            onChange={setSelectedPage}
          />
        </Group>
      )}
    </>
  );
}
