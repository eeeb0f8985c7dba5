import { getErrorStatus } from '@moftah/api-client';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/Screen';
import { getErrorMessage } from '@/lib/errors';

import type { QuoteStep } from '../hooks/useQuoteWizard';
import { DocumentSkeleton } from './DocumentSkeleton';

interface QuoteRequestStatusProps {
  error: Error | null;
  onRetry: () => void;
  onEditStep: (step: QuoteStep) => void;
}

/** The preview step while the quote is being created, or after that has failed. */
export function QuoteRequestStatus({
  error,
  onRetry,
  onEditStep,
}: QuoteRequestStatusProps): ReactNode {
  const { t } = useTranslation();

  function getRecoveryAction(): ButtonProps {
    switch (getErrorStatus(error)) {
      case 409:
        return { label: t('createQuote.chooseAnotherUnit'), onPress: () => onEditStep('unit') };
      case 404:
        return { label: t('createQuote.chooseAnotherPlan'), onPress: () => onEditStep('plan') };
      default:
        return { label: t('common.tryAgain'), onPress: onRetry };
    }
  }

  return (
    <ScreenScrollView>
      {error ? (
        <EmptyState
          icon={FileX}
          tone="danger"
          title={t('createQuote.failedTitle')}
          message={getErrorMessage(error)}
          action={{ variant: 'outline', ...getRecoveryAction() }}
        />
      ) : (
        <DocumentSkeleton />
      )}
    </ScreenScrollView>
  );
}
