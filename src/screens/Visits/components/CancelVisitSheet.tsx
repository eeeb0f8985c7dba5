import type { VisitSummary } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useToast } from '@/contexts/ToastContext';
import { formatDayAndTime } from '@/lib/dates';
import { useCancelVisit } from '@/queries/visits';

interface CancelVisitSheetProps {
  visit: VisitSummary;
  onClose: () => void;
}

export function CancelVisitSheet({ visit, onClose }: CancelVisitSheetProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const cancelVisit = useCancelVisit();

  function submitCancellation(): void {
    cancelVisit.mutate(visit.id, {
      onSuccess() {
        toast.showSuccess(t('visit.cancelled'));
        onClose();
      },
    });
  }

  return (
    <ConfirmSheet
      title={t('visit.cancelTitle')}
      message={t('visit.cancelMessage', {
        client: visit.clientName,
        project: visit.project.name,
        time: formatDayAndTime(visit.startsAt),
      })}
      confirmLabel={t('visit.cancel')}
      dismissLabel={t('visit.keep')}
      isDestructive
      mutation={cancelVisit}
      onConfirm={submitCancellation}
      onClose={onClose}
    />
  );
}
