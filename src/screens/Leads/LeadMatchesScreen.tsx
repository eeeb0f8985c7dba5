import type { UnitSummary } from '@moftah/api-client';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { ListToolbar, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { isolateDirection, joinParts } from '@/lib/text';
import { formatTotalCount } from '@/lib/units';
import type { ScreenProps } from '@/navigation/types';
import { useLeadMatches, useLeadMatchSummary } from '@/queries/leadMatches';
import { useLead } from '@/queries/leads';

import { MatchCard } from './matches/MatchCard';

export function LeadMatchesScreen({ route }: ScreenProps<'LeadMatches'>): ReactNode {
  const { t } = useTranslation();
  const { leadId } = route.params;
  const [segment, setSegment] = useState<'all' | 'recent'>('all');
  const isRecent = segment === 'recent';
  const lead = useLead(leadId).data;
  const summary = useLeadMatchSummary(leadId).data;
  const matchesQuery = useLeadMatches(leadId, { isRecent });
  const developers = useMemo(
    () => matchesQuery.data?.pages.flatMap((page) => page.developers) ?? [],
    [matchesQuery.data],
  );
  const renderUnit = useCallback(
    (unit: UnitSummary) => <MatchCard leadId={leadId} unit={unit} developers={developers} />,
    [leadId, developers],
  );
  const title = lead
    ? t('leadMatches.forLead', { name: isolateDirection(lead.name) })
    : t('leadMatches.title');

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ListToolbar>
        <SegmentedControl
          options={[
            { value: 'all', label: appendCount(t('common.all'), summary?.totalCount) },
            { value: 'recent', label: appendCount(t('leadMatches.recent'), summary?.recentCount) },
          ]}
          value={segment}
          onChange={setSegment}
        />
      </ListToolbar>
      <PagedList
        key={segment}
        query={matchesQuery}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t(isRecent ? 'leadMatches.noRecentTitle' : 'leadMatches.emptyTitle')}
            message={t(isRecent ? 'leadMatches.noRecentMessage' : 'leadMatches.emptyMessage')}
          />
        }
        renderItem={renderUnit}
      />
    </Screen>
  );
}

function appendCount(label: string, count: number | undefined): string {
  return count ? joinParts([label, formatTotalCount(count)]) : label;
}
