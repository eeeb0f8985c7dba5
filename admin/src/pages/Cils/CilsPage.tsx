import { Button, Group } from '@mantine/core';
import {
  type AdminCilSummary,
  approveCil,
  type CilStatus,
  listAllCils,
  rejectCil,
} from '@moftah/api-client';
import { CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';

import { confirmAction } from '../../components/forms/confirmations';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import { MemberCell, ProjectCell } from '../../components/tables/cells';
import type { Column } from '../../components/tables/DataTable';
import { RemoteFilter, SearchFilter, SegmentFilter } from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { RecordCell } from '../../components/tables/RecordCell';
import { usePagedList } from '../../hooks/usePagedList';
import { formatDate, formatTimeAgo } from '../../lib/dates';
import type { Labels } from '../../lib/labels';
import { formatPhone } from '../../lib/phone';
import { memberOptions } from '../../queries/options';

const CIL_STATUS_LABELS: Labels<CilStatus> = {
  submitted: { text: 'Submitted', tone: 'yellow' },
  approved: { text: 'Approved', tone: 'green' },
  rejected: { text: 'Rejected', tone: 'red' },
  expired: { text: 'Expired' },
  withdrawn: { text: 'Withdrawn' },
};

const COLUMNS: Column<AdminCilSummary>[] = [
  {
    header: 'Client',
    renderCell: ({ clientName, phone }) => (
      <RecordCell isPrimary title={clientName} caption={formatPhone(phone)} />
    ),
  },
  {
    header: 'Project',
    renderCell: ({ project, developerName }) => (
      <ProjectCell project={project} caption={developerName} />
    ),
  },
  { header: 'Member', renderCell: ({ member }) => <MemberCell member={member} /> },
  {
    header: 'Letter',
    renderCell: ({ number, isLetterMailed }) => (
      <RecordCell
        title={`CIL-${number}`}
        caption={isLetterMailed ? 'Emailed to developer' : 'Not emailed'}
      />
    ),
  },
  {
    header: 'Submitted',
    kind: 'date',
    renderCell: ({ submittedAt }) => (
      <RecordCell title={formatTimeAgo(submittedAt)} caption={formatDate(submittedAt)} />
    ),
  },
  {
    header: 'Status',
    renderCell: ({ status, rejectionReason, expiresAt }) => (
      <RecordCell
        title={<StatusBadge {...CIL_STATUS_LABELS[status]} />}
        caption={
          status === 'approved' && expiresAt ? `Until ${formatDate(expiresAt)}` : rejectionReason
        }
      />
    ),
  },
  {
    header: 'Actions',
    kind: 'actions',
    renderCell: (cil) =>
      cil.status === 'submitted' && (
        <Group gap="xs" justify="flex-end" wrap="nowrap">
          <Button variant="default" size="xs" onClick={() => confirmRejection(cil)}>
            Reject
          </Button>
          <Button variant="light" size="xs" onClick={() => confirmApproval(cil)}>
            Approve
          </Button>
        </Group>
      ),
  },
];

export function CilsPage(): ReactElement {
  const list = usePagedList({
    queryKey: ['cils'],
    fetchPage: listAllCils,
    defaultFilters: { status: 'submitted' },
  });
  return (
    <Page
      title="CILs"
      description="An approved client identification letter protects a client at one project for 30 days."
    >
      <ListPanel
        label="CILs"
        list={list}
        columns={COLUMNS}
        emptyState={{
          icon: CircleCheck,
          tone: 'green',
          title: 'No CILs are waiting',
          description: 'CILs that members register appear here, oldest first.',
        }}
      >
        <SegmentFilter list={list} name="status" label="Status" labels={CIL_STATUS_LABELS} />
        <SearchFilter list={list} placeholder="Client, phone or project" />
        <RemoteFilter list={list} name="memberId" label="Member" source={memberOptions} />
      </ListPanel>
    </Page>
  );
}

function confirmApproval({ id, clientName, project, member }: AdminCilSummary): void {
  confirmAction({
    title: `Approve the CIL for ${clientName}?`,
    message: `For 30 days from now, only ${member.fullName} can start a deal for this client at ${project.name}.`,
    submitLabel: 'Approve',
    successMessage: 'CIL approved',
    sendRequest: () => approveCil(id),
  });
}

function confirmRejection({ id, clientName, project, member }: AdminCilSummary): void {
  confirmAction({
    title: `Reject the CIL for ${clientName}?`,
    message: `${member.fullName} sees the reason, and any member can then register this client at ${project.name}.`,
    submitLabel: 'Reject',
    successMessage: 'CIL rejected',
    isDestructive: true,
    requiresReason: true,
    sendRequest: (rejection) => rejectCil(id, rejection),
  });
}
