import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useLeadQueue } from '@/contexts/LeadQueueContext';

import { DiscardLeadsSheet } from './DiscardLeadsSheet';

export function UnreadableLeadsNotice(): ReactNode {
  const { t } = useTranslation();
  const { unreadableLeadIds } = useLeadQueue();
  const [isDiscarding, setIsDiscarding] = useState(false);
  if (unreadableLeadIds.length === 0) return null;

  return (
    <Notice tone="warning" message={t('leadQueue.unreadable', { count: unreadableLeadIds.length })}>
      <TextButton
        label={t('leadQueue.discard')}
        color="danger"
        onPress={() => setIsDiscarding(true)}
      />
      {isDiscarding && (
        <DiscardLeadsSheet
          title={t('leadQueue.discardUnreadableTitle')}
          leadIds={unreadableLeadIds}
          onDiscarded={() => setIsDiscarding(false)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Notice>
  );
}
