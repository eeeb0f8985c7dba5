import type { SheetRowError, SheetRunDetail } from '@moftah/api-client';
import type { ReactElement } from 'react';

import { Panel } from '../../../components/Panel';
import type { Column } from '../../../components/tables/DataTable';
import { RecordCell } from '../../../components/tables/RecordCell';
import { ReportTable } from './ReportTable';

export function RowErrorsPanel({ run }: { run: SheetRunDetail }): ReactElement {
  const hasSeveralTabs = run.report.layouts.length > 1;
  const columns: Column<SheetRowError>[] = [
    {
      header: 'Cell',
      renderCell: ({ cell, sheetName }) => (
        <RecordCell title={cell} caption={hasSeveralTabs && sheetName} />
      ),
    },
    { header: 'Value', renderCell: ({ value }) => value || '(blank)' },
    { header: 'Problem', renderCell: ({ message }) => <span dir="ltr">{message}</span> },
  ];
  return (
    <Panel
      title="Rows to check"
      description="These units stay hidden from members until the sheet is corrected."
      isFlush
    >
      <ReportTable
        label="Rows to check"
        columns={columns}
        rows={run.report.rowErrors}
        totalCount={run.rowErrorCount}
      />
    </Panel>
  );
}
