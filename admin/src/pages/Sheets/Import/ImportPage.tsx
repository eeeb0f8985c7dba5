import { Button, Fieldset } from '@mantine/core';
import { confirmSheetRun, discardSheetRun, type SheetRunDetail } from '@moftah/api-client';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';

import { confirmAction } from '../../../components/forms/confirmations';
import { Page } from '../../../components/Page';
import { QueryContent } from '../../../components/QueryContent';
import { StatusBadge } from '../../../components/StatusBadge';
import { formatCount, formatNumber } from '../../../lib/numbers';
import { isolateText } from '../../../lib/text';
import { isRunActive, RUN_STATUS_LABELS } from '../runs';
import { ImportReport } from './ImportReport';
import { RunNotice } from './RunNotice';
import { useImport } from './useImport';

export function ImportPage(): ReactElement {
  const { query, reportRun } = useImport();
  return (
    <QueryContent query={query}>
      {({ run, source }) => {
        const isBusy = query.isPlaceholderData || isRunActive(run);
        const isUnderReview = run.status === 'needs_review' || isBusy;
        return (
          <Page
            title={`${isUnderReview ? 'Review import' : 'Import'}: ${isolateText(run.fileName || source.name)}`}
            breadcrumbs={[
              { label: 'Sheets', path: '/sheets' },
              { label: source.developerName, path: `/sheets/${source.id}` },
            ]}
            badges={!isUnderReview && <StatusBadge {...RUN_STATUS_LABELS[run.status]} />}
            actions={isUnderReview && <DecisionButtons run={run} isBusy={isBusy} />}
          >
            <RunNotice run={run} source={source} />
            {reportRun && (
              <Fieldset
                variant="unstyled"
                aria-busy={isBusy}
                disabled={isBusy || source.health === 'retired' || source.latestRun?.id !== run.id}
                opacity={isBusy ? 0.6 : 1}
                miw={0}
                m={0}
              >
                <ImportReport run={reportRun} source={source} />
              </Fieldset>
            )}
          </Page>
        );
      }}
    </QueryContent>
  );
}

function DecisionButtons({ run, isBusy }: { run: SheetRunDetail; isBusy: boolean }): ReactElement {
  const navigate = useNavigate();
  const canApply = run.canConfirm && !isBusy;

  function confirmDiscard(): void {
    confirmAction({
      title: 'Discard this import?',
      message:
        'Members keep the current units and prices. Your column and project choices stay saved.',
      submitLabel: 'Discard',
      successMessage: 'Import discarded',
      isDestructive: true,
      sendRequest: () => discardSheetRun(run.id),
      onSuccess: () => navigate(`/sheets/${run.sourceId}`),
    });
  }

  function confirmImport(): void {
    confirmAction({
      title: 'Apply this import?',
      message: `Members see it at once: ${formatNumber(run.newCount)} new, ${formatNumber(run.repricedCount)} repriced and ${formatNumber(run.unlistedCount)} no longer listed.`,
      submitLabel: 'Apply',
      successMessage: 'Import confirmed',
      sendRequest: () => confirmSheetRun(run.id),
    });
  }

  return (
    <>
      <Button variant="default" disabled={isBusy} onClick={confirmDiscard}>
        Discard
      </Button>
      <Button disabled={!canApply} onClick={confirmImport}>
        {canApply ? `Apply ${formatCount(run.unitCount, 'unit')}` : 'Apply'}
      </Button>
    </>
  );
}
