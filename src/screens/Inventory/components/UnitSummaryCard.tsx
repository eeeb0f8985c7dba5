import type { UnitDetail } from '@moftah/api-client';
import BedDouble from 'lucide-react-native/icons/bed-double';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { UnitChangeBadges } from '@/components/units/UnitChangeBadges';
import { UnitStatusBadge } from '@/components/units/UnitStatusBadge';
import { formatArea, formatEgp } from '@/lib/numbers';
import { joinParts } from '@/lib/text';
import {
  formatDelivery,
  formatFloor,
  formatSyncTime,
  formatUnitTitle,
  formatUnitType,
} from '@/lib/units';
import { globalStyles } from '@/theme';

import { HeroCard } from './HeroCard';

export function UnitSummaryCard({ unit }: { unit: UnitDetail }): ReactNode {
  const { t } = useTranslation();
  const { developer } = unit;
  return (
    <HeroCard
      facts={[
        {
          icon: BedDouble,
          label: t('unit.facts.bedrooms'),
          value: unit.bedroomCount === 0 ? t('unit.bedrooms', { count: 0 }) : unit.bedroomCount,
        },
        { icon: Ruler, label: t('unit.facts.area'), value: formatArea(unit.areaM2) },
        { icon: Layers, label: t('unit.facts.floor'), value: formatFloor(unit) },
        { icon: KeyRound, label: t('unit.facts.delivery'), value: formatDelivery(unit) },
      ]}
    >
      <View style={globalStyles.rowBetween}>
        <AppText variant="title" style={globalStyles.shrink}>
          {formatUnitTitle(unit)}
        </AppText>
        {unit.isListed ? (
          <UnitStatusBadge status={unit.status} />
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
      <UnitChangeBadges unit={unit} />
    </HeroCard>
  );
}
