import { Button } from '@mantine/core';
import type { SheetSourceSummary } from '@moftah/api-client';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { formatTimeAgo } from '../../lib/dates';
import { SHEET_HEALTH_LABELS } from '../../lib/labels';
import { formatNumber } from '../../lib/numbers';
import { joinPhrases } from '../../lib/text';
import { StatusBadge } from '../StatusBadge';
import type { Column } from './DataTable';
import { RecordCell } from './RecordCell';

export const SHEET_COLUMNS: Column<SheetSourceSummary>[] = [
  {
    header: 'Sheet',
    renderCell: ({ id, developerName, name, url }) => (
      <RecordCell
        isPrimary
        title={developerName}
        caption={joinPhrases(name, url ? 'Link' : 'Upload')}
        path={`/sheets/${id}`}
      />
    ),
  },
  {
    header: 'Health',
    renderCell: ({ health, latestRun }) => (
      <RecordCell
        title={<StatusBadge {...SHEET_HEALTH_LABELS[health]} />}
        caption={health === 'failing' && latestRun?.errorMessage}
      />
    ),
  },
  {
    header: 'Units',
    kind: 'number',
    renderCell: ({ listedUnitCount }) => formatNumber(listedUnitCount),
  },
  {
    header: 'Last synced',
    kind: 'date',
    renderCell: ({ lastSyncedAt, contentChangedAt }) =>
      lastSyncedAt && (
        <RecordCell
          title={formatTimeAgo(lastSyncedAt)}
          caption={contentChangedAt && `Changed ${formatTimeAgo(contentChangedAt)}`}
        />
      ),
  },
];

export function needsReview({ health }: SheetSourceSummary): boolean {
  return health === 'needs_review' || health === 'needs_mapping';
}

export function ReviewButton({ source }: { source: SheetSourceSummary }): ReactElement {
  return (
    <Button
      component={Link}
      to={`/sheets/imports/${source.latestRun?.id}`}
      variant="light"
      size="xs"
    >
      Review
    </Button>
  );
}
