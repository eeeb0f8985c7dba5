import type { QuoteSummary } from '@moftah/api-client';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoSearchResults } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { ListToolbar, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { CardListSkeleton } from '@/components/Skeleton';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ScreenProps } from '@/navigation/types';
import { useQuotes } from '@/queries/quotes';

import { QUOTE_THUMBNAIL_SIZE, QuoteCard } from './components/QuoteCard';

export function MyQuotesScreen({ navigation }: ScreenProps<'MyQuotes'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText);
  const quotesQuery = useQuotes(searchQuery);
  const createAction = {
    label: t('createQuote.title'),
    onPress: () => navigation.navigate('CreateQuote', {}),
  };

  const emptyState = searchQuery ? (
    <NoSearchResults onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon={FileText}
      title={t('myQuotes.emptyTitle')}
      message={t('myQuotes.emptyMessage')}
      action={createAction}
    />
  );

  const renderQuote = useCallback(
    (quote: QuoteSummary) => (
      <QuoteCard
        quote={quote}
        onPress={() => navigation.navigate('QuoteDetail', { quoteId: quote.id })}
      />
    ),
    [navigation],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('myQuotes.title')}
          trailing={<IconButton icon={Plus} variant="secondary" {...createAction} />}
        />
      }
    >
      <ListToolbar>
        <SearchField
          label={t('myQuotes.searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
      </ListToolbar>
      <PagedList
        scrollResetKey={searchQuery}
        query={quotesQuery}
        emptyState={emptyState}
        skeleton={<CardListSkeleton imageSize={QUOTE_THUMBNAIL_SIZE} />}
        renderItem={renderQuote}
      />
    </Screen>
  );
}
