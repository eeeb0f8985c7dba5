import type { DeveloperSummary, UnitSummary } from '@moftah/api-client';
import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card, Divider } from '@/components/Card';
import { HiddenFromClient } from '@/components/clientMode/HiddenFromClient';
import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/Photo';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { formatCompactNumber, formatEgp } from '@/lib/numbers';
import { isolateLeftToRight, joinParts } from '@/lib/text';
import { formatLabeledDelivery, formatSyncTime, formatUnitLayout, isStale } from '@/lib/units';
import { globalStyles, spacing } from '@/theme';

import { MatchingPlanSummary } from './MatchingPlanSummary';
import { StaleBadge } from './StaleBadge';
import { UnitChangeBadges } from './UnitChangeBadges';
import { UnitStatusBadge } from './UnitStatusBadge';

export const UNIT_THUMBNAIL_SIZE = 84;
const NARROW_THUMBNAIL_SIZE = 60;

interface UnitCardProps {
  unit: UnitSummary;
  developer: DeveloperSummary | undefined;
  onPress: (unit: UnitSummary) => void;
}

export const UnitCard = memo(function UnitCard({
  unit,
  developer,
  onPress,
}: UnitCardProps): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  const delivery = formatLabeledDelivery(unit);

  return (
    <Card onPress={() => onPress(unit)} style={styles.card}>
      <View style={styles.summary}>
        <Thumbnail
          url={unit.thumbnailUrl}
          size={isNarrowWindow ? NARROW_THUMBNAIL_SIZE : UNIT_THUMBNAIL_SIZE}
        />
        <View style={globalStyles.fill}>
          <View style={styles.wrappingRow}>
            <AppText variant="title" numberOfLines={2} style={globalStyles.shrink}>
              {unit.projectName}
            </AppText>
            <PriorityBadge unit={unit} developer={developer} />
          </View>
          <AppText variant="caption" color="secondary">
            {joinParts([isolateLeftToRight(unit.code), unit.city])}
          </AppText>
          <AppText variant="caption">{formatUnitLayout(unit)}</AppText>
          {!isNarrowWindow && <UnitPrice unit={unit} />}
        </View>
      </View>
      {isNarrowWindow && <UnitPrice unit={unit} />}
      {unit.matchingPlan ? <MatchingPlanSummary plan={unit.matchingPlan} /> : <Divider />}
      <View style={styles.wrappingRow}>
        {delivery !== null && <Footnote icon={KeyRound} text={delivery} />}
        {developer && (
          <Footnote
            icon={RefreshCw}
            text={joinParts([!isNarrowWindow && developer.name, formatSyncTime(developer)])}
          />
        )}
      </View>
    </Card>
  );
});

function UnitPrice({ unit }: { unit: UnitSummary }): ReactNode {
  return (
    <View style={styles.price}>
      <View style={styles.wrappingRow}>
        <AppText variant="section" color="brand">
          {formatEgp(unit.priceEgp)}
        </AppText>
        {unit.status === 'available' ? (
          <PayoutBadge payoutEgp={unit.estimatedPayoutEgp} />
        ) : (
          <UnitStatusBadge status={unit.status} />
        )}
      </View>
      <UnitChangeBadges unit={unit} />
    </View>
  );
}

/** The title has room for one badge, and a stale price matters more than a launch. */
function PriorityBadge({ unit, developer }: Omit<UnitCardProps, 'onPress'>): ReactNode {
  const { t } = useTranslation();
  if (developer && isStale(developer)) return <StaleBadge />;
  return unit.isHotLaunch && <Badge label={t('unit.launch')} tone="info" icon={Flame} />;
}

function PayoutBadge({ payoutEgp }: { payoutEgp: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <HiddenFromClient>
      <Badge label={t('unit.earn', { amount: formatCompactNumber(payoutEgp) })} tone="success" />
    </HiddenFromClient>
  );
}

function Footnote({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <View style={styles.footnote}>
      <Icon icon={icon} size={13} />
      <AppText variant="footnote" color="secondary" style={globalStyles.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
  },
  price: { marginTop: spacing.xxs },
  footnote: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
