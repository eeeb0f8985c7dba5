import { Skeleton, Stack, Table, VisuallyHidden } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

const SKELETON_ROW_COUNT = 7;

export interface Column<Row> {
  header: string;
  /** An absent value is shown as a dash. */
  renderCell: (row: Row) => ReactNode;
  kind?: 'number' | 'date' | 'actions';
}

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
}

export function DataTable<Row extends object>({
  label,
  columns,
  rows,
}: DataTableProps<Row>): ReactElement {
  const getAlignment = ({ kind }: Column<Row>): 'right' | 'left' =>
    kind === 'number' || kind === 'actions' ? 'right' : 'left';

  return (
    <Table.ScrollContainer minWidth={0} type="native" pos="relative">
      <Table aria-label={label} highlightOnHover highlightOnHoverColor="gray.0">
        <Table.Thead>
          <Table.Tr>
            {columns.map((column) => (
              <Table.Th key={column.header} scope="col" ta={getAlignment(column)}>
                {column.kind === 'actions' ? (
                  <VisuallyHidden>{column.header}</VisuallyHidden>
                ) : (
                  column.header
                )}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row, index) => (
            <Table.Tr key={'id' in row ? String(row.id) : index}>
              {columns.map((column) => (
                <Table.Td
                  key={column.header}
                  ta={getAlignment(column)}
                  style={{ whiteSpace: column.kind && 'nowrap', unicodeBidi: 'plaintext' }}
                >
                  {column.renderCell(row) ?? (column.kind !== 'actions' && '–')}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

export function TableSkeleton(): ReactElement {
  return (
    <Stack gap="sm" px="md" pb="md">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} h={index === 0 ? 28 : 44} radius="sm" />
      ))}
    </Stack>
  );
}
