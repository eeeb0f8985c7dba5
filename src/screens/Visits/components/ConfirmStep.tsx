import type { VisitSlotSummary } from '@moftah/api-client';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback, QueryView } from '@/components/QueryView';
import { ScreenScrollView } from '@/components/Screen';
import { CardListSkeleton } from '@/components/Skeleton';
import { useLead } from '@/queries/leads';
import type { OpenSlotsQuery } from '@/queries/visits';

import type { BookingStep } from '../hooks/useVisitBooking';
import { VisitHint } from './VisitHint';
import { SelectedProjectCard } from './VisitProjectCard';
import { VisitRows } from './VisitRows';

interface ConfirmStepProps {
  slotsQuery: OpenSlotsQuery;
  slot: VisitSlotSummary | undefined;
  leadId: string;
  onEditStep: (step: BookingStep) => void;
}

export function ConfirmStep({ slotsQuery, slot, leadId, onEditStep }: ConfirmStepProps): ReactNode {
  const { t } = useTranslation();
  const leadQuery = useLead(leadId);

  return (
    <ScreenScrollView>
      {!slotsQuery.data && <QueryFallback query={slotsQuery} />}
      {slotsQuery.data && !slot && (
        <EmptyState
          icon={CalendarX}
          tone="warning"
          title={t('bookVisit.slotClosedTitle')}
          message={t('bookVisit.slotClosedMessage')}
          action={{ label: t('bookVisit.chooseAnotherTime'), onPress: () => onEditStep('time') }}
        />
      )}
      {slot && (
        <>
          <SelectedProjectCard projectId={slot.projectId} onChange={() => onEditStep('project')} />
          <QueryView query={leadQuery} skeleton={<CardListSkeleton cardCount={2} />}>
            {(lead) => (
              <VisitRows
                slot={slot}
                client={lead}
                onPressTime={() => onEditStep('time')}
                onPressClient={() => onEditStep('client')}
              />
            )}
          </QueryView>
          <VisitHint message={t('bookVisit.policy')} />
        </>
      )}
    </ScreenScrollView>
  );
}
