import type { VisitSlotSummary } from '@moftah/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { useToast } from '@/contexts/ToastContext';
import { useWizard, type Wizard } from '@/hooks/useWizard';
import { flattenPages } from '@/lib/paging';
import type { ScreenProps } from '@/navigation/types';
import { type OpenSlotsQuery, useBookVisit, useOpenVisitSlots } from '@/queries/visits';

const STEPS = ['project', 'time', 'client', 'confirm'] as const;

export type BookingStep = (typeof STEPS)[number];

type Selection = ScreenProps<'BookVisit'>['route']['params'];

interface VisitBooking {
  wizard: Wizard<BookingStep>;
  projectId: string | undefined;
  leadId: string | undefined;
  /** On the confirm step, undefined if the selected slot is no longer open. */
  slot: VisitSlotSummary | undefined;
  slotsQuery: OpenSlotsQuery;
  primaryAction: ButtonProps | undefined;
  error: Error | null;
  selectProject: (projectId: string) => void;
  selectSlot: (slotId: string) => void;
  selectLead: (leadId: string) => void;
}

export function useVisitBooking({ navigation, route }: ScreenProps<'BookVisit'>): VisitBooking {
  const { t } = useTranslation();
  const toast = useToast();
  const [selection, setSelection] = useState(route.params);
  const { projectId, slotId, leadId } = selection;
  const isPreselected = (key: keyof Selection): boolean =>
    selection[key] !== undefined && selection[key] === route.params[key];
  const wizard = useWizard(STEPS, {
    project: isPreselected('projectId'),
    time: isPreselected('slotId'),
    client: isPreselected('leadId'),
  });
  const bookVisit = useBookVisit();
  const slotsQuery = useOpenVisitSlots(projectId);
  const slots = flattenPages(slotsQuery.data);
  const defaultSlot = wizard.step === 'time' ? slots[0] : undefined;
  const slot = slots.find(({ id }) => id === slotId) ?? defaultSlot;

  function updateSelection(changes: Selection): void {
    setSelection({ ...selection, ...changes });
    bookVisit.reset();
  }

  function submitSlot(): void {
    updateSelection({ slotId: slot?.id });
    wizard.goToNextStep();
  }

  function submitBooking(): void {
    if (!slotId || !leadId) return;
    bookVisit.mutate(
      { slotId, leadId },
      {
        onSuccess(visit) {
          toast.showSuccess(t('bookVisit.booked'));
          navigation.replace('VisitDetail', { visitId: visit.id });
        },
      },
    );
  }

  const actionsByStep: Partial<Record<BookingStep, ButtonProps>> = {
    time: { label: t('common.next'), onPress: submitSlot },
    confirm: {
      label: t('bookVisit.confirm'),
      isLoading: bookVisit.isPending,
      onPress: submitBooking,
    },
  };

  return {
    wizard,
    projectId,
    leadId,
    slot,
    slotsQuery,
    primaryAction: slot && actionsByStep[wizard.step],
    error: bookVisit.error,
    selectProject(selectedProjectId) {
      updateSelection({ projectId: selectedProjectId, slotId: undefined });
      wizard.goToStep('time');
    },
    selectSlot: (selectedSlotId) => updateSelection({ slotId: selectedSlotId }),
    selectLead(selectedLeadId) {
      updateSelection({ leadId: selectedLeadId });
      wizard.goToNextStep();
    },
  };
}
