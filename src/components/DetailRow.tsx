import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { globalStyles, spacing } from '@/theme';

import { AppText } from './AppText';

export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText color="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText weight="semibold" align="end" style={globalStyles.fill}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  label: { maxWidth: '55%' },
});
