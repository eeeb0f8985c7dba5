import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { flattenPages, type PagedQuery } from '@/lib/paging';

interface PagedRowGroupProps<Item> {
  query: PagedQuery<Item>;
  /** Returns a row with a key. */
  renderItem: (item: Item) => ReactElement;
}

/** The loaded pages of one section of a scrolling screen, and a button for the next page. */
export function PagedRowGroup<Item>({ query, renderItem }: PagedRowGroupProps<Item>): ReactNode {
  const { t } = useTranslation();
  const items = flattenPages(query.data);
  if (items.length === 0) return null;

  return (
    <>
      <RowGroup>{items.map(renderItem)}</RowGroup>
      {query.hasNextPage && (
        <Button
          label={t('lead.showOlder')}
          variant="subtle"
          size="compact"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
