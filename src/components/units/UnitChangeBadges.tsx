import type { UnitSummary } from '@moftah/api-client';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { formatCompactNumber } from '@/lib/numbers';
import { spacing } from '@/theme';

interface UnitChangeBadgesProps {
  unit: Pick<UnitSummary, 'isNew' | 'priceDropEgp'>;
}

export function UnitChangeBadges({
  unit: { isNew, priceDropEgp },
}: UnitChangeBadgesProps): ReactNode {
  const { t } = useTranslation();
  if (!isNew && !priceDropEgp) return null;

  return (
    <View style={styles.row}>
      {isNew && <Badge label={t('unitChange.new')} tone="info" icon={Sparkles} />}
      {priceDropEgp !== null && (
        <Badge
          label={t('unitChange.priceDrop', { amount: formatCompactNumber(priceDropEgp) })}
          tone="info"
          icon={TrendingDown}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xxs },
});
