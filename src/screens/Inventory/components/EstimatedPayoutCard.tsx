import type { UnitDetail } from '@moftah/api-client';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { formatEgp, formatPercent } from '@/lib/numbers';
import { joinParts } from '@/lib/text';
import { globalStyles, spacing, tones } from '@/theme';

export function EstimatedPayoutCard({ unit }: { unit: UnitDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconTile icon={Wallet} tone="success" />
      <View style={globalStyles.fill}>
        <AppText variant="title">{t('unitDetail.estimatedPayout')}</AppText>
        <AppText variant="caption" color="onTint">
          {joinParts([formatPercent(unit.commissionRate), t('unitDetail.beforeTax')])}
        </AppText>
      </View>
      <AppText variant="section" color="success">
        {formatEgp(unit.estimatedPayoutEgp)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderColor: tones.success.border,
    backgroundColor: tones.success.surface,
  },
});
