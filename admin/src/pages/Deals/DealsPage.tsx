import { type AdminDeal, exportDeals, listAllDeals } from '@moftah/api-client';
import { BriefcaseBusiness } from 'lucide-react';
import type { ReactElement } from 'react';

import { AddButton } from '../../components/AddButton';
import { ExportButton } from '../../components/ExportButton';
import { openDialog } from '../../components/forms/DialogForm';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import { MemberCell } from '../../components/tables/cells';
import type { Column } from '../../components/tables/DataTable';
import { RemoteFilter, SearchFilter, SegmentFilter } from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { RecordCell } from '../../components/tables/RecordCell';
import { usePagedList } from '../../hooks/usePagedList';
import { formatDate } from '../../lib/dates';
import { DEAL_STAGE_LABELS } from '../../lib/labels';
import { memberOptions } from '../../queries/options';
import { DEAL_COLUMN, getPayoutLabel, PAYOUT_COLUMN, SALE_PRICE_COLUMN } from './columns';
import { NewDealForm } from './NewDealForm';

const COLUMNS: Column<AdminDeal>[] = [
  DEAL_COLUMN,
  { header: 'Owner', renderCell: ({ owner }) => <MemberCell member={owner} /> },
  {
    header: 'Stage',
    kind: 'date',
    renderCell: ({ stage, stageChangedAt }) => (
      <RecordCell
        title={<StatusBadge {...DEAL_STAGE_LABELS[stage]} />}
        caption={formatDate(stageChangedAt)}
      />
    ),
  },
  SALE_PRICE_COLUMN,
  PAYOUT_COLUMN,
  {
    header: 'Payout status',
    renderCell: (deal) => {
      const label = getPayoutLabel(deal);
      return label && <StatusBadge {...label} />;
    },
  },
];

export function DealsPage(): ReactElement {
  const list = usePagedList({ queryKey: ['deals'], fetchPage: listAllDeals });
  return (
    <Page
      title="Deals"
      description="Every deal in the network, newest first. Amounts are in EGP."
      actions={
        <>
          <ExportButton fileName="deals" filters={list.filters} fetchWorkbook={exportDeals} />
          <AddButton
            label="Create deal"
            onClick={() => openDialog('Create a deal for a member', <NewDealForm />, 600)}
          />
        </>
      }
    >
      <ListPanel
        label="Deals"
        list={list}
        columns={COLUMNS}
        emptyState={{
          icon: BriefcaseBusiness,
          title: 'No deals yet',
          description: 'Deals appear here as members start them in the app.',
        }}
      >
        <SegmentFilter list={list} name="stage" label="Stage" labels={DEAL_STAGE_LABELS} />
        <SearchFilter list={list} placeholder="Deal, client, unit or project" />
        <RemoteFilter list={list} name="memberId" label="Member" source={memberOptions} />
      </ListPanel>
    </Page>
  );
}
