import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ClientRow } from '@/components/leads/ClientRow';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Photo';
import { QueryView } from '@/components/QueryView';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { joinParts } from '@/lib/text';
import type { ScreenProps } from '@/navigation/types';
import { useCil } from '@/queries/cils';

import { CilAction } from './components/CilAction';
import { CilHistoryCard } from './components/CilHistoryCard';
import { CilStatusCard } from './components/CilStatusCard';
import { DetailSkeleton } from './components/DetailSkeleton';

export function CilDetailScreen({ navigation, route }: ScreenProps<'CilDetail'>): ReactNode {
  const { t } = useTranslation();
  const cilQuery = useCil(route.params.cilId);

  return (
    <Screen
      header={<ScreenHeader title={t('cil.title')} />}
      footer={cilQuery.data && <CilAction cil={cilQuery.data} />}
    >
      <ScreenScrollView onRefresh={cilQuery.refetch}>
        <QueryView query={cilQuery} skeleton={<DetailSkeleton />}>
          {(cil) => (
            <>
              <CilStatusCard cil={cil} />
              <RowGroup>
                <ClientRow
                  name={cil.clientName}
                  phone={cil.phone}
                  onPress={
                    cil.isLeadReassigned
                      ? undefined
                      : () => navigation.navigate('LeadDetail', { leadId: cil.leadId })
                  }
                />
                <ListRow
                  title={cil.project.name}
                  subtitle={joinParts([cil.developerName, cil.project.city])}
                  leading={<Thumbnail url={cil.project.thumbnailUrl} size={44} />}
                  onPress={() => navigation.navigate('ProjectDetail', { projectId: cil.projectId })}
                />
              </RowGroup>
              <CilHistoryCard cil={cil} />
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
