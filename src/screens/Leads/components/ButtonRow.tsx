import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { globalStyles, spacing } from '@/theme';

/** Buttons of equal width and height. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={globalStyles.fill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
