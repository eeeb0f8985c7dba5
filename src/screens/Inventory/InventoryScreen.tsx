import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClientModeButton } from '@/components/clientMode/ClientModeButton';
import { ClientModeHeader } from '@/components/clientMode/ClientModeHeader';
import { ListToolbar, Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabHeader } from '@/components/TabHeader';
import { useClientMode } from '@/contexts/ClientModeContext';
import type { TabScreenProps } from '@/navigation/types';
import { globalStyles } from '@/theme';

import { CatalogSegment } from './components/CatalogSegment';
import { UnitsSegment } from './components/UnitsSegment';
import { useInventoryState } from './hooks/useInventoryState';

export function InventoryScreen({ route }: TabScreenProps<'Inventory'>): ReactNode {
  const { t } = useTranslation();
  const { isClientMode } = useClientMode();
  const { state, updateState } = useInventoryState(route.params);
  const Segment = state.segment === 'units' ? UnitsSegment : CatalogSegment;

  return (
    <Screen
      header={isClientMode ? <ClientModeHeader /> : <TabHeader title={t('tabs.Inventory')} />}
    >
      <ListToolbar>
        <View style={globalStyles.row}>
          <View style={globalStyles.fill}>
            <SegmentedControl
              options={[
                { value: 'units', label: t('inventory.units') },
                { value: 'catalog', label: t('inventory.catalog') },
              ]}
              value={state.segment}
              onChange={(segment) => updateState({ segment })}
            />
          </View>
          {!isClientMode && <ClientModeButton />}
        </View>
      </ListToolbar>
      <Segment state={state} updateState={updateState} />
    </Screen>
  );
}
