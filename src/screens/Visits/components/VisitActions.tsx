import type { VisitSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useContactLinks } from '@/hooks/useContactLinks';
import { formatTime, formatWeekdayAndDate } from '@/lib/dates';

import { CancelVisitSheet } from './CancelVisitSheet';

export function VisitActions({ visit }: { visit: VisitSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openWhatsApp } = useContactLinks();
  const [isCancelling, setIsCancelling] = useState(false);

  function sendDetails(): void {
    const message = t('visit.whatsAppMessage', {
      client: visit.clientName,
      project: visit.project.name,
      date: formatWeekdayAndDate(visit.startsAt),
      time: formatTime(visit.startsAt),
      meetingPoint: visit.meetingPoint,
    });
    openWhatsApp(visit.clientPhone, message);
  }

  function startNewBooking(): void {
    const leadId = visit.clientPhone === null ? undefined : visit.leadId;
    navigation.navigate('BookVisit', { projectId: visit.project.id, leadId });
  }

  return (
    <>
      {visit.isUpcoming ? (
        <Button label={t('visit.sendDetails')} icon={MessageCircle} onPress={sendDetails} />
      ) : (
        <Button label={t('visit.bookAgain')} onPress={startNewBooking} />
      )}
      {visit.isCancellable && (
        <Button label={t('visit.cancel')} variant="outline" onPress={() => setIsCancelling(true)} />
      )}
      {isCancelling && <CancelVisitSheet visit={visit} onClose={() => setIsCancelling(false)} />}
    </>
  );
}
