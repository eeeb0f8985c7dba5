import { Stack } from '@/navigation/Stack';
import { ChangePasswordScreen } from '@/screens/Profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/Profile/DeleteAccountScreen';
import { FirmLogoScreen } from '@/screens/Profile/FirmLogoScreen';
import { ProfileDetailsScreen } from '@/screens/Profile/ProfileDetailsScreen';
import { ProfileScreen } from '@/screens/Profile/ProfileScreen';

export type ProfileParamList = {
  Profile: undefined;
  ProfileDetails: undefined;
  FirmLogo: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const profileRoutes = (
  <>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ProfileDetails" component={ProfileDetailsScreen} />
    <Stack.Screen name="FirmLogo" component={FirmLogoScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
