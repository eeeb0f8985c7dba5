import type { VisitSlotSummary } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { formatInCairo, formatWeekdayAndDate } from '@/lib/dates';
import { colors, radius, spacing } from '@/theme';

/** The open slots of one Cairo calendar date, in order of start time. */
export type DaySlots = [VisitSlotSummary, ...VisitSlotSummary[]];

interface DayPickerProps {
  days: DaySlots[];
  selectedDay: DaySlots;
  onSelect: (day: DaySlots) => void;
  onEndReached: () => void;
}

export function DayPicker({
  days,
  selectedDay,
  onSelect,
  onEndReached,
}: DayPickerProps): ReactNode {
  return (
    <FlatList
      horizontal
      data={days}
      extraData={selectedDay}
      keyExtractor={([firstSlot]) => firstSlot.id}
      renderItem={({ item: day }) => (
        <DayButton
          timestamp={day[0].startsAt}
          isSelected={day === selectedDay}
          onPress={() => onSelect(day)}
        />
      )}
      onEndReached={onEndReached}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

interface DayButtonProps {
  timestamp: string;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({ timestamp, isSelected, onPress }: DayButtonProps): ReactNode {
  const color = isSelected ? 'inverse' : 'primary';
  return (
    <Touchable
      aria-label={formatWeekdayAndDate(timestamp)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <AppText variant="footnote" color={color}>
        {formatInCairo(timestamp, 'EEE')}
      </AppText>
      <AppText variant="headline" color={color}>
        {formatInCairo(timestamp, 'd')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  day: {
    minWidth: 60,
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border.default,
    borderRadius: radius.card,
    backgroundColor: colors.background.surface,
  },
  selectedDay: { borderColor: colors.primary.default, backgroundColor: colors.primary.default },
});
