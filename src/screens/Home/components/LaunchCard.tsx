import type { ProjectSummary } from '@moftah/api-client';
import { LinearGradient } from 'expo-linear-gradient';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Photo } from '@/components/Photo';
import { CommissionBadge } from '@/components/projects/CommissionBadge';
import { Touchable } from '@/components/Touchable';
import { countDaysFromToday, formatDay } from '@/lib/dates';
import { formatStartingPrice } from '@/lib/projects';
import { colors, globalStyles, radius, spacing } from '@/theme';

export const LAUNCH_CARD_HEIGHT = 196;

interface LaunchCardProps {
  launch: ProjectSummary;
  width: number;
  onPress: () => void;
}

export function LaunchCard({ launch, width, onPress }: LaunchCardProps): ReactNode {
  const { t } = useTranslation();
  const { launchedAt } = launch;

  return (
    <Touchable onPress={onPress} style={{ width }}>
      <Photo url={launch.thumbnailUrl} style={styles.photo}>
        <LinearGradient
          colors={[colors.overlay.transparent, colors.overlay.strong]}
          locations={[0.3, 0.82]}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.line}>
          {launchedAt && (
            <Badge
              tone="launch"
              icon={Flame}
              label={
                countDaysFromToday(launchedAt) === 0
                  ? t('home.launches.newToday')
                  : formatDay(launchedAt)
              }
            />
          )}
          <CommissionBadge rate={launch.commissionRate} />
        </View>
        <View>
          <AppText variant="headline" color="inverse" numberOfLines={2}>
            {launch.name}
          </AppText>
          <View style={styles.line}>
            <AppText
              variant="caption"
              color="inverse"
              numberOfLines={1}
              style={globalStyles.shrink}
            >
              {launch.developer.name}
            </AppText>
            <AppText variant="caption" weight="bold" color="inverse">
              {formatStartingPrice(launch)}
            </AppText>
          </View>
        </View>
      </Photo>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: {
    flexGrow: 1,
    minHeight: LAUNCH_CARD_HEIGHT,
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: spacing.md + spacing.xxs,
    borderRadius: radius.hero,
    // The white text needs a dark background without a photo too.
    backgroundColor: colors.primary.default,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    columnGap: spacing.md,
  },
});
