import type { VisitSlotSummary } from '@moftah/api-client';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryView';
import { RadioCard } from '@/components/RadioCard';
import { ScreenScrollView } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { CardListSkeleton } from '@/components/Skeleton';
import { FreeSeatCount } from '@/components/visits/FreeSeatCount';
import { useEndReachedHandler } from '@/hooks/useEndReachedHandler';
import { formatTime, formatWeekdayAndDate, getCairoDate } from '@/lib/dates';
import { flattenPages } from '@/lib/paging';
import type { OpenSlotsQuery } from '@/queries/visits';

import { DayPicker, type DaySlots } from './DayPicker';
import { VisitHint } from './VisitHint';
import { SelectedProjectCard } from './VisitProjectCard';

interface TimeStepProps {
  projectId: string;
  slotsQuery: OpenSlotsQuery;
  selectedSlot: VisitSlotSummary | undefined;
  onSelectSlot: (slotId: string) => void;
  onChangeProject: () => void;
}

function groupSlotsByDay(slots: VisitSlotSummary[]): DaySlots[] {
  const slotsByDate = new Map<string, DaySlots>();
  for (const slot of slots) {
    const date = getCairoDate(slot.startsAt);
    const earlierSlots = slotsByDate.get(date);
    slotsByDate.set(date, earlierSlots ? [...earlierSlots, slot] : [slot]);
  }
  return [...slotsByDate.values()];
}

export function TimeStep({
  projectId,
  slotsQuery,
  selectedSlot,
  onSelectSlot,
  onChangeProject,
}: TimeStepProps): ReactNode {
  const { t } = useTranslation();
  const days = useMemo(() => groupSlotsByDay(flattenPages(slotsQuery.data)), [slotsQuery.data]);
  const selectedDay = selectedSlot && days.find((day) => day.includes(selectedSlot));
  const handleEndReached = useEndReachedHandler(slotsQuery);

  return (
    <ScreenScrollView onRefresh={slotsQuery.refetch}>
      <SelectedProjectCard
        projectId={projectId}
        meetingPoint={selectedSlot?.meetingPoint}
        onChange={onChangeProject}
      />
      {!slotsQuery.data && (
        <QueryFallback
          query={slotsQuery}
          skeleton={<CardListSkeleton cardCount={3} imageSize={0} />}
        />
      )}
      {slotsQuery.data && days.length === 0 && (
        <EmptyState
          icon={CalendarX}
          title={t('visitSlots.emptyTitle')}
          message={t('visitSlots.emptyMessage')}
          action={{
            label: t('bookVisit.chooseAnotherProject'),
            variant: 'outline',
            onPress: onChangeProject,
          }}
        />
      )}
      {selectedDay && (
        <>
          <SectionHeader title={formatWeekdayAndDate(selectedSlot.startsAt)} />
          <DayPicker
            days={days}
            selectedDay={selectedDay}
            onSelect={([firstSlot]) => onSelectSlot(firstSlot.id)}
            onEndReached={handleEndReached}
          />
          {selectedDay.map((slot) => (
            <RadioCard
              key={slot.id}
              title={formatTime(slot.startsAt)}
              trailing={<FreeSeatCount count={slot.freeSeatCount} />}
              isSelected={slot === selectedSlot}
              onPress={() => onSelectSlot(slot.id)}
            />
          ))}
          <VisitHint message={t('bookVisit.policy')} />
        </>
      )}
    </ScreenScrollView>
  );
}
