import { Alert, Anchor, Paper, Progress, Text } from '@mantine/core';
import type { SheetReviewReason, SheetRunDetail } from '@moftah/api-client';
import { CircleAlert, CircleCheck, TriangleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

import { formatDateTime } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { getRunPath, isRunActive } from '../runs';
import type { SheetImport } from './useImport';

const WARNINGS: Record<Exclude<SheetReviewReason, 'preview'>, string> = {
  unresolved_columns: 'Choose the highlighted columns to see what this import would change.',
  no_units: 'This import has no units yet. Check the columns, the projects and the rows below.',
  most_units_unlisted:
    "This import removes more than half of the sheet's units. Check that the file is complete.",
  median_price_moved: 'Prices move by more than 50%. Check that the right price column is chosen.',
};

/** Explains the state of run, and what to do next. */
export function RunNotice({ run, source }: SheetImport): ReactNode {
  const { latestRun } = source;
  if (isRunActive(run)) return <RunProgress run={run} />;
  if (run.status === 'needs_review') {
    return run.reviewReasons
      .filter((reason) => reason !== 'preview')
      .map((reason) => (
        <Alert key={reason} color="yellow" icon={<TriangleAlert size={18} />}>
          {WARNINGS[reason]}
        </Alert>
      ));
  }
  return (
    <>
      {latestRun && latestRun.id !== run.id && (
        <Alert>
          This sheet has a newer import.{' '}
          <Anchor component={Link} to={getRunPath(latestRun)} underline="always">
            Open it
          </Anchor>
        </Alert>
      )}
      {run.status === 'failed' && (
        <Alert
          color="red"
          icon={<CircleAlert size={18} />}
          title="This import failed and changed nothing"
        >
          {run.errorMessage}
        </Alert>
      )}
      {run.status === 'applied' && (
        <Alert color="green" icon={<CircleCheck size={18} />}>
          Applied {formatCount(run.unitCount, 'unit')} on{' '}
          {formatDateTime(run.finishedAt ?? run.createdAt)}.
        </Alert>
      )}
    </>
  );
}

function RunProgress({ run }: { run: SheetRunDetail }): ReactElement {
  const task = run.confirmedAt ? 'Applying the changes' : 'Reading the sheet';
  return (
    <Paper role="status" withBorder px="md" py="sm">
      <Text fw={600} mb={6}>
        {run.status === 'queued' ? `${task}: waiting to start…` : `${task}…`}
      </Text>
      <Progress aria-hidden value={100} animated />
    </Paper>
  );
}
