import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Overline } from '@/components/Overline';
import { spacing } from '@/theme';

export function FilterSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <Overline role="heading">{title}</Overline>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingVertical: spacing.xxs },
});
