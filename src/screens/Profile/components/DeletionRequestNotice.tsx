import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useMember } from '@/contexts/SessionContext';
import { formatDate } from '@/lib/dates';

export function DeletionRequestNotice(): ReactNode {
  const { t } = useTranslation();
  const { deletionRequestedAt } = useMember();
  if (!deletionRequestedAt) return null;

  return (
    <Notice
      tone="warning"
      title={t('deleteAccount.requestedTitle')}
      message={t('deleteAccount.requestedMessage', { date: formatDate(deletionRequestedAt) })}
    />
  );
}
