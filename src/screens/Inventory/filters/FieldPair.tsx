import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { globalStyles, spacing } from '@/theme';

const MIN_SIDE_BY_SIDE_WIDTH = 280;

interface FieldPairProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two amount fields side by side, or stacked where half the width would clip an amount. */
export function FieldPair({ first, second }: FieldPairProps): ReactNode {
  const isSideBySide = !useIsNarrowWindow(MIN_SIDE_BY_SIDE_WIDTH);
  return (
    <View style={[styles.pair, isSideBySide && styles.sideBySide]}>
      <View style={isSideBySide && globalStyles.fill}>{first}</View>
      <View style={isSideBySide && globalStyles.fill}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch area of a slider below extends over the lower half of the fields.
  pair: { gap: spacing.md, zIndex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end' },
});
