import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/QueryView';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useHome } from '@/queries/home';
import { refetchResources } from '@/queries/invalidation';

import { FirstSteps } from './components/FirstSteps';
import { HomeSkeleton } from './components/HomeSkeleton';
import { KpiCards } from './components/KpiCards';
import { LaunchRail } from './components/LaunchRail';
import { RecentUpdates } from './components/RecentUpdates';
import { TodayAgenda } from './components/TodayAgenda';
import { UpdateNotice } from './components/UpdateNotice';
import { useGreeting } from './hooks/useGreeting';

export function HomeScreen(): ReactNode {
  const greeting = useGreeting();
  const homeQuery = useHome();
  const queryClient = useQueryClient();

  return (
    <Screen header={<TabHeader title={greeting} />}>
      <ScreenScrollView onRefresh={() => refetchResources(queryClient, ['home', 'notifications'])}>
        <UpdateNotice />
        <QueryView query={homeQuery} skeleton={<HomeSkeleton />}>
          {(home) => (
            <>
              <LaunchRail launches={home.hotLaunches} />
              <KpiCards home={home} />
              {home.milestones.hasLead && <TodayAgenda home={home} />}
              {!home.milestones.hasDeal && <FirstSteps milestones={home.milestones} />}
              <RecentUpdates notifications={home.recentUpdates} />
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
