import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useQueryClient } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import Handshake from 'lucide-react-native/icons/handshake';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClientModeBar } from '@/components/clientMode/ClientModeBar';
import { Icon } from '@/components/Icon';
import { useClientMode } from '@/contexts/ClientModeContext';
import { STALE_TIME_MS } from '@/lib/queryClient';
import type { RootKey } from '@/queries/rootKeys';
import { DealsScreen } from '@/screens/Deals/DealsScreen';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { InventoryScreen } from '@/screens/Inventory/InventoryScreen';
import { LeadsScreen } from '@/screens/Leads/LeadsScreen';
import { NetworkScreen } from '@/screens/Network/NetworkScreen';
import { colors, fontFamilies, typography } from '@/theme';

import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Inventory: BuildingComplex,
  Leads: Users,
  Deals: BriefcaseBusiness,
  Network: Handshake,
};

const TAB_RESOURCES: Record<keyof TabParamList, RootKey[]> = {
  Home: ['home'],
  Inventory: ['units', 'projects'],
  Leads: ['leads'],
  Deals: ['deals'],
  Network: ['offers'],
};

const Tab = createBottomTabNavigator<TabParamList>();

export function MemberTabs(): ReactNode {
  const { t } = useTranslation();
  const { isClientMode } = useClientMode();
  const insets = useSafeAreaInsets();
  const queryClient = useQueryClient();

  /** Tabs stay mounted, and no event announces a sheet sync or another member's offer. */
  function refetchStaleQueries(tabName: keyof TabParamList): void {
    for (const resource of TAB_RESOURCES[tabName]) {
      void queryClient.refetchQueries({
        queryKey: [resource],
        type: 'active',
        predicate: (query) => query.isStaleByTime(STALE_TIME_MS),
      });
    }
  }

  return (
    <Tab.Navigator
      tabBar={(tabBarProps) =>
        isClientMode ? <ClientModeBar /> : <BottomTabBar {...tabBarProps} />
      }
      screenListeners={({ route }) => ({ tabPress: () => refetchStaleQueries(route.name) })}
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
      {!isClientMode && <Tab.Screen name="Home" component={HomeScreen} />}
      <Tab.Screen name="Inventory" component={InventoryScreen} />
      {!isClientMode && (
        <>
          <Tab.Screen name="Leads" component={LeadsScreen} />
          <Tab.Screen name="Deals" component={DealsScreen} />
          <Tab.Screen name="Network" component={NetworkScreen} />
        </>
      )}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // The navigator's default fontWeight would make Android fall back to the system font.
  label: { ...typography.label, fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
});
