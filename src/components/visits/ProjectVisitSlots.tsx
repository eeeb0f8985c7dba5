import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryView';
import { SectionHeader } from '@/components/SectionHeader';
import { CardListSkeleton } from '@/components/Skeleton';
import { SupportRow } from '@/components/SupportRow';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { formatInCairo, formatTime } from '@/lib/dates';
import { flattenPages } from '@/lib/paging';
import { useOpenVisitSlots } from '@/queries/visits';
import { globalStyles } from '@/theme';

import { DateTile } from './DateTile';
import { FreeSeatCount } from './FreeSeatCount';

const MAX_SLOT_COUNT = 3;
const MIN_WIDTH_FOR_DATE_TILE = 250;

/** A titled section with the project's next open slots, each of which starts a booking. */
export function ProjectVisitSlots({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDateTile = !useIsNarrowWindow(MIN_WIDTH_FOR_DATE_TILE);
  const slotsQuery = useOpenVisitSlots(projectId);
  const slots = flattenPages(slotsQuery.data);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('BookVisit', { projectId }),
  };

  return (
    <View style={globalStyles.stack}>
      <SectionHeader
        title={t('visitSlots.title')}
        action={slots.length > MAX_SLOT_COUNT ? seeAllAction : undefined}
      />
      {slotsQuery.data ? (
        <RowGroup>
          {slots.slice(0, MAX_SLOT_COUNT).map((slot) => (
            <ListRow
              key={slot.id}
              title={formatTime(slot.startsAt)}
              subtitle={formatInCairo(slot.startsAt, hasDateTile ? 'EEEE' : 'EEE d MMM')}
              leading={hasDateTile && <DateTile timestamp={slot.startsAt} />}
              trailing={<FreeSeatCount count={slot.freeSeatCount} />}
              onPress={() => navigation.navigate('BookVisit', { projectId, slotId: slot.id })}
            />
          ))}
          {slots.length === 0 && (
            <ListRow
              title={t('visitSlots.emptyTitle')}
              subtitle={t('visitSlots.emptyMessage')}
              leading={<IconTile icon={CalendarX} />}
            />
          )}
          {slots.length === 0 && <SupportRow />}
        </RowGroup>
      ) : (
        <QueryFallback query={slotsQuery} skeleton={<CardListSkeleton cardCount={1} />} />
      )}
    </View>
  );
}
