import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import welcomeImage from '@assets/welcome.webp';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Notice } from '@/components/Notice';
import { SupportButton } from '@/components/SupportButton';
import { useSession } from '@/contexts/SessionContext';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { translateErrorCode } from '@/lib/errors';
import type { ScreenProps } from '@/navigation/types';
import { colors, globalStyles, spacing } from '@/theme';

import { ApplicationEntry } from './components/ApplicationEntry';
import { LanguageToggle } from './components/LanguageToggle';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { terminationCode } = useSession();
  const isFocused = useIsFocused();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Image source={welcomeImage} style={styles.backdrop} />
      <LinearGradient
        colors={[colors.overlay.backdrop, colors.overlay.transparent, colors.background.inverse]}
        locations={isNarrowWindow ? [0, 0.2, 0.85] : [0, 0.3, 0.98]}
        style={styles.backdrop}
      />
      <SafeAreaView style={globalStyles.fill}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Logo size={44} />
            <AppText variant="headline" color="inverse" style={globalStyles.fill}>
              {t('common.appName')}
            </AppText>
            <LanguageToggle />
          </View>
          <View style={globalStyles.stack}>
            <AppText role="heading" variant={isNarrowWindow ? 'amount' : 'display'} color="inverse">
              {t('welcome.headline')}
            </AppText>
            <AppText color="inverseSecondary" style={styles.message}>
              {t('welcome.message')}
            </AppText>
            {terminationCode !== null && (
              <Notice tone="warning" message={translateErrorCode(terminationCode)}>
                {terminationCode === 'access_not_active' && <SupportButton />}
              </Notice>
            )}
            <Button
              label={t('signIn.title')}
              variant="surface"
              onPress={() => navigation.navigate('SignIn')}
            />
            <ApplicationEntry />
          </View>
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background.inverse },
  backdrop: { position: 'absolute', width: '100%', height: '72%' },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xl, padding: spacing.xl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { marginBottom: spacing.md, fontSize: 16, lineHeight: 24 },
});
