import { listAllProjects, type ProjectSummary } from '@moftah/api-client';
import { Building2 } from 'lucide-react';
import type { ReactElement } from 'react';

import { AddButton } from '../../components/AddButton';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import { ProjectCell } from '../../components/tables/cells';
import type { Column } from '../../components/tables/DataTable';
import { RemoteFilter, SearchFilter, ToggleFilter } from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { usePagedList } from '../../hooks/usePagedList';
import { formatEgp, formatNumber, formatPercent } from '../../lib/numbers';
import { developerOptions } from '../../queries/options';
import { openProjectForm } from './ProjectForm';
import { formatLocation, HOT_LAUNCH_LABEL } from './projects';

const COLUMNS: Column<ProjectSummary>[] = [
  {
    header: 'Project',
    renderCell: (project) => (
      <ProjectCell isPrimary project={project} caption={formatLocation(project)} />
    ),
  },
  { header: 'Developer', renderCell: ({ developer }) => developer.name },
  {
    header: 'Launch',
    renderCell: ({ isHotLaunch }) => (isHotLaunch ? <StatusBadge {...HOT_LAUNCH_LABEL} /> : null),
  },
  {
    header: 'Commission',
    kind: 'number',
    renderCell: ({ commissionRate }) => (
      <StatusBadge text={formatPercent(commissionRate)} tone="green" />
    ),
  },
  {
    header: 'Available units',
    kind: 'number',
    renderCell: ({ availableUnitCount }) => formatNumber(availableUnitCount),
  },
  {
    header: 'Starting price',
    kind: 'number',
    renderCell: ({ startingPriceEgp }) => startingPriceEgp && formatEgp(startingPriceEgp),
  },
];

export function ProjectsPage(): ReactElement {
  const list = usePagedList({ queryKey: ['projects'], fetchPage: listAllProjects });
  return (
    <Page
      title="Projects"
      description="The catalog that members browse, with commission rates and hot launches."
      actions={
        <AddButton
          label="Add project"
          onClick={() => openProjectForm({ developerId: list.filters.developerId })}
        />
      }
    >
      <ListPanel
        label="Projects"
        list={list}
        columns={COLUMNS}
        emptyState={{
          icon: Building2,
          title: 'No projects yet',
          description: 'Add a project here, or create projects while you review a sheet.',
        }}
      >
        <SearchFilter list={list} placeholder="Project or developer" />
        <RemoteFilter list={list} name="developerId" label="Developer" source={developerOptions} />
        <ToggleFilter list={list} name="isHotLaunch" label="Hot launches" />
      </ListPanel>
    </Page>
  );
}
