import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/theme';

interface CredentialsLayoutProps extends PropsWithChildren {
  title: string;
  illustration: ReactNode;
  headline: string;
  message: string;
  footer: ReactNode;
}

/** The frame of the sign-in and password screens. */
export function CredentialsLayout({
  title,
  illustration,
  headline,
  message,
  footer,
  children,
}: CredentialsLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={footer}
      offlineMessage={t('errors.network_error')}
    >
      <ScreenScrollView>
        <View style={styles.introduction}>
          {illustration}
          <AppText variant="headline" align="center">
            {headline}
          </AppText>
          <AppText color="secondary" align="center">
            {message}
          </AppText>
        </View>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
