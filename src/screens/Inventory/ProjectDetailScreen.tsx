import type { ProjectDetail } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import type { ButtonProps } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { HiddenFromClient } from '@/components/clientMode/HiddenFromClient';
import { SectionHeader } from '@/components/SectionHeader';
import { ProjectVisitSlots } from '@/components/visits/ProjectVisitSlots';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatPercent } from '@/lib/numbers';
import { isolateDirection } from '@/lib/text';
import type { ScreenProps } from '@/navigation/types';
import { useProject } from '@/queries/projects';

import { CommissionCard } from './components/CommissionCard';
import {
  ProjectPlansSection,
  ProjectSummaryCard,
  UnitTypesSection,
} from './components/ProjectSections';
import { GalleryScreen } from './gallery/GalleryScreen';
import { useOpenProjectUnits } from './hooks/useOpenProjectUnits';

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>): ReactNode {
  const { t } = useTranslation();
  const projectQuery = useProject(route.params.projectId);

  return (
    <GalleryScreen
      query={projectQuery}
      title={projectQuery.data?.name ?? t('projectDetail.title')}
      footer={projectQuery.data && <ProjectActionBar project={projectQuery.data} />}
    >
      {(project) => (
        <>
          <ProjectSummaryCard project={project} />
          <CommissionCard
            title={t('projectDetail.commission')}
            caption={t('projectDetail.commissionBasis')}
            value={formatPercent(project.commissionRate)}
          />
          {project.description !== '' && (
            <>
              <SectionHeader title={t('projectDetail.about')} />
              <AppText selectable color="onTint">
                {isolateDirection(project.description)}
              </AppText>
            </>
          )}
          <UnitTypesSection project={project} />
          <ProjectPlansSection project={project} />
          <HiddenFromClient>
            <ProjectVisitSlots projectId={project.id} />
          </HiddenFromClient>
        </>
      )}
    </GalleryScreen>
  );
}

function ProjectActionBar({ project }: { project: ProjectDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openUnits = useOpenProjectUnits(project);
  const hasUnits = project.availableUnitCount > 0;
  const bookVisit: ButtonProps = {
    label: t('unitDetail.bookVisit'),
    variant: hasUnits ? 'secondary' : 'primary',
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('BookVisit', { projectId: project.id }),
  };
  const viewUnits: ButtonProps = { label: t('projectDetail.viewUnits'), onPress: openUnits };

  return <ButtonRow buttons={hasUnits ? [bookVisit, viewUnits] : [bookVisit]} />;
}
