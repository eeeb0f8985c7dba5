import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { InventoryScreen } from '@/screens/Inventory/InventoryScreen';
import { colors, fontFamilies, typography } from '@/theme';

import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Inventory: BuildingComplex,
};

const Tab = createBottomTabNavigator<TabParamList>();

export function MemberTabs(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarIcon: ({ color }) => <Icon icon={TAB_ICONS[route.name]} size={22} color={color} />,
        tabBarActiveTintColor: colors.text.brand,
        tabBarInactiveTintColor: colors.text.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      })}
    >
      <Tab.Screen name="Inventory" component={InventoryScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // The navigator's default fontWeight would make Android fall back to the system font.
  label: { ...typography.label, fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
});
