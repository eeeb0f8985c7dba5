import type { VisitSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { formatDayAndTime } from '@/lib/dates';

import { getVisitState, VISIT_STATE_TONES } from '../visitState';
import { VisitHint } from './VisitHint';
import { VisitProjectCard } from './VisitProjectCard';
import { VisitRows } from './VisitRows';

export function VisitOverview({ visit }: { visit: VisitSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = getVisitState(visit);
  const isOwnLead = visit.clientPhone !== null;
  const openLead = (): void => navigation.navigate('LeadDetail', { leadId: visit.leadId });
  const cancellationMessage = visit.isCancellable
    ? t('visit.cancellableUntil', { time: formatDayAndTime(visit.cancellableUntil) })
    : t('errors.cancellation_deadline_passed');

  return (
    <>
      <Notice
        tone={VISIT_STATE_TONES[state]}
        icon={state === 'booked' || state === 'done' ? CircleCheck : undefined}
        title={t(`visit.state.${state}`)}
        message={t(`visit.stateMessage.${state}`)}
      />
      <VisitProjectCard
        name={visit.project.name}
        photoUrl={visit.photoUrl}
        subtitle={visit.project.city}
        onPress={() => navigation.navigate('ProjectDetail', { projectId: visit.project.id })}
      />
      <VisitRows
        slot={visit}
        client={{ name: visit.clientName, phone: visit.clientPhone }}
        onPressClient={isOwnLead ? openLead : undefined}
      />
      {visit.reminderDueAt !== null && (
        <VisitHint
          icon={Bell}
          message={t('visit.reminderAt', { time: formatDayAndTime(visit.reminderDueAt) })}
        />
      )}
      {visit.isUpcoming && <VisitHint message={cancellationMessage} />}
    </>
  );
}
