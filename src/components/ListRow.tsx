import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { globalStyles, sizes, spacing, type TextColor } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: string | null;
  /** Secondary text before the chevron, such as the current value of a setting. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={globalStyles.fill}>
        <AppText variant="title" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={18} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '45%' },
});
