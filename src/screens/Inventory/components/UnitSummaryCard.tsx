import type { UnitDetail, UnitStatus } from '@moftah/api-client';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { formatArea, formatEgp } from '@/lib/numbers';
import { isolateLeftToRight, joinParts } from '@/lib/text';
import { formatDelivery, formatFloor, formatSyncTime, formatUnitType } from '@/lib/units';
import { colors, globalStyles, radius, shadows, spacing, type Tone } from '@/theme';

const STATUS_TONES: Record<UnitStatus, Tone> = {
  available: 'success',
  reserved: 'warning',
  sold: 'danger',
};

export function UnitSummaryCard({ unit }: { unit: UnitDetail }): ReactNode {
  const { t } = useTranslation();
  const { developer } = unit;
  return (
    <Card style={styles.card}>
      <View>
        <View style={globalStyles.rowBetween}>
          <AppText variant="title" style={globalStyles.shrink}>
            {joinParts([unit.projectName, isolateLeftToRight(unit.code)])}
          </AppText>
          {unit.isListed ? (
            <Badge label={t(`unit.status.${unit.status}`)} tone={STATUS_TONES[unit.status]} />
          ) : (
            <Badge label={t('unit.unlisted')} />
          )}
        </View>
        <AppText variant="amount" color="brand">
          {formatEgp(unit.priceEgp)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {joinParts([formatUnitType(unit), unit.city, developer.name, formatSyncTime(developer)])}
        </AppText>
      </View>
      <View style={styles.facts}>
        <Fact icon={BedDouble} label={t('unit.facts.bedrooms')} value={unit.bedroomCount} />
        <Fact icon={Ruler} label={t('unit.facts.area')} value={formatArea(unit.areaM2)} />
        <Fact icon={Layers} label={t('unit.facts.floor')} value={formatFloor(unit)} />
        <Fact icon={KeyRound} label={t('unit.facts.delivery')} value={formatDelivery(unit)} />
      </View>
    </Card>
  );
}

interface FactProps {
  icon: LucideIcon;
  label: string;
  value: string | number | null;
}

function Fact({ icon, label, value }: FactProps): ReactNode {
  return (
    <View accessible style={styles.fact}>
      <Icon icon={icon} size={18} color={colors.text.brand} />
      <AppText weight="bold" align="center">
        {value ?? '–'}
      </AppText>
      <AppText variant="footnote" color="secondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, ...shadows.raised },
  facts: { flexDirection: 'row', gap: spacing.sm },
  fact: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border.default,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.background.screen,
  },
});
