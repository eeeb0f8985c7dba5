import { Button } from '@mantine/core';
import {
  type AdminProjectDetail,
  deleteProject,
  endLaunch,
  publishLaunch,
} from '@moftah/api-client';
import { CalendarDays, Flame, ScrollText, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';

import { ActionMenu } from '../../components/ActionMenu';
import { confirmAction } from '../../components/forms/confirmations';
import { openProjectForm } from './ProjectForm';

export function ProjectActions({ project }: { project: AdminProjectDetail }): ReactElement {
  const { id, name } = project;
  const navigate = useNavigate();

  function confirmLaunch(): void {
    confirmAction({
      title: `Publish ${name} as a hot launch?`,
      message: `It appears on Home at once, and every member is notified.${project.photos.length === 0 ? ' It has no photo yet.' : ''}`,
      submitLabel: 'Publish',
      successMessage: 'Launch published',
      sendRequest: () => publishLaunch(id),
    });
  }

  function confirmLaunchEnd(): void {
    confirmAction({
      title: `End the launch of ${name}?`,
      message: 'It leaves Hot Launches on Home and stays in the catalog.',
      submitLabel: 'End launch',
      successMessage: 'Launch ended',
      sendRequest: () => endLaunch(id),
    });
  }

  function confirmDeletion(): void {
    confirmAction({
      title: `Delete ${name}?`,
      message: 'Its photos and payment plans are deleted too. This cannot be undone.',
      submitLabel: 'Delete',
      successMessage: 'Project deleted',
      isDestructive: true,
      sendRequest: () => deleteProject(id),
      onSuccess: () => navigate('/projects', { replace: true }),
    });
  }

  return (
    <>
      <Button variant="default" onClick={() => openProjectForm({ project })}>
        Edit details
      </Button>
      {project.isHotLaunch ? (
        <Button variant="default" onClick={confirmLaunchEnd}>
          End launch
        </Button>
      ) : (
        <Button leftSection={<Flame size={16} />} onClick={confirmLaunch}>
          Publish launch
        </Button>
      )}
      <ActionMenu
        recordName={name}
        actions={[
          {
            label: 'Visit slots',
            icon: CalendarDays,
            onClick: () => navigate(`/visits?projectId=${id}`),
          },
          {
            label: 'Changes by admins',
            icon: ScrollText,
            onClick: () => navigate(`/audit-log?targetId=${id}`),
          },
          { label: 'Delete project', icon: Trash2, isDestructive: true, onClick: confirmDeletion },
        ]}
      />
    </>
  );
}
