import { Button } from '@mantine/core';
import {
  type AdminLeadSummary,
  type LeadSource,
  type LeadStatus,
  listAllLeads,
} from '@moftah/api-client';
import { Users } from 'lucide-react';
import type { ReactElement } from 'react';

import { AddButton } from '../../components/AddButton';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import { MemberCell } from '../../components/tables/cells';
import type { Column } from '../../components/tables/DataTable';
import { RemoteFilter, SearchFilter, SelectFilter } from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { RecordCell } from '../../components/tables/RecordCell';
import { usePagedList } from '../../hooks/usePagedList';
import { formatDate } from '../../lib/dates';
import type { Labels } from '../../lib/labels';
import { formatEgp } from '../../lib/numbers';
import { formatPhone } from '../../lib/phone';
import { memberOptions } from '../../queries/options';
import { openAssignmentForm, openReassignmentForm } from './leadForms';

const STATUS_LABELS: Labels<LeadStatus> = {
  new: { text: 'New', tone: 'blue' },
  contacted: { text: 'Contacted', tone: 'yellow' },
  qualified: { text: 'Qualified', tone: 'grape' },
  converted: { text: 'Converted', tone: 'green' },
  lost: { text: 'Lost' },
};
const SOURCE_LABELS: Labels<LeadSource> = {
  assigned: { text: 'From the network' },
  self: { text: 'Added by member' },
};

const COLUMNS: Column<AdminLeadSummary>[] = [
  {
    header: 'Client',
    renderCell: ({ name, phone }) => (
      <RecordCell isPrimary title={name} caption={formatPhone(phone)} />
    ),
  },
  {
    header: 'Budget and interest',
    renderCell: ({ budgetEgp, interest }) => (
      <RecordCell title={budgetEgp === null ? '–' : formatEgp(budgetEgp)} caption={interest} />
    ),
  },
  { header: 'Member', renderCell: ({ owner }) => <MemberCell member={owner} /> },
  {
    header: 'Received',
    kind: 'date',
    renderCell: ({ receivedAt, source }) => (
      <RecordCell title={formatDate(receivedAt)} caption={SOURCE_LABELS[source].text} />
    ),
  },
  { header: 'Status', renderCell: ({ status }) => <StatusBadge {...STATUS_LABELS[status]} /> },
  {
    header: 'Actions',
    kind: 'actions',
    renderCell: (lead) =>
      lead.canReassign && (
        <Button variant="default" size="xs" onClick={() => openReassignmentForm(lead)}>
          Reassign
        </Button>
      ),
  },
];

export function LeadsPage(): ReactElement {
  const list = usePagedList({ queryKey: ['leads'], fetchPage: listAllLeads });
  return (
    <Page
      title="Leads"
      description="A lead from the network can be reassigned while it has no active CIL, deal or visit."
      actions={<AddButton label="Assign a lead" onClick={openAssignmentForm} />}
    >
      <ListPanel
        label="Leads"
        list={list}
        columns={COLUMNS}
        emptyState={{
          icon: Users,
          title: 'No leads yet',
          description: 'Assign a lead to a member, or wait for members to add their own.',
        }}
      >
        <SearchFilter list={list} placeholder="Client name or phone" />
        <SelectFilter list={list} name="status" label="Status" labels={STATUS_LABELS} />
        <SelectFilter list={list} name="source" label="Source" labels={SOURCE_LABELS} />
        <RemoteFilter list={list} name="ownerId" label="Member" source={memberOptions} />
      </ListPanel>
    </Page>
  );
}
