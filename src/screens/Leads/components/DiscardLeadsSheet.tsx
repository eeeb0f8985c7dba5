import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useLeadQueue } from '@/contexts/LeadQueueContext';

interface DiscardLeadsSheetProps {
  title: string;
  leadIds: string[];
  onDiscarded: () => void;
  onClose: () => void;
}

export function DiscardLeadsSheet({
  title,
  leadIds,
  onDiscarded,
  onClose,
}: DiscardLeadsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { discardLeads } = useLeadQueue();
  const discardMutation = useMutation({ mutationFn: discardLeads, onSuccess: () => onDiscarded() });
  return (
    <ConfirmSheet
      title={title}
      message={t('leadQueue.discardMessage')}
      confirmLabel={t('leadQueue.discard')}
      isDestructive
      mutation={discardMutation}
      onConfirm={() => discardMutation.mutate(leadIds)}
      onClose={onClose}
    />
  );
}
