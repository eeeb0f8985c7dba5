import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/ButtonRow';
import { QueryFallback } from '@/components/QueryView';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getAccessibleData } from '@/lib/queryData';
import { formatQuoteNumber } from '@/lib/quotes';
import type { ScreenProps } from '@/navigation/types';
import { useQuote } from '@/queries/quotes';

import { DocumentSkeleton } from './components/DocumentSkeleton';
import { QuoteMenu } from './components/QuoteMenu';
import { QuotePreview } from './components/QuotePreview';
import { useQuoteSharing } from './hooks/useQuoteSharing';

export function QuoteDetailScreen({ route }: ScreenProps<'QuoteDetail'>): ReactNode {
  const { t } = useTranslation();
  const quoteQuery = useQuote(route.params.quoteId);
  const quote = getAccessibleData(quoteQuery);
  const sharing = useQuoteSharing(quote);
  const title = quote
    ? t('quote.numberedTitle', { number: formatQuoteNumber(quote) })
    : t('quote.title');

  return (
    <Screen
      header={
        <ScreenHeader title={title} trailing={quote && <QuoteMenu quote={quote} title={title} />} />
      }
      footer={
        sharing.messageAction && (
          <ButtonRow buttons={[sharing.messageAction, sharing.shareAction]} />
        )
      }
    >
      {quote ? (
        <QuotePreview quote={quote} sharing={sharing} />
      ) : (
        <ScreenScrollView>
          <QueryFallback query={quoteQuery} skeleton={<DocumentSkeleton />} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
