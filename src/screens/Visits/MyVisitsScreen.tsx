import type { VisitPeriod, VisitSummary } from '@moftah/api-client';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { ListToolbar, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { ScreenProps } from '@/navigation/types';
import { useVisits } from '@/queries/visits';

import { CancelVisitSheet } from './components/CancelVisitSheet';
import { VisitCard } from './components/VisitCard';

const PERIODS: VisitPeriod[] = ['upcoming', 'past'];

export function MyVisitsScreen({ navigation }: ScreenProps<'MyVisits'>): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<VisitPeriod>('upcoming');
  const [visitToCancel, setVisitToCancel] = useState<VisitSummary | null>(null);
  const visitsQuery = useVisits(period);
  const bookAction = {
    label: t('bookVisit.title'),
    onPress: () => navigation.navigate('BookVisit', {}),
  };

  const renderVisit = useCallback(
    (visit: VisitSummary) => (
      <VisitCard
        visit={visit}
        onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
        onCancel={() => setVisitToCancel(visit)}
      />
    ),
    [navigation],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('myVisits.title')}
          trailing={<IconButton icon={Plus} variant="secondary" {...bookAction} />}
        />
      }
    >
      <ListToolbar>
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`myVisits.${value}.label`) }))}
          value={period}
          onChange={setPeriod}
        />
      </ListToolbar>
      <PagedList
        key={period}
        query={visitsQuery}
        emptyState={
          <EmptyState
            icon={CalendarDays}
            title={t(`myVisits.${period}.emptyTitle`)}
            message={t(`myVisits.${period}.emptyMessage`)}
            action={bookAction}
          />
        }
        renderItem={renderVisit}
      />
      {visitToCancel && (
        <CancelVisitSheet visit={visitToCancel} onClose={() => setVisitToCancel(null)} />
      )}
    </Screen>
  );
}
