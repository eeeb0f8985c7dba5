import { Stack } from '@/navigation/Stack';
import { SignInScreen } from '@/screens/Access/SignInScreen';
import { WelcomeScreen } from '@/screens/Access/WelcomeScreen';

export type AccessParamList = {
  Welcome: undefined;
  SignIn: undefined;
};

export const accessRoutes = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </>
);
