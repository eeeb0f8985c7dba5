import type { HomeSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Overline } from '@/components/Overline';
import { Touchable } from '@/components/Touchable';
import { formatEgp, formatNumber } from '@/lib/numbers';
import { colors, globalStyles, radius, spacing } from '@/theme';

const MIN_SIDE_BY_SIDE_WIDTH = 360;
// An amount of seven digits or more needs a smaller type size beside the count cards.
const LONG_AMOUNT_EGP = 1_000_000;

export function KpiCards({ home }: { home: HomeSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
  const { pendingPayoutEgp, invoicedPayoutEgp } = home;
  const invoicedPercent = pendingPayoutEgp > 0 ? (100 * invoicedPayoutEgp) / pendingPayoutEgp : 0;

  return (
    <View style={[styles.cards, isSideBySide && styles.horizontal]}>
      <Touchable
        onPress={() => navigation.navigate('Earnings')}
        style={[styles.payoutCard, isSideBySide && globalStyles.fill]}
      >
        <View style={globalStyles.rowBetween}>
          <Overline color="inverseSecondary">{t('home.pendingPayout')}</Overline>
          <Icon icon={Wallet} size={18} color={colors.text.inverseSecondary} />
        </View>
        <AppText
          variant={isSideBySide && pendingPayoutEgp >= LONG_AMOUNT_EGP ? 'headline' : 'amount'}
          color="inverse"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatEgp(pendingPayoutEgp)}
        </AppText>
        <View style={styles.progressTrack}>
          <View style={[styles.progressFill, { width: `${invoicedPercent}%` }]} />
        </View>
        <AppText variant="footnote" color="inverseSecondary">
          {pendingPayoutEgp > 0
            ? t('home.invoiced', { amount: formatEgp(invoicedPayoutEgp) })
            : t('home.noPendingPayout')}
        </AppText>
      </Touchable>
      <View style={[styles.countCards, isSideBySide ? styles.countColumn : styles.horizontal]}>
        <CountCard
          icon={Users}
          count={home.openLeadCount}
          label={t('home.openLeads')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Leads', params: { filter: 'all' } })
          }
        />
        <CountCard
          icon={BriefcaseBusiness}
          count={home.activeDealCount}
          label={t('home.activeDeals')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Deals' })}
        />
      </View>
    </View>
  );
}

interface CountCardProps {
  icon: LucideIcon;
  count: number;
  label: string;
  onPress: () => void;
}

function CountCard({ icon, count, label, onPress }: CountCardProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.countCard}>
      <View style={globalStyles.shrink}>
        <AppText variant="headline">{formatNumber(count)}</AppText>
        <AppText variant="footnote" color="secondary">
          {label}
        </AppText>
      </View>
      <Icon icon={icon} size={18} color={colors.text.brand} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, marginTop: spacing.xs },
  horizontal: { flexDirection: 'row' },
  payoutCard: {
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primary.default,
  },
  progressTrack: {
    height: 5,
    flexDirection: 'row',
    borderRadius: radius.full,
    backgroundColor: colors.overlay.lightBorder,
  },
  progressFill: { borderRadius: radius.full, backgroundColor: colors.accent.gold },
  countCards: { gap: spacing.sm },
  countColumn: { width: '36%' },
  countCard: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
