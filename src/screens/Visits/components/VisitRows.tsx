import MapPin from 'lucide-react-native/icons/map-pin';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ClientRow } from '@/components/leads/ClientRow';
import { ListRow } from '@/components/ListRow';
import { formatTime, formatWeekdayAndDate } from '@/lib/dates';

interface VisitRowsProps {
  slot: { startsAt: string; meetingPoint: string };
  client: { name: string; phone: string | null };
  onPressTime?: () => void;
  onPressClient?: () => void;
}

/** The time, meeting point and client of a visit. */
export function VisitRows({ slot, client, onPressTime, onPressClient }: VisitRowsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={formatWeekdayAndDate(slot.startsAt)}
        subtitle={t('visit.cairoTime', { time: formatTime(slot.startsAt) })}
        leading={<IconTile icon={CalendarClock} tone="info" />}
        onPress={onPressTime}
      />
      <ListRow
        title={slot.meetingPoint}
        subtitle={t('visit.meetingPoint')}
        leading={<IconTile icon={MapPin} tone="info" />}
      />
      <ClientRow name={client.name} phone={client.phone} onPress={onPressClient} />
    </RowGroup>
  );
}
