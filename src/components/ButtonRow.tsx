import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';

/** Up to two buttons side by side, or stacked if their labels do not fit on one line. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});
