import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, globalStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RadioCardProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioCard({
  title,
  subtitle,
  leading,
  trailing,
  isSelected,
  onPress,
}: RadioCardProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {leading}
      <View style={globalStyles.fill}>
        <AppText variant="title" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="onTint">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={22}
        color={isSelected ? colors.primary.default : colors.border.strong}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border.default,
    borderRadius: radius.card,
    backgroundColor: colors.background.surface,
  },
  selected: { borderColor: colors.primary.default, backgroundColor: colors.primary.tint },
});
