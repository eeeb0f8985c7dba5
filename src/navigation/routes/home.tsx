import { Stack } from '@/navigation/Stack';
import { NotificationSettingsScreen } from '@/screens/Notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '@/screens/Notifications/NotificationsScreen';
import { SearchScreen } from '@/screens/Search/SearchScreen';

export type HomeParamList = {
  Search: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const homeRoutes = (
  <>
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </>
);
