import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, spacing } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, children }: CardProps): ReactNode {
  const cardStyle = [styles.frame, styles.content, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** A card whose children are rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.frame}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface GroupedRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a RowGroup's frame, for virtualised lists. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  return (
    <View style={[styles.groupedRow, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderColor: colors.border.default,
    borderRadius: radius.card,
    backgroundColor: colors.background.surface,
  },
  content: { gap: spacing.sm, padding: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border.light },
  groupedRow: {
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.border.default,
    backgroundColor: colors.background.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
});
