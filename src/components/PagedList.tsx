import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import { useEndReachedHandler } from '@/hooks/useEndReachedHandler';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { flattenPages, getDisplayableData, type PagedQuery } from '@/lib/paging';
import { colors, spacing } from '@/theme';

import { Button } from './Button';
import { GroupedRow } from './Card';
import { QueryFallback } from './QueryView';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Replaces the query's items, for a list that adds rows of its own. */
  items?: Item[];
  /** Must keep its identity (useCallback): a new function renders every row again. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  emptyState: ReactElement;
  skeleton?: ReactNode;
  header?: ReactElement;
  /** `cards` spaces the items apart; `grouped` draws them as the rows of one card. */
  layout?: 'cards' | 'grouped';
  bottomInset?: number;
  /** A new value scrolls to the top. Unlike `key`, it does not cancel a press on a row. */
  scrollResetKey?: string;
  /** Replaces the query's refetch, for a screen that refreshes more than the list. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list with infinite scroll, pull to refresh and every query state. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  emptyState,
  skeleton,
  header,
  layout = 'cards',
  bottomInset = spacing.lg,
  scrollResetKey,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactNode {
  const refreshProps = usePullToRefresh(onRefresh);
  const handleEndReached = useEndReachedHandler(query);
  const data = getDisplayableData(query);
  const isLoaded = data !== undefined && !query.isPlaceholderData;
  const rows = useMemo(() => items ?? flattenPages(data), [items, data]);
  const listRef = useRef<FlatList<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderRow: ListRenderItem<Item> = ({ item, index }) => (
    <PagedListRow
      item={item}
      previousItem={rows[index - 1]}
      isLast={index === rows.length - 1}
      layout={layout}
      renderItem={renderItem}
    />
  );

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        isLoaded ? (
          emptyState
        ) : (
          <QueryFallback query={query} skeleton={skeleton} onRetry={onRefresh} />
        )
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      {...refreshProps}
    />
  );
}

interface PagedListRowProps<Item> extends Pick<PagedListProps<Item>, 'layout' | 'renderItem'> {
  item: Item;
  previousItem: Item | undefined;
  isLast: boolean;
}

function PagedListRow<Item>({
  item,
  previousItem,
  isLast,
  layout,
  renderItem,
}: PagedListRowProps<Item>): ReactNode {
  const content = useMemo(() => renderItem(item, previousItem), [renderItem, item, previousItem]);
  const isFirst = previousItem === undefined;

  return layout === 'grouped' ? (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      {content}
    </GroupedRow>
  ) : (
    <View style={!isFirst && styles.spacedCard}>{content}</View>
  );
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.primary.default} style={styles.spacedCard} />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      label={t('common.tryAgain')}
      variant="outline"
      size="compact"
      onPress={query.fetchNextPage}
      style={styles.spacedCard}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  spacedCard: { marginTop: spacing.md },
});
