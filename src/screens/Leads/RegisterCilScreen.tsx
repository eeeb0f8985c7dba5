import type { ProjectReference } from '@moftah/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ProjectPicker } from '@/components/projects/ProjectPicker';
import { ListToolbar, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useToast } from '@/contexts/ToastContext';
import { formatPhone } from '@/lib/phone';
import type { ScreenProps } from '@/navigation/types';
import { useRegisterCil } from '@/queries/cils';
import { useLead } from '@/queries/leads';
import { useProject } from '@/queries/projects';

import { CilAvailabilityNotice } from './components/CilAvailabilityNotice';

export function RegisterCilScreen({ navigation, route }: ScreenProps<'RegisterCil'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { leadId, projectId: initialProjectId } = route.params;
  const lead = useLead(leadId).data;
  const initialProject = useProject(initialProjectId).data;
  const [selectedProject, setSelectedProject] = useState<ProjectReference>();
  const project = selectedProject ?? initialProject;
  const registerCil = useRegisterCil();

  function selectProject(newProject: ProjectReference): void {
    if (registerCil.isPending) return;
    Keyboard.dismiss();
    registerCil.reset();
    setSelectedProject(newProject);
  }

  function submitCil(): void {
    if (!project) return;
    registerCil.mutate(
      { leadId, projectId: project.id },
      {
        onSuccess(cil) {
          toast.showSuccess(t('registerCil.submitted'));
          navigation.replace('CilDetail', { cilId: cil.id });
        },
      },
    );
  }

  const footer = (
    <>
      {project && (
        <CilAvailabilityNotice leadId={leadId} project={project} submitError={registerCil.error} />
      )}
      <Button
        label={project ? t('registerCil.submit') : t('registerCil.chooseProject')}
        isDisabled={!project}
        isLoading={registerCil.isPending}
        onPress={submitCil}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('registerCil.title')} />}
      footer={footer}
      offlineMessage={t('registerCil.offline')}
    >
      {lead && (
        <ListToolbar>
          <RowGroup>
            <ListRow
              title={lead.name}
              subtitle={formatPhone(lead.phone)}
              leading={<Avatar name={lead.name} size="small" />}
            />
          </RowGroup>
        </ListToolbar>
      )}
      <ProjectPicker selectedProjectId={project?.id} onSelect={selectProject} />
    </Screen>
  );
}
