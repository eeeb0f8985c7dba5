import type { UnitSummary } from '@moftah/api-client';
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';

import { PagedList } from '@/components/PagedList';
import { CardListSkeleton } from '@/components/Skeleton';
import type { useUnits } from '@/queries/units';

import { UNIT_THUMBNAIL_SIZE, UnitCard } from './UnitCard';

interface UnitListProps {
  query: ReturnType<typeof useUnits>;
  header?: ReactElement;
  emptyState: ReactElement;
  scrollResetKey: string;
  bottomInset?: number;
  onPressUnit: (unit: UnitSummary) => void;
}

export function UnitList({
  query,
  header,
  emptyState,
  scrollResetKey,
  bottomInset,
  onPressUnit,
}: UnitListProps): ReactNode {
  const developers = useMemo(
    () => query.data?.pages.flatMap((page) => page.developers) ?? [],
    [query.data],
  );
  const renderUnit = useCallback(
    (unit: UnitSummary) => (
      <UnitCard
        unit={unit}
        developer={developers.find((developer) => developer.id === unit.developerId)}
        onPress={onPressUnit}
      />
    ),
    [developers, onPressUnit],
  );

  return (
    <PagedList
      query={query}
      header={header}
      emptyState={emptyState}
      scrollResetKey={scrollResetKey}
      bottomInset={bottomInset}
      skeleton={<CardListSkeleton imageSize={UNIT_THUMBNAIL_SIZE} />}
      renderItem={renderUnit}
    />
  );
}
