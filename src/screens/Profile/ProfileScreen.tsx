import Constants from 'expo-constants';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Wallet from 'lucide-react-native/icons/wallet';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { Overline } from '@/components/Overline';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SupportRow } from '@/components/SupportRow';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { DeletionRequestNotice } from './components/DeletionRequestNotice';
import { LanguageRow } from './components/LanguageRow';
import { MemberCard } from './components/MemberCard';
import { SignOutRow } from './components/SignOutRow';

const ROUTE_LINKS = {
  Earnings: { icon: Wallet, titleKey: 'earnings.title' },
  MyQuotes: { icon: FileText, titleKey: 'myQuotes.title' },
  MyVisits: { icon: CalendarCheck, titleKey: 'myVisits.title' },
  MyCils: { icon: ShieldCheck, titleKey: 'myCils.title' },
  ProfileDetails: { icon: UserRound, titleKey: 'profile.routes.ProfileDetails' },
  FirmLogo: { icon: ImageIcon, titleKey: 'profile.routes.FirmLogo' },
  NotificationSettings: { icon: Bell, titleKey: 'push.settingsTitle' },
  ChangePassword: { icon: LockKeyhole, titleKey: 'profile.routes.ChangePassword' },
  DeleteAccount: { icon: UserRoundX, titleKey: 'profile.routes.DeleteAccount' },
} as const;

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();

  function renderLink(routeName: keyof typeof ROUTE_LINKS): ReactNode {
    const { icon, titleKey } = ROUTE_LINKS[routeName];
    return (
      <MenuRow icon={icon} title={t(titleKey)} onPress={() => navigation.navigate(routeName)} />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />}>
      <ScreenScrollView>
        <MemberCard />
        <DeletionRequestNotice />
        <MenuSection title={t('profile.workSection')}>
          {renderLink('Earnings')}
          {renderLink('MyQuotes')}
          {renderLink('MyVisits')}
          {renderLink('MyCils')}
        </MenuSection>
        <MenuSection title={t('profile.settingsSection')}>
          {renderLink('ProfileDetails')}
          {renderLink('FirmLogo')}
          {renderLink('NotificationSettings')}
          <LanguageRow />
        </MenuSection>
        <MenuSection title={t('profile.accountSection')}>
          <SupportRow />
          {renderLink('ChangePassword')}
          {renderLink('DeleteAccount')}
          <SignOutRow />
        </MenuSection>
        <AppText variant="caption" color="secondary" align="center">
          {t('profile.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

function MenuSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <Overline role="heading">{title}</Overline>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
