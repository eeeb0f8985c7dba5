import type { ProjectReference } from '@moftah/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ClientRow } from '@/components/leads/ClientRow';
import { ProjectPicker } from '@/components/projects/ProjectPicker';
import { ListToolbar, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useToast } from '@/contexts/ToastContext';
import type { ScreenProps } from '@/navigation/types';
import { useRegisterCil } from '@/queries/cils';
import { useLead } from '@/queries/leads';

import { CilAvailabilityNotice } from './components/CilAvailabilityNotice';

export function RegisterCilScreen({ navigation, route }: ScreenProps<'RegisterCil'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { leadId } = route.params;
  const lead = useLead(leadId).data;
  const [projectId, setProjectId] = useState(route.params.projectId);
  const registerCil = useRegisterCil();

  function selectProject(project: ProjectReference): void {
    if (registerCil.isPending) return;
    Keyboard.dismiss();
    registerCil.reset();
    setProjectId(project.id);
  }

  function submitCil(): void {
    if (!projectId) return;
    registerCil.mutate(
      { leadId, projectId },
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
      {projectId !== undefined && (
        <CilAvailabilityNotice
          leadId={leadId}
          projectId={projectId}
          submitError={registerCil.error}
        />
      )}
      <Button
        label={projectId ? t('registerCil.submit') : t('registerCil.chooseProject')}
        isDisabled={!projectId}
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
            <ClientRow name={lead.name} phone={lead.phone} />
          </RowGroup>
        </ListToolbar>
      )}
      <ProjectPicker leadId={leadId} selectedProjectId={projectId} onSelect={selectProject} />
    </Screen>
  );
}
