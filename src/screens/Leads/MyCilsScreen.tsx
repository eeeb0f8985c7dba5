import type { CilSummary } from '@moftah/api-client';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { ListToolbar, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { ScreenProps } from '@/navigation/types';
import { useCils } from '@/queries/cils';

import { CilCard } from './components/CilCard';

const SEGMENTS = ['active', 'past'] as const;

export function MyCilsScreen({ navigation }: ScreenProps<'MyCils'>): ReactNode {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('active');
  const cilsQuery = useCils({ isActive: segment === 'active' });

  const emptyState = (
    <EmptyState
      icon={ShieldCheck}
      title={t(`myCils.emptyTitle.${segment}`)}
      message={t(`myCils.emptyMessage.${segment}`)}
      action={{
        label: t('myCils.openLeads'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Leads', params: { filter: 'all' } }),
      }}
    />
  );

  const renderCil = useCallback(
    (cil: CilSummary) => (
      <CilCard cil={cil} onPress={() => navigation.navigate('CilDetail', { cilId: cil.id })} />
    ),
    [navigation],
  );

  return (
    <Screen header={<ScreenHeader title={t('myCils.title')} />}>
      <ListToolbar>
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`myCils.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </ListToolbar>
      <PagedList key={segment} query={cilsQuery} emptyState={emptyState} renderItem={renderCil} />
    </Screen>
  );
}
