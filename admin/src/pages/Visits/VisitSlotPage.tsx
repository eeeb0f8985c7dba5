import { Button, Title } from '@mantine/core';
import {
  type AdminVisitSlot,
  getVisitSlot,
  listVisitAttendees,
  type ListVisitAttendeesParams,
  markVisitDone,
  type VisitAttendee,
  type VisitStatus,
} from '@moftah/api-client';
import { isPast } from 'date-fns';
import { Users } from 'lucide-react';
import type { ReactElement } from 'react';

import { confirmAction } from '../../components/forms/confirmations';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { StatusBadge } from '../../components/StatusBadge';
import type { Column } from '../../components/tables/DataTable';
import { ListPanel } from '../../components/tables/ListPanel';
import { RecordCell } from '../../components/tables/RecordCell';
import { usePagedList } from '../../hooks/usePagedList';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { formatDateTime } from '../../lib/dates';
import type { Labels } from '../../lib/labels';
import { formatPhone } from '../../lib/phone';
import { joinPhrases } from '../../lib/text';
import {
  confirmSlotCancellation,
  formatSlotTime,
  getSlotLabel,
  isSlotEditable,
  openSlotEditor,
} from './slots';

const VISIT_STATUS_LABELS: Labels<VisitStatus> = {
  booked: { text: 'Booked', tone: 'blue' },
  done: { text: 'Attended', tone: 'green' },
  cancelled: { text: 'Cancelled' },
};

const COLUMNS: Column<VisitAttendee>[] = [
  {
    header: 'Client',
    renderCell: ({ clientName, clientPhone }) => (
      <RecordCell isPrimary title={clientName} caption={formatPhone(clientPhone)} />
    ),
  },
  {
    header: 'Member',
    renderCell: ({ memberId, memberName, memberPhone }) => (
      <RecordCell
        title={memberName}
        caption={formatPhone(memberPhone)}
        path={`/members/${memberId}`}
      />
    ),
  },
  { header: 'Firm', renderCell: ({ firmName }) => firmName },
  { header: 'Booked on', kind: 'date', renderCell: ({ createdAt }) => formatDateTime(createdAt) },
  {
    header: 'Status',
    renderCell: ({ status }) => <StatusBadge {...VISIT_STATUS_LABELS[status]} />,
  },
];

const ATTENDANCE_COLUMN: Column<VisitAttendee> = {
  header: 'Actions',
  kind: 'actions',
  renderCell: (attendee) =>
    attendee.status === 'booked' && (
      <Button variant="light" size="xs" onClick={() => confirmAttendance(attendee)}>
        Mark attended
      </Button>
    ),
};

export function VisitSlotPage(): ReactElement {
  return (
    <QueryContent query={useRouteRecord('visitSlots', getVisitSlot)}>
      {(slot) => (
        <Page
          title={formatSlotTime(slot)}
          description={joinPhrases(
            slot.meetingPoint,
            `${slot.booked} of ${slot.capacity} seats booked`,
          )}
          breadcrumbs={[
            { label: 'Visits', path: '/visits' },
            { label: slot.project.name, path: `/visits?projectId=${slot.projectId}` },
          ]}
          badges={<StatusBadge {...getSlotLabel(slot)} />}
          actions={
            isSlotEditable(slot) && (
              <>
                <Button variant="default" onClick={() => confirmSlotCancellation(slot)}>
                  Cancel slot
                </Button>
                <Button onClick={() => openSlotEditor(slot)}>Edit slot</Button>
              </>
            )
          }
        >
          <AttendeeList slot={slot} />
        </Page>
      )}
    </QueryContent>
  );
}

function AttendeeList({ slot }: { slot: AdminVisitSlot }): ReactElement {
  const list = usePagedList({
    queryKey: ['visitSlots', slot.id, 'attendees'],
    fetchPage: (params: ListVisitAttendeesParams) => listVisitAttendees(slot.id, params),
  });
  return (
    <ListPanel
      label="Attendees"
      list={list}
      columns={isPast(slot.startsAt) ? [...COLUMNS, ATTENDANCE_COLUMN] : COLUMNS}
      emptyState={{
        icon: Users,
        title: 'No bookings',
        description: 'Clients appear here as members book this slot.',
      }}
    >
      <Title order={2}>Attendees</Title>
    </ListPanel>
  );
}

function confirmAttendance({ id, clientName, memberName }: VisitAttendee): void {
  confirmAction({
    title: `Did ${clientName} attend?`,
    message: `${memberName} will see this visit as done. This cannot be undone.`,
    submitLabel: 'Mark attended',
    successMessage: 'Attendance recorded',
    sendRequest: () => markVisitDone(id),
  });
}
