import { Group, Progress } from '@mantine/core';
import { type AdminVisitSlot, listAllVisitSlots, type VisitPeriod } from '@moftah/api-client';
import { CalendarDays, CalendarX, Pencil } from 'lucide-react';
import type { ReactElement } from 'react';

import { ActionMenu } from '../../components/ActionMenu';
import { AddButton } from '../../components/AddButton';
import { openDialog } from '../../components/forms/DialogForm';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import { ProjectCell } from '../../components/tables/cells';
import type { Column } from '../../components/tables/DataTable';
import { RemoteFilter, SearchFilter, SegmentFilter } from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { RecordCell } from '../../components/tables/RecordCell';
import { usePagedList } from '../../hooks/usePagedList';
import type { Labels } from '../../lib/labels';
import { projectOptions } from '../../queries/options';
import { NewSlotForm } from './slotForms';
import {
  confirmSlotCancellation,
  formatSlotTime,
  getSlotLabel,
  isSlotEditable,
  openSlotEditor,
} from './slots';

const PERIOD_LABELS: Labels<VisitPeriod> = {
  upcoming: { text: 'Upcoming' },
  past: { text: 'Past' },
};

const COLUMNS: Column<AdminVisitSlot>[] = [
  {
    header: 'Starts',
    kind: 'date',
    renderCell: (slot) => (
      <RecordCell isPrimary title={formatSlotTime(slot)} path={`/visits/${slot.id}`} />
    ),
  },
  { header: 'Project', renderCell: ({ project }) => <ProjectCell project={project} /> },
  { header: 'Meeting point', renderCell: ({ meetingPoint }) => meetingPoint },
  {
    header: 'Booked',
    renderCell: ({ booked, capacity }) => (
      <Group gap="xs">
        <Progress aria-label="Seats booked" value={(100 * booked) / capacity} w={64} size="sm" />
        {`${booked} of ${capacity}`}
      </Group>
    ),
  },
  { header: 'Status', renderCell: (slot) => <StatusBadge {...getSlotLabel(slot)} /> },
  {
    header: 'Actions',
    kind: 'actions',
    renderCell: (slot) =>
      isSlotEditable(slot) && (
        <ActionMenu
          recordName={`${slot.project.name}, ${formatSlotTime(slot)}`}
          actions={[
            { label: 'Edit slot', icon: Pencil, onClick: () => openSlotEditor(slot) },
            {
              label: 'Cancel slot',
              icon: CalendarX,
              isDestructive: true,
              onClick: () => confirmSlotCancellation(slot),
            },
          ]}
        />
      ),
  },
];

export function VisitsPage(): ReactElement {
  const list = usePagedList({
    queryKey: ['visitSlots'],
    fetchPage: listAllVisitSlots,
    defaultFilters: { period: 'upcoming' },
  });
  return (
    <Page
      title="Visits"
      description="The site visit slots that members can book, in Cairo time."
      actions={
        <AddButton
          label="Add slots"
          onClick={() =>
            openDialog(
              'Add visit slots',
              <NewSlotForm projectId={list.filters.projectId ?? null} />,
            )
          }
        />
      }
    >
      <ListPanel
        label="Visit slots"
        list={list}
        columns={COLUMNS}
        emptyState={{
          icon: CalendarDays,
          title: 'No upcoming slots',
          description: 'Add slots so that members can book site visits.',
        }}
      >
        <SegmentFilter list={list} name="period" label="Period" labels={PERIOD_LABELS} isRequired />
        <SearchFilter list={list} placeholder="Project name" />
        <RemoteFilter list={list} name="projectId" label="Project" source={projectOptions} />
      </ListPanel>
    </Page>
  );
}
