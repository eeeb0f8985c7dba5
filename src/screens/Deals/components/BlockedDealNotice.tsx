import { getErrorCode } from '@moftah/api-client';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { getErrorMessage } from '@/lib/errors';

export function BlockedDealNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  return getErrorCode(error) === 'cil_conflict' ? (
    <Notice
      tone="danger"
      icon={ShieldAlert}
      title={t('registerCil.conflictTitle')}
      message={t('startDeal.protectedMessage')}
    />
  ) : (
    <Notice tone="danger" title={t('startDeal.blockedTitle')} message={getErrorMessage(error)} />
  );
}
