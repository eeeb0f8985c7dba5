import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { EmptyState } from './EmptyState';

export function AppErrorBoundary({ children }: PropsWithChildren): ReactNode {
  // After an error at startup, the splash screen would cover the fallback.
  return (
    <ErrorBoundary FallbackComponent={CrashFallback} onError={SplashScreen.hide}>
      {children}
    </ErrorBoundary>
  );
}

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.tryAgain'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.background.screen,
  },
});
