import { Select } from '@mantine/core';
import type { SheetChange, SheetChangeKind, SheetRunDetail } from '@moftah/api-client';
import { Equal } from 'lucide-react';
import { type ReactElement, useState } from 'react';

import { Panel } from '../../../components/Panel';
import { StateMessage } from '../../../components/StateMessage';
import { StatusBadge } from '../../../components/StatusBadge';
import type { Column } from '../../../components/tables/DataTable';
import { RecordCell } from '../../../components/tables/RecordCell';
import { type Label, type Labels, listOptions, UNLISTED_LABEL } from '../../../lib/labels';
import { formatNumber } from '../../../lib/numbers';
import { ReportTable } from './ReportTable';

// In display order: the changes that reveal a wrong column or an incomplete file come first.
const KIND_LABELS: Labels<SheetChangeKind> = {
  repriced: { text: 'Repriced' },
  unlisted: UNLISTED_LABEL,
  new: { text: 'New', tone: 'green' },
  updated: { text: 'Details changed', tone: 'grape' },
};

const COLUMNS: Column<SheetChange>[] = [
  { header: 'Unit', renderCell: ({ code }) => <RecordCell isPrimary title={code} /> },
  { header: 'Project', renderCell: ({ projectName }) => projectName },
  { header: 'Change', renderCell: (change) => <StatusBadge {...getChangeLabel(change)} /> },
  {
    header: 'Before',
    kind: 'number',
    renderCell: ({ previousPriceEgp }) => previousPriceEgp && formatNumber(previousPriceEgp),
  },
  {
    header: 'After',
    kind: 'number',
    renderCell: ({ priceEgp }) => priceEgp && formatNumber(priceEgp),
  },
];

function getChangeLabel({ kind, priceChangePct }: SheetChange): Label {
  if (!priceChangePct) return KIND_LABELS[kind];
  const percent = `${Math.abs(priceChangePct).toFixed(1)}%`;
  return priceChangePct > 0
    ? { text: `+${percent}`, tone: 'yellow' }
    : { text: `−${percent}`, tone: 'blue' };
}

export function ChangesPanel({ run }: { run: SheetRunDetail }): ReactElement {
  const [kind, setKind] = useState<SheetChangeKind | null>(null);
  const changes = (kind ? [kind] : Object.keys(KIND_LABELS)).flatMap((shownKind) =>
    run.report.changes.filter((change) => change.kind === shownKind),
  );
  const totalCount = kind
    ? run[`${kind}Count`]
    : run.newCount + run.repricedCount + run.updatedCount + run.unlistedCount;
  const kindFilter = (
    <Select
      aria-label="Kind of change"
      placeholder="All changes"
      size="xs"
      w={160}
      clearable
      allowDeselect
      data={listOptions(KIND_LABELS)}
      value={kind}
      onChange={setKind}
    />
  );

  return (
    <Panel title="Changes" actions={run.report.changes.length > 0 && kindFilter} isFlush>
      {changes.length > 0 ? (
        <ReportTable
          key={kind}
          label="Changes"
          columns={COLUMNS}
          rows={changes}
          totalCount={totalCount}
        />
      ) : (
        <StateMessage
          icon={Equal}
          tone="gray"
          title="No changes to show"
          description="New, repriced and removed units appear here."
        />
      )}
    </Panel>
  );
}
