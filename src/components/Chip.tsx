import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing, tones } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactNode {
  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={colors.text[isSelected ? 'inverse' : 'brand']} />}
      <AppText variant="caption" weight="semibold" color={isSelected ? 'inverse' : 'primary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
}

export function RemovableChip({ label, onRemove }: RemovableChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.removeFilter', { label })}
      hitSlop={HIT_SLOP}
      onPress={onRemove}
      style={[styles.chip, styles.removable]}
    >
      <AppText variant="caption" weight="semibold" color="brand">
        {label}
      </AppText>
      <Icon icon={X} size={14} color={colors.text.brand} />
    </Touchable>
  );
}

/** A line of chips that scrolls under the horizontal screen padding of its parent. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.chip,
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border.default,
    borderRadius: radius.full,
    backgroundColor: colors.background.surface,
  },
  selected: { borderColor: colors.primary.default, backgroundColor: colors.primary.default },
  removable: { borderColor: tones.info.border, backgroundColor: tones.info.surface },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -HIT_SLOP },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: HIT_SLOP },
});
