import { type AdminDeal, exportPayouts, listAllPayouts } from '@moftah/api-client';
import { CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';

import { ExportButton } from '../../components/ExportButton';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import type { Column } from '../../components/tables/DataTable';
import { RemoteFilter, SearchFilter, SegmentFilter } from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { RecordCell } from '../../components/tables/RecordCell';
import { usePagedList } from '../../hooks/usePagedList';
import { formatDate } from '../../lib/dates';
import { PAYOUT_STATUS_LABELS } from '../../lib/labels';
import { formatNumber } from '../../lib/numbers';
import { memberOptions } from '../../queries/options';
import { DEAL_COLUMN, PAYOUT_COLUMN, SALE_PRICE_COLUMN } from './columns';
import { DealActions } from './DealActions';
import { ShareList } from './ShareList';

const COLUMNS: Column<AdminDeal>[] = [
  DEAL_COLUMN,
  {
    header: 'List price',
    kind: 'number',
    renderCell: ({ listPriceEgp }) => formatNumber(listPriceEgp),
  },
  SALE_PRICE_COLUMN,
  PAYOUT_COLUMN,
  { header: 'Shares', renderCell: ({ splits }) => <ShareList splits={splits} /> },
  {
    header: 'Status',
    kind: 'date',
    renderCell: ({ payoutStatus, paidAt, invoicedAt, reservedAt }) => {
      const changedAt = paidAt ?? invoicedAt ?? reservedAt;
      return (
        payoutStatus && (
          <RecordCell
            title={<StatusBadge {...PAYOUT_STATUS_LABELS[payoutStatus]} />}
            caption={changedAt && formatDate(changedAt)}
          />
        )
      );
    },
  },
  {
    header: 'Actions',
    kind: 'actions',
    renderCell: (deal) => <DealActions deal={deal} isCompact />,
  },
];

export function PayoutsPage(): ReactElement {
  const list = usePagedList({
    queryKey: ['payouts'],
    fetchPage: listAllPayouts,
    defaultFilters: { status: 'invoiced' },
  });
  return (
    <Page
      title="Payouts"
      description="Commissions from reservation until they are paid. Amounts are in EGP, before tax."
      actions={
        <ExportButton fileName="payouts" filters={list.filters} fetchWorkbook={exportPayouts} />
      }
    >
      <ListPanel
        label="Payouts"
        list={list}
        columns={COLUMNS}
        emptyState={{
          icon: CircleCheck,
          tone: 'green',
          title: 'No invoices are waiting',
          description: 'Payouts that are not invoiced yet are under Expected.',
        }}
      >
        <SegmentFilter list={list} name="status" label="Status" labels={PAYOUT_STATUS_LABELS} />
        <SearchFilter list={list} placeholder="Deal, client, unit or project" />
        <RemoteFilter list={list} name="memberId" label="Member" source={memberOptions} />
      </ListPanel>
    </Page>
  );
}
