import type { TimelineEntry } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryView';
import { SectionHeader } from '@/components/SectionHeader';
import { CardListSkeleton } from '@/components/Skeleton';
import type { useLeadTimeline } from '@/queries/leadTimeline';

import { describeTimelineEntry } from '../timelinePresentation';
import { PagedRowGroup } from './PagedRowGroup';

interface LeadTimelineProps {
  leadId: string;
  query: ReturnType<typeof useLeadTimeline>;
}

export function LeadTimeline({ leadId, query }: LeadTimelineProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t('leadTimeline.title')}
        action={{
          label: t('leadNote.add'),
          onPress: () => navigation.navigate('LeadNote', { leadId }),
        }}
      />
      {query.data ? (
        <PagedRowGroup
          query={query}
          renderItem={(entry) => <TimelineRow key={entry.id} leadId={leadId} entry={entry} />}
        />
      ) : (
        <QueryFallback query={query} skeleton={<CardListSkeleton cardCount={2} imageSize={40} />} />
      )}
    </>
  );
}

function TimelineRow({ leadId, entry }: { leadId: string; entry: TimelineEntry }): ReactNode {
  const navigation = useNavigation();
  const { icon, title, subtitle } = describeTimelineEntry(entry);

  function openEntry(): void {
    switch (entry.kind) {
      case 'note':
        return navigation.navigate('LeadNote', { leadId, note: entry });
      case 'quote':
        return navigation.navigate('QuoteDetail', { quoteId: entry.id });
      case 'visit':
        return navigation.navigate('VisitDetail', { visitId: entry.id });
      case 'deal':
        return navigation.navigate('DealDetail', { dealId: entry.id });
    }
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} />}
      onPress={entry.kind === 'lead' ? undefined : openEntry}
    />
  );
}
