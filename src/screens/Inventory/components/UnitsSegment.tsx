import type { UnitSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HiddenFromClient } from '@/components/clientMode/HiddenFromClient';
import { EmptyState, NoSearchResults } from '@/components/EmptyState';
import { FLOATING_BUTTON_INSET } from '@/components/FloatingButton';
import { IconButton } from '@/components/IconButton';
import { ListToolbar } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { UnitList } from '@/components/units/UnitList';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { buildUnitParams } from '@/lib/unitFilters';
import { useUnits } from '@/queries/units';
import { globalStyles } from '@/theme';

import { ActiveFilterChips } from '../filters/ActiveFilterChips';
import { FilterSheet } from '../filters/FilterSheet';
import { DEFAULT_UNIT_SORT, type InventoryStore } from '../hooks/useInventoryState';
import { SaveSearchBar } from './SaveSearchBar';
import { UnitResultsBar } from './UnitResultsBar';

export function UnitsSegment({ state, updateState }: InventoryStore): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appliedSearchText = useDebouncedValue(state.searchText);
  const params = {
    ...buildUnitParams(state.unitFilters, appliedSearchText),
    sort: state.unitSort === DEFAULT_UNIT_SORT ? undefined : state.unitSort,
  };
  const unitsQuery = useUnits(params);
  const hasFilters = Object.keys(state.unitFilters).length > 0;
  const isFiltered = hasFilters || state.searchText.trim() !== '';
  const leadId = state.lead?.id;
  const openUnit = useCallback(
    (unit: UnitSummary) =>
      navigation.navigate('UnitDetail', { unitId: unit.id, planId: unit.matchingPlan?.id, leadId }),
    [navigation, leadId],
  );

  return (
    <>
      <ListToolbar>
        <View style={globalStyles.row}>
          <SearchField
            label={t('inventory.searchPlaceholder')}
            value={state.searchText}
            onChange={(searchText) => updateState({ searchText })}
            style={globalStyles.fill}
          />
          <IconButton
            icon={SlidersHorizontal}
            label={t('filters.title')}
            variant="primary"
            onPress={() => updateState({ filterScope: 'all' })}
          />
        </View>
      </ListToolbar>
      <UnitList
        scrollResetKey={JSON.stringify(params)}
        query={unitsQuery}
        header={
          <>
            <ActiveFilterChips
              filters={state.unitFilters}
              onChange={(unitFilters) => updateState({ unitFilters })}
              onAddPaymentLimits={() => updateState({ filterScope: 'payments' })}
            />
            <UnitResultsBar
              query={unitsQuery}
              sort={state.unitSort}
              onChangeSort={(unitSort) => updateState({ unitSort })}
            />
          </>
        }
        emptyState={
          <NoUnits
            hasFilters={hasFilters}
            hasSearchText={appliedSearchText !== ''}
            updateState={updateState}
          />
        }
        bottomInset={FLOATING_BUTTON_INSET}
        onPressUnit={openUnit}
      />
      <HiddenFromClient>
        <SaveSearchBar
          filters={isFiltered ? buildUnitParams(state.unitFilters, state.searchText) : null}
          lead={state.lead}
          onClearLead={() => updateState({ lead: undefined })}
        />
      </HiddenFromClient>
      {state.filterScope && (
        <FilterSheet
          scope={state.filterScope}
          filters={state.unitFilters}
          searchText={state.searchText}
          onApply={(unitFilters) => updateState({ unitFilters })}
          onClose={() => updateState({ filterScope: null })}
        />
      )}
    </>
  );
}

interface NoUnitsProps extends Pick<InventoryStore, 'updateState'> {
  hasFilters: boolean;
  hasSearchText: boolean;
}

function NoUnits({ hasFilters, hasSearchText, updateState }: NoUnitsProps): ReactNode {
  const { t } = useTranslation();
  const clearFilters = (): void => updateState({ searchText: '', unitFilters: {} });

  if (hasFilters) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('inventory.noResultsTitle')}
        message={t('inventory.noResultsMessage')}
        action={{ label: t('common.clearFilters'), variant: 'outline', onPress: clearFilters }}
      />
    );
  }
  if (hasSearchText) return <NoSearchResults onClear={clearFilters} />;
  return (
    <EmptyState
      icon={BuildingComplex}
      title={t('inventory.emptyTitle')}
      message={t('inventory.emptyMessage')}
      action={{
        label: t('inventory.browseCatalog'),
        onPress: () => updateState({ segment: 'catalog' }),
      }}
    />
  );
}
