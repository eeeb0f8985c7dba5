import type { ListUnitsParams, UnitSummary } from '@moftah/api-client';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListToolbar, Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { TabHeader } from '@/components/TabHeader';
import { UnitList } from '@/components/units/UnitList';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { formatUnitCount } from '@/lib/units';
import type { TabScreenProps } from '@/navigation/types';
import { useUnits } from '@/queries/units';
import { globalStyles } from '@/theme';

import { FilterSheet } from './components/FilterSheet';

export function InventoryScreen({ navigation }: TabScreenProps<'Inventory'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<ListUnitsParams>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const unitsQuery = useUnits({ ...filters, searchQuery: useDebouncedValue(searchText) });
  const totalCount = unitsQuery.data?.pages[0]?.totalCount ?? 0;

  const openUnit = useCallback(
    (unit: UnitSummary) => navigation.navigate('UnitDetail', { unitId: unit.id }),
    [navigation],
  );

  function clearFilters(): void {
    setSearchText('');
    setFilters({});
  }

  return (
    <Screen header={<TabHeader title={t('tabs.Inventory')} />}>
      <ListToolbar>
        <View style={globalStyles.row}>
          <SearchField
            label={t('inventory.searchPlaceholder')}
            value={searchText}
            onChange={setSearchText}
            style={globalStyles.fill}
          />
          <IconButton
            icon={SlidersHorizontal}
            label={t('filters.title')}
            variant="primary"
            onPress={() => setIsFilterSheetOpen(true)}
          />
        </View>
        {totalCount > 0 && (
          <AppText variant="caption" weight="semibold">
            {formatUnitCount(totalCount)}
          </AppText>
        )}
      </ListToolbar>
      <UnitList
        query={unitsQuery}
        onPressUnit={openUnit}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('inventory.noResultsTitle')}
            message={t('inventory.noResultsMessage')}
            action={{ label: t('common.clearFilters'), variant: 'outline', onPress: clearFilters }}
          />
        }
      />
      {isFilterSheetOpen && (
        <FilterSheet
          filters={filters}
          onApply={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
