import type { ApplicationReceipt } from '@moftah/api-client';

import { Stack } from '@/navigation/Stack';
import { ApplicationStatusScreen } from '@/screens/Access/ApplicationStatusScreen';
import { ApplyScreen } from '@/screens/Access/ApplyScreen';
import { ResetPasswordScreen } from '@/screens/Access/ResetPasswordScreen';
import { SetPasswordScreen } from '@/screens/Access/SetPasswordScreen';
import { SignInScreen } from '@/screens/Access/SignInScreen';
import { WelcomeScreen } from '@/screens/Access/WelcomeScreen';

export type AccessParamList = {
  Welcome: undefined;
  SignIn: undefined;
  ResetPassword: { email: string };
  SetPassword: { email: string; purpose: 'invitation' | 'reset' };
  /** The params prefill the form after a rejection. */
  Apply: Pick<ApplicationReceipt, 'type' | 'fullName' | 'email'> | undefined;
  ApplicationStatus: { application: ApplicationReceipt };
};

export const accessRoutes = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
    <Stack.Screen name="Apply" component={ApplyScreen} />
    <Stack.Screen name="ApplicationStatus" component={ApplicationStatusScreen} />
  </>
);
