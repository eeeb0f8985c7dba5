import type { ProjectDetail, UnitType } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';

import type { ScreenProps } from '@/navigation/types';

/** Returns a function that opens Inventory on the available units of project, or of one type. */
export function useOpenProjectUnits({ id, name }: ProjectDetail): (type?: UnitType) => void {
  const navigation = useNavigation<ScreenProps<'ProjectDetail'>['navigation']>();
  return (type) =>
    navigation.popTo('Tabs', {
      screen: 'Inventory',
      params: { unitFilters: { project: { id, name }, type: type && [type] } },
    });
}
