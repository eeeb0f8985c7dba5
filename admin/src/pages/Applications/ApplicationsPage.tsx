import { Button } from '@mantine/core';
import { type AdminApplication, listApplications } from '@moftah/api-client';
import { CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { Page } from '../../components/Page';
import { PersonAvatar } from '../../components/PersonAvatar';
import type { Column } from '../../components/tables/DataTable';
import { SearchFilter, SegmentFilter } from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { RecordCell } from '../../components/tables/RecordCell';
import { usePagedList } from '../../hooks/usePagedList';
import { formatDateTime } from '../../lib/dates';
import { MEMBER_TYPE_LABELS } from '../../lib/labels';
import { formatPhone } from '../../lib/phone';
import { APPLICATION_STATUS_LABELS, ReviewStatus } from './ReviewStatus';

const COLUMNS: Column<AdminApplication>[] = [
  {
    header: 'Applicant',
    renderCell: ({ id, fullName, email }) => (
      <RecordCell
        isPrimary
        title={fullName}
        caption={email}
        path={`/applications/${id}`}
        image={<PersonAvatar name={fullName} />}
      />
    ),
  },
  {
    header: 'Type',
    renderCell: ({ type, firmName }) => (
      <RecordCell title={MEMBER_TYPE_LABELS[type].text} caption={firmName} />
    ),
  },
  { header: 'Mobile', renderCell: ({ phone }) => formatPhone(phone) },
  {
    header: 'Submitted',
    kind: 'date',
    renderCell: ({ submittedAt }) => formatDateTime(submittedAt),
  },
  { header: 'Status', renderCell: (application) => <ReviewStatus application={application} /> },
  {
    header: 'Actions',
    kind: 'actions',
    renderCell: ({ id, status }) =>
      status === 'pending' && (
        <Button component={Link} to={`/applications/${id}`} variant="light" size="xs">
          Review
        </Button>
      ),
  },
];

export function ApplicationsPage(): ReactElement {
  const list = usePagedList({
    queryKey: ['applications'],
    fetchPage: listApplications,
    defaultFilters: { status: 'pending' },
  });
  return (
    <Page
      title="Applications"
      description="Every applicant is promised an answer within 48 hours. The oldest comes first."
    >
      <ListPanel
        label="Applications"
        list={list}
        columns={COLUMNS}
        emptyState={{
          icon: CircleCheck,
          tone: 'green',
          title: 'No applications are waiting',
          description: 'People who apply in the app appear here.',
        }}
      >
        <SegmentFilter
          list={list}
          name="status"
          label="Status"
          labels={APPLICATION_STATUS_LABELS}
        />
        <SearchFilter list={list} placeholder="Name, email, mobile or licence" />
      </ListPanel>
    </Page>
  );
}
