import { Alert, Anchor, Group, SimpleGrid, Text } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { getSheetSource, retireSheetSource, type SheetSourceDetail } from '@moftah/api-client';
import { Archive, Pencil } from 'lucide-react';
import type { ReactElement } from 'react';

import { ActionMenu } from '../../components/ActionMenu';
import { confirmAction } from '../../components/forms/confirmations';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { StatCard } from '../../components/StatCard';
import { StatusBadge } from '../../components/StatusBadge';
import { needsReview, ReviewButton } from '../../components/tables/sheetColumns';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { formatCairoTime, formatTimeAgo } from '../../lib/dates';
import { SHEET_HEALTH_LABELS } from '../../lib/labels';
import { formatCount, formatNumber } from '../../lib/numbers';
import { joinPhrases } from '../../lib/text';
import { RefreshButton } from './RefreshButton';
import { RunHistory } from './RunHistory';
import { PROGRESS_POLL_INTERVAL_MS } from './runs';
import { SavedChoicesPanel } from './SavedChoicesPanel';
import { openSourceForm } from './sourceForms';

export function SourcePage(): ReactElement {
  const query = useRouteRecord('sheetSources', getSheetSource, ({ health }) =>
    health === 'syncing' ? PROGRESS_POLL_INTERVAL_MS : undefined,
  );
  return (
    <QueryContent query={query}>
      {(source) => (
        <Page
          title={joinPhrases(source.developerName, source.name)}
          description={
            source.url ? (
              <Anchor href={source.url} target="_blank" rel="noreferrer" lineClamp={1}>
                {source.url}
              </Anchor>
            ) : (
              source.fileName
            )
          }
          breadcrumbs={[{ label: 'Sheets', path: '/sheets' }]}
          badges={<StatusBadge {...SHEET_HEALTH_LABELS[source.health]} />}
          actions={source.health !== 'retired' && <SourceActions source={source} />}
        >
          {source.health === 'failing' && (
            <Alert color="red" title="The last sync failed, so members still see the previous data">
              {source.latestRun?.errorMessage}
            </Alert>
          )}
          {needsReview(source) && (
            <Alert color="yellow">
              <Group justify="space-between">
                <Text>The latest import is waiting for your decision.</Text>
                <ReviewButton source={source} />
              </Group>
            </Alert>
          )}
          <SimpleGrid cols={{ base: 2, md: 4 }} spacing="sm">
            <StatCard label="Listed units" value={formatNumber(source.listedUnitCount)} />
            <StatCard label="Last synced" value={formatOptionalTime(source.lastSyncedAt)} />
            <StatCard label="Content changed" value={formatOptionalTime(source.contentChangedAt)} />
            <StatCard
              label="Next sync"
              value={source.nextSyncAt ? formatCairoTime(source.nextSyncAt, 'h:mm a') : '–'}
            />
          </SimpleGrid>
          {source.health !== 'retired' && <SavedChoicesPanel source={source} />}
          <RunHistory sourceId={source.id} />
        </Page>
      )}
    </QueryContent>
  );
}

function formatOptionalTime(timestamp: string | null): string {
  return timestamp ? upperFirst(formatTimeAgo(timestamp)) : 'Never';
}

function SourceActions({ source }: { source: SheetSourceDetail }): ReactElement {
  function confirmRetirement(): void {
    confirmAction({
      title: 'Retire this sheet?',
      message: `It stops syncing, and members no longer find its ${formatCount(source.listedUnitCount, 'unit')}. Existing deals and quotes keep theirs. This cannot be undone.`,
      submitLabel: 'Retire sheet',
      successMessage: 'Sheet retired',
      isDestructive: true,
      sendRequest: () => retireSheetSource(source.id),
    });
  }

  return (
    <>
      <RefreshButton source={source} />
      <ActionMenu
        recordName={source.name}
        actions={[
          {
            label: 'Edit sheet',
            icon: Pencil,
            onClick: () => openSourceForm({ source }),
          },
          { label: 'Retire sheet', icon: Archive, isDestructive: true, onClick: confirmRetirement },
        ]}
      />
    </>
  );
}
