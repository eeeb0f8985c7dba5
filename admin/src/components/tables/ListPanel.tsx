import { Box, Button, Divider, Group, Paper, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight, ListEnd, SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import type { ListPaging, PagedList } from '../../hooks/usePagedList';
import { QueryContent } from '../QueryContent';
import { StateMessage, type StateMessageProps } from '../StateMessage';
import { type Column, DataTable, TableSkeleton } from './DataTable';

const EMPTY_PAGE: StateMessageProps = {
  icon: ListEnd,
  tone: 'gray',
  title: 'Nothing left on this page',
  description: 'Go back to the previous page.',
};
const NO_RESULTS: StateMessageProps = {
  icon: SearchX,
  tone: 'gray',
  title: 'No results',
  description: 'Nothing matches. Change the search or clear the filters.',
};

interface ListPanelProps<Item, Params> {
  label: string;
  list: PagedList<Item, Params>;
  columns: Column<Item>[];
  emptyState: StateMessageProps;
  /** The filter controls. */
  children?: ReactNode;
}

export function ListPanel<Item extends object, Params>({
  label,
  list,
  columns,
  emptyState,
  children,
}: ListPanelProps<Item, Params>): ReactElement {
  const { query } = list;
  const firstPageMessage = list.hasCustomFilters ? NO_RESULTS : emptyState;
  return (
    <Paper withBorder style={{ overflow: 'hidden' }}>
      <Group gap="xs" px="md" py="sm">
        {children}
        {list.hasCustomFilters && (
          <Button variant="subtle" px="xs" onClick={list.clearFilters}>
            Clear filters
          </Button>
        )}
      </Group>
      <QueryContent query={query} skeleton={<TableSkeleton />}>
        {({ items }) => (
          <Box aria-busy={query.isPlaceholderData} opacity={query.isPlaceholderData ? 0.5 : 1}>
            {items.length > 0 ? (
              <DataTable label={label} columns={columns} rows={items} />
            ) : (
              <StateMessage {...(list.showPreviousPage ? EMPTY_PAGE : firstPageMessage)} />
            )}
          </Box>
        )}
      </QueryContent>
      {(list.showNextPage || list.showPreviousPage) && <PagingFooter {...list} />}
    </Paper>
  );
}

function PagingFooter({ pageNumber, showNextPage, showPreviousPage }: ListPaging): ReactElement {
  return (
    <>
      <Divider color="gray.1" />
      <Group component="nav" aria-label="Pages" gap="xs" px="md" py="sm">
        <Text size="xs" c="dimmed" flex={1}>
          {pageNumber && `Page ${pageNumber}`}
        </Text>
        <Button
          variant="default"
          size="xs"
          leftSection={<ChevronLeft size={14} />}
          disabled={!showPreviousPage}
          onClick={showPreviousPage}
        >
          Previous
        </Button>
        <Button
          variant="default"
          size="xs"
          rightSection={<ChevronRight size={14} />}
          disabled={!showNextPage}
          onClick={showNextPage}
        >
          Next
        </Button>
      </Group>
    </>
  );
}
