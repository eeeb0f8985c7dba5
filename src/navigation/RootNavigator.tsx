import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ClientModeProvider } from '@/contexts/ClientModeContext';
import { useSession } from '@/contexts/SessionContext';
import { isRightToLeft } from '@/i18n';
import { colors } from '@/theme';

import { MemberNavigator } from './MemberNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary.default,
    background: colors.background.screen,
    border: colors.border.default,
  },
};

export function RootNavigator(): ReactNode {
  const { session } = useSession();
  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={isRightToLeft() ? 'rtl' : 'ltr'}
      onReady={SplashScreen.hide}
    >
      {session ? (
        <ClientModeProvider>
          <MemberNavigator />
        </ClientModeProvider>
      ) : (
        <SignedOutNavigator />
      )}
    </NavigationContainer>
  );
}
