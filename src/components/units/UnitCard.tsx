import type { DeveloperSummary, UnitSummary } from '@moftah/api-client';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card, Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/Photo';
import { formatCompactNumber, formatEgp } from '@/lib/numbers';
import { isolateLeftToRight, joinParts } from '@/lib/text';
import { formatDelivery, formatSyncTime, formatUnitLayout, isStale } from '@/lib/units';
import { globalStyles, spacing } from '@/theme';

export const UNIT_THUMBNAIL_SIZE = 84;

interface UnitCardProps {
  unit: UnitSummary;
  developer: DeveloperSummary | undefined;
  onPress: (unit: UnitSummary) => void;
}

export const UnitCard = memo(function UnitCard({ unit, developer, onPress }: UnitCardProps) {
  const { t } = useTranslation();
  const delivery = formatDelivery(unit);

  return (
    <Card onPress={() => onPress(unit)} style={styles.card}>
      <View style={styles.summary}>
        <Thumbnail url={unit.thumbnailUrl} size={UNIT_THUMBNAIL_SIZE} />
        <View style={globalStyles.fill}>
          <View style={globalStyles.rowBetween}>
            <AppText variant="title" numberOfLines={1} style={globalStyles.shrink}>
              {unit.projectName}
            </AppText>
            {developer && isStale(developer) && (
              <Badge label={t('unit.stale')} tone="warning" icon={Clock} />
            )}
          </View>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {joinParts([isolateLeftToRight(unit.code), unit.city])}
          </AppText>
          <AppText variant="caption">{formatUnitLayout(unit)}</AppText>
          <View style={styles.wrappingRow}>
            <AppText variant="section" color="brand">
              {formatEgp(unit.priceEgp)}
            </AppText>
            <Badge
              label={t('unit.earn', { amount: formatCompactNumber(unit.estimatedPayoutEgp) })}
              tone="success"
            />
          </View>
        </View>
      </View>
      <Divider />
      <View style={styles.wrappingRow}>
        {delivery !== null && (
          <Footnote
            icon={KeyRound}
            text={unit.isReadyToMove ? delivery : t('unit.deliveryOn', { date: delivery })}
          />
        )}
        {developer && (
          <Footnote
            icon={RefreshCw}
            text={joinParts([developer.name, formatSyncTime(developer)])}
          />
        )}
      </View>
    </Card>
  );
});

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
    gap: spacing.xs,
    marginTop: spacing.xxs,
  },
  footnote: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
