import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';

/** An amount over its caption, at the end of a ListRow. */
export function AmountColumn({ amount, caption }: { amount: string; caption: string }): ReactNode {
  return (
    <View style={styles.column}>
      <AppText variant="title" align="end">
        {amount}
      </AppText>
      <AppText variant="caption" color="secondary" align="end">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '55%', alignSelf: 'flex-start' },
});
