import { type AdminMember, exportMembers, listAllMembers } from '@moftah/api-client';
import { IdCard } from 'lucide-react';
import type { ReactElement } from 'react';

import { AddButton } from '../../components/AddButton';
import { ExportButton } from '../../components/ExportButton';
import { Page } from '../../components/Page';
import { PersonAvatar } from '../../components/PersonAvatar';
import type { Column } from '../../components/tables/DataTable';
import { SearchFilter, SelectFilter, ToggleFilter } from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { RecordCell } from '../../components/tables/RecordCell';
import { usePagedList } from '../../hooks/usePagedList';
import { formatDate } from '../../lib/dates';
import { MEMBER_TYPE_LABELS } from '../../lib/labels';
import { formatPhone } from '../../lib/phone';
import { MEMBER_STATUS_LABELS, MemberBadges } from './MemberBadges';
import { openMemberForm } from './MemberForm';
import { MemberMenu } from './MemberMenu';

const COLUMNS: Column<AdminMember>[] = [
  {
    header: 'Member',
    renderCell: ({ id, fullName, email }) => (
      <RecordCell
        isPrimary
        title={fullName}
        caption={email}
        path={`/members/${id}`}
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
  { header: 'Licence', renderCell: ({ licenseNo }) => licenseNo },
  { header: 'Joined', kind: 'date', renderCell: ({ createdAt }) => formatDate(createdAt) },
  { header: 'Status', renderCell: (member) => <MemberBadges member={member} /> },
  { header: 'Actions', kind: 'actions', renderCell: (member) => <MemberMenu member={member} /> },
];

export function MembersPage(): ReactElement {
  const list = usePagedList({ queryKey: ['members'], fetchPage: listAllMembers });
  return (
    <Page
      title="Members"
      description="The brokers and individual partners who can use the app."
      actions={
        <>
          <ExportButton fileName="members" filters={list.filters} fetchWorkbook={exportMembers} />
          <AddButton label="Add member" onClick={openMemberForm} />
        </>
      }
    >
      <ListPanel
        label="Members"
        list={list}
        columns={COLUMNS}
        emptyState={{
          icon: IdCard,
          title: 'No members yet',
          description: 'Add a member, or approve an application.',
        }}
      >
        <SearchFilter list={list} placeholder="Name, email, mobile or firm" />
        <SelectFilter list={list} name="status" label="Status" labels={MEMBER_STATUS_LABELS} />
        <SelectFilter list={list} name="type" label="Type" labels={MEMBER_TYPE_LABELS} />
        <ToggleFilter list={list} name="hasDeletionRequest" label="Deletion requests" />
      </ListPanel>
    </Page>
  );
}
