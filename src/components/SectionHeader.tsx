import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { globalStyles, spacing } from '@/theme';

import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={[globalStyles.rowBetween, styles.header]}>
      <AppText role="heading" variant="section" style={globalStyles.shrink}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
});
