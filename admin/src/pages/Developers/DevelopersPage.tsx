import { Anchor } from '@mantine/core';
import { type AdminDeveloper, deleteDeveloper, listAllDevelopers } from '@moftah/api-client';
import { Landmark, Pencil, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { ActionMenu } from '../../components/ActionMenu';
import { AddButton } from '../../components/AddButton';
import { confirmAction } from '../../components/forms/confirmations';
import { Page } from '../../components/Page';
import type { Column } from '../../components/tables/DataTable';
import { SearchFilter } from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { RecordCell } from '../../components/tables/RecordCell';
import { usePagedList } from '../../hooks/usePagedList';
import { formatTimeAgo } from '../../lib/dates';
import { formatCount } from '../../lib/numbers';
import { openDeveloperForm } from './DeveloperForm';

const COLUMNS: Column<AdminDeveloper>[] = [
  { header: 'Developer', renderCell: ({ name }) => <RecordCell isPrimary title={name} /> },
  { header: 'Email for CILs', renderCell: ({ cilEmail }) => cilEmail },
  {
    header: 'Projects',
    renderCell: ({ id, projectCount }) => (
      <Anchor component={Link} to={`/projects?developerId=${id}`}>
        {formatCount(projectCount, 'project')}
      </Anchor>
    ),
  },
  {
    header: 'Sheets',
    renderCell: ({ id, lastSyncedAt }) => (
      <Anchor component={Link} to={`/sheets?developerId=${id}`}>
        {lastSyncedAt ? `Synced ${formatTimeAgo(lastSyncedAt)}` : 'Never synced'}
      </Anchor>
    ),
  },
  {
    header: 'Actions',
    kind: 'actions',
    renderCell: (developer) => (
      <ActionMenu
        recordName={developer.name}
        actions={[
          { label: 'Edit', icon: Pencil, onClick: () => openDeveloperForm(developer) },
          {
            label: 'Delete',
            icon: Trash2,
            isDestructive: true,
            isHidden: developer.projectCount > 0,
            onClick: () => confirmDeletion(developer),
          },
        ]}
      />
    ),
  },
];

export function DevelopersPage(): ReactElement {
  const list = usePagedList({ queryKey: ['developers'], fetchPage: listAllDevelopers });
  return (
    <Page
      title="Developers"
      description="The companies whose projects the network sells."
      actions={<AddButton label="Add developer" onClick={openDeveloperForm} />}
    >
      <ListPanel
        label="Developers"
        list={list}
        columns={COLUMNS}
        emptyState={{
          icon: Landmark,
          title: 'No developers yet',
          description: 'Add a developer, then add its availability sheet under Sheets.',
        }}
      >
        <SearchFilter list={list} placeholder="Developer name" />
      </ListPanel>
    </Page>
  );
}

function confirmDeletion({ id, name }: AdminDeveloper): void {
  confirmAction({
    title: `Delete ${name}?`,
    message: 'This cannot be undone.',
    submitLabel: 'Delete',
    successMessage: 'Developer deleted',
    isDestructive: true,
    sendRequest: () => deleteDeveloper(id),
  });
}
