import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAccessibleData } from '@/lib/queryData';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { CardListSkeleton } from './Skeleton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  /** Replaces the query's refetch. */
  onRetry?: () => unknown;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <CardListSkeleton />,
  onRetry = query.refetch,
}: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={onRetry} />;
  }
  return skeleton;
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders children with the query's data, cached or fresh, or else the query's state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const data = getAccessibleData(query);
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}
