import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { CardListSkeleton } from '@/components/Skeleton';
import { TextButton } from '@/components/TextButton';
import { formatTotalCount } from '@/lib/units';
import type { useLeadMatchSummary } from '@/queries/leadMatches';

import { MatchCard } from './MatchCard';
import { MatchCriteriaCard } from './MatchCriteriaCard';

interface LeadMatchesSectionProps {
  lead: { id: string; name: string };
  query: ReturnType<typeof useLeadMatchSummary>;
}

export function LeadMatchesSection({ lead, query }: LeadMatchesSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = query.data;
  const seeAllAction =
    summary && summary.totalCount > summary.units.length
      ? {
          label: t('leadMatches.seeAll', { total: formatTotalCount(summary.totalCount) }),
          onPress: () => navigation.navigate('LeadMatches', { leadId: lead.id }),
        }
      : undefined;

  return (
    <>
      <SectionHeader title={t('leadMatches.title')} action={seeAllAction} />
      {summary === undefined ? (
        <SummaryFallback query={query} />
      ) : (
        <MatchCriteriaCard lead={lead} summary={summary} />
      )}
      {summary?.units.map((unit) => (
        <MatchCard key={unit.id} leadId={lead.id} unit={unit} developers={summary.developers} />
      ))}
      {summary?.totalCount === 0 && (
        <RowGroup>
          <ListRow
            title={t('leadMatches.emptyTitle')}
            subtitle={t('leadMatches.emptyMessage')}
            leading={<IconTile icon={SearchX} />}
          />
        </RowGroup>
      )}
    </>
  );
}

/** Smaller than QueryFallback, because the timeline below may be showing that too. */
function SummaryFallback({ query }: Pick<LeadMatchesSectionProps, 'query'>): ReactNode {
  const { t } = useTranslation();
  if (query.isPaused) return <Notice tone="neutral" message={t('leadMatches.offline')} />;
  if (query.isFetching || !query.error) return <CardListSkeleton cardCount={2} />;
  return (
    <Notice tone="warning" message={t('leadMatches.loadFailed')}>
      <TextButton label={t('common.tryAgain')} onPress={query.refetch} />
    </Notice>
  );
}
