import type { DealDetail } from '@moftah/api-client';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { isolateDirection } from '@/lib/text';

export function DealNotices({ deal }: { deal: DealDetail }): ReactNode {
  const { t } = useTranslation();
  const { unitConflict } = deal.actions;
  return (
    <>
      {deal.stage === 'cancelled' && (
        <Notice
          tone="danger"
          title={t('cancelDeal.noticeTitle')}
          message={isolateDirection(deal.cancellationReason ?? t('cancelDeal.noReason'))}
        />
      )}
      {unitConflict && (
        <Notice
          tone={unitConflict === 'held' ? 'danger' : 'warning'}
          title={t(`deal.unitConflict.${unitConflict}.title`)}
          message={t(`deal.unitConflict.${unitConflict}.message`)}
        />
      )}
      {!deal.isOwner && (
        <Notice
          tone="partner"
          icon={Handshake}
          message={t('deal.partnerView', { name: deal.owner.fullName })}
        />
      )}
    </>
  );
}
