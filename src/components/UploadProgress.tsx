import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPercent } from '@/lib/numbers';
import { colors, globalStyles, radius, spacing } from '@/theme';

import { AppText } from './AppText';

export function UploadProgress({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photoPicker.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={globalStyles.rowBetween}>
        <AppText variant="caption" color="secondary">
          {t('photoPicker.uploading')}
        </AppText>
        <AppText variant="caption" weight="semibold" color="brand">
          {formatPercent(percent)}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginBottom: spacing.xs },
  track: { borderRadius: radius.full, backgroundColor: colors.background.track },
  bar: { height: 6, borderRadius: radius.full, backgroundColor: colors.primary.default },
});
