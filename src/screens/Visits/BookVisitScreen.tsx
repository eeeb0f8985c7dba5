import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LeadPicker } from '@/components/leads/LeadPicker';
import { ProjectPicker } from '@/components/projects/ProjectPicker';
import { WizardScreen } from '@/components/WizardScreen';
import type { ScreenProps } from '@/navigation/types';

import { ConfirmStep } from './components/ConfirmStep';
import { TimeStep } from './components/TimeStep';
import { useVisitBooking } from './hooks/useVisitBooking';

export function BookVisitScreen(screenProps: ScreenProps<'BookVisit'>): ReactNode {
  const { t } = useTranslation();
  const booking = useVisitBooking(screenProps);
  const { wizard, projectId, leadId, slot, slotsQuery } = booking;

  return (
    <WizardScreen
      title={t('bookVisit.title')}
      wizard={wizard}
      getStepLabel={(step) => t(`bookVisit.steps.${step}`)}
      primaryAction={booking.primaryAction}
      error={booking.error}
    >
      {wizard.step === 'project' && (
        <ProjectPicker
          leadId={leadId}
          selectedProjectId={projectId}
          onSelect={({ id }) => booking.selectProject(id)}
        />
      )}
      {wizard.step === 'time' && projectId && (
        <TimeStep
          projectId={projectId}
          slotsQuery={slotsQuery}
          selectedSlot={slot}
          onSelectSlot={booking.selectSlot}
          onChangeProject={() => wizard.goToStep('project')}
        />
      )}
      {wizard.step === 'client' && (
        <LeadPicker selectedLeadId={leadId} onSelect={booking.selectLead} />
      )}
      {wizard.step === 'confirm' && leadId && (
        <ConfirmStep
          slotsQuery={slotsQuery}
          slot={slot}
          leadId={leadId}
          onEditStep={wizard.goToStep}
        />
      )}
    </WizardScreen>
  );
}
