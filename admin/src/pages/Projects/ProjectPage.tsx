import { Tabs } from '@mantine/core';
import { getAdminProject } from '@moftah/api-client';
import type { ReactElement } from 'react';
import { useNavigate, useParams } from 'react-router';

import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { StatusBadge } from '../../components/StatusBadge';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { DetailsTab } from './DetailsTab';
import { PhotosTab } from './PhotosTab';
import { PlansTab } from './PlansTab';
import { ProjectActions } from './ProjectActions';
import { HOT_LAUNCH_LABEL } from './projects';
import { UnitsTab } from './UnitsTab';

const TABS = [
  { value: 'details', label: 'Details', Content: DetailsTab },
  { value: 'photos', label: 'Photos', Content: PhotosTab },
  { value: 'plans', label: 'Payment plans', Content: PlansTab },
  { value: 'units', label: 'Units', Content: UnitsTab },
];

export function ProjectPage(): ReactElement {
  const navigate = useNavigate();
  const { tab = 'details' } = useParams();
  return (
    <QueryContent query={useRouteRecord('projects', getAdminProject)}>
      {(project) => (
        <Page
          title={project.name}
          breadcrumbs={[
            { label: 'Projects', path: '/projects' },
            {
              label: project.developer.name,
              path: `/projects?developerId=${project.developer.id}`,
            },
          ]}
          badges={project.isHotLaunch && <StatusBadge {...HOT_LAUNCH_LABEL} />}
          actions={<ProjectActions project={project} />}
        >
          <Tabs
            value={tab}
            keepMounted={false}
            onChange={(value) => navigate(`/projects/${project.id}/${value}`, { replace: true })}
          >
            <Tabs.List mb="md">
              {TABS.map(({ value, label }) => (
                <Tabs.Tab
                  key={value}
                  value={value}
                  fw={600}
                  c={value === tab ? 'blue.8' : 'gray.7'}
                >
                  {label}
                </Tabs.Tab>
              ))}
            </Tabs.List>
            {TABS.map(({ value, Content }) => (
              <Tabs.Panel key={value} value={value}>
                <Content project={project} />
              </Tabs.Panel>
            ))}
          </Tabs>
        </Page>
      )}
    </QueryContent>
  );
}
