import { Button } from '@mantine/core';
import { listSheetSources, type SheetSourceSummary } from '@moftah/api-client';
import { Link2, Sheet, Upload } from 'lucide-react';
import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import type { Column } from '../../components/tables/DataTable';
import { RemoteFilter, SearchFilter, SelectFilter } from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { needsReview, ReviewButton, SHEET_COLUMNS } from '../../components/tables/sheetColumns';
import { usePagedList } from '../../hooks/usePagedList';
import { SHEET_HEALTH_LABELS } from '../../lib/labels';
import { developerOptions } from '../../queries/options';
import { RefreshButton } from './RefreshButton';
import { PROGRESS_POLL_INTERVAL_MS } from './runs';
import { openSourceForm, openUploadForm } from './sourceForms';

const COLUMNS: Column<SheetSourceSummary>[] = [
  ...SHEET_COLUMNS,
  {
    header: 'Actions',
    kind: 'actions',
    renderCell: (source) =>
      needsReview(source) ? (
        <ReviewButton source={source} />
      ) : (
        <RefreshButton source={source} variant="default" size="xs" />
      ),
  },
];

export function SheetsPage(): ReactElement {
  const list = usePagedList({
    queryKey: ['sheetSources'],
    fetchPage: listSheetSources,
    getRefetchInterval: (sources) =>
      sources.some(({ health }) => health === 'syncing') ? PROGRESS_POLL_INTERVAL_MS : undefined,
  });
  const { developerId } = list.filters;
  return (
    <Page
      title="Sheets"
      description="The developers' availability, from a link or an uploaded file."
      actions={
        <>
          <Button
            variant="default"
            leftSection={<Link2 size={16} />}
            onClick={() => openSourceForm({ developerId })}
          >
            Add link
          </Button>
          <Button
            leftSection={<Upload size={16} />}
            onClick={() => openUploadForm({ developerId })}
          >
            Upload file
          </Button>
        </>
      }
    >
      <ListPanel
        label="Sheets"
        list={list}
        columns={COLUMNS}
        emptyState={{
          icon: Sheet,
          title: 'No sheets yet',
          description: "Add a developer first, then add its sheet's link or upload its file.",
        }}
      >
        <SearchFilter list={list} placeholder="Developer or sheet name" />
        <SelectFilter list={list} name="health" label="Health" labels={SHEET_HEALTH_LABELS} />
        <RemoteFilter list={list} name="developerId" label="Developer" source={developerOptions} />
      </ListPanel>
    </Page>
  );
}
