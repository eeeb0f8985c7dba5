import { getErrorCode } from '@moftah/api-client';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const code = getErrorCode(error);

  if (code === 'not_found') {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('common.notFoundTitle')}
        message={getErrorMessage(error)}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title={t('common.loadFailedTitle')}
      message={code === 'network_error' ? t('common.loadFailedMessage') : getErrorMessage(error)}
      action={{ label: t('common.tryAgain'), variant: 'outline', onPress: onRetry }}
    />
  );
}
