import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListToolbar, Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabHeader } from '@/components/TabHeader';
import type { TabScreenProps } from '@/navigation/types';

import { CatalogSegment } from './components/CatalogSegment';
import { UnitsSegment } from './components/UnitsSegment';
import { useInventoryState } from './hooks/useInventoryState';

export function InventoryScreen({ route }: TabScreenProps<'Inventory'>): ReactNode {
  const { t } = useTranslation();
  const { state, updateState } = useInventoryState(route.params);
  const Segment = state.segment === 'units' ? UnitsSegment : CatalogSegment;

  return (
    <Screen header={<TabHeader title={t('tabs.Inventory')} />}>
      <ListToolbar>
        <SegmentedControl
          options={[
            { value: 'units', label: t('inventory.units') },
            { value: 'catalog', label: t('inventory.catalog') },
          ]}
          value={state.segment}
          onChange={(segment) => updateState({ segment })}
        />
      </ListToolbar>
      <Segment state={state} updateState={updateState} />
    </Screen>
  );
}
