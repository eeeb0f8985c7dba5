import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { CardListSkeleton } from '@/components/Skeleton';
import type { ScreenProps } from '@/navigation/types';
import { useVisit } from '@/queries/visits';

import { VisitActions } from './components/VisitActions';
import { VisitOverview } from './components/VisitOverview';
import { VisitProjectSkeleton } from './components/VisitProjectCard';

const SKELETON = (
  <>
    <VisitProjectSkeleton />
    <CardListSkeleton cardCount={3} />
  </>
);

export function VisitDetailScreen({ route }: ScreenProps<'VisitDetail'>): ReactNode {
  const { t } = useTranslation();
  const visitQuery = useVisit(route.params.visitId);

  return (
    <Screen
      header={<ScreenHeader title={t('visit.title')} />}
      footer={visitQuery.data && <VisitActions visit={visitQuery.data} />}
    >
      <ScreenScrollView onRefresh={visitQuery.refetch}>
        <QueryView query={visitQuery} skeleton={SKELETON}>
          {(visit) => <VisitOverview visit={visit} />}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
