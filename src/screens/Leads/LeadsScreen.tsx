import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoSearchResults } from '@/components/EmptyState';
import { FLOATING_BUTTON_INSET, FloatingButton } from '@/components/FloatingButton';
import { LeadRow } from '@/components/leads/LeadRow';
import { PagedList } from '@/components/PagedList';
import { QueryFallback } from '@/components/QueryView';
import { ListToolbar, Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { AvatarListSkeleton } from '@/components/Skeleton';
import { TabHeader } from '@/components/TabHeader';
import { useTabState } from '@/hooks/useTabState';
import type { LeadFilter, ListedLead } from '@/lib/leads';
import type { TabScreenProps } from '@/navigation/types';

import { LeadFilterChips } from './components/LeadFilterChips';
import { UnreadableLeadsNotice } from './components/UnreadableLeadsNotice';
import { useLeadList } from './hooks/useLeadList';

interface LeadsState {
  searchText: string;
  filter: LeadFilter;
}

function buildInitialState(params?: { filter: LeadFilter }): LeadsState {
  return { searchText: '', filter: params?.filter ?? 'all' };
}

export function LeadsScreen({ navigation, route }: TabScreenProps<'Leads'>): ReactNode {
  const { t } = useTranslation();
  const { state, updateState } = useTabState(route.params, buildInitialState);
  const { searchText, filter } = state;
  const { query, searchQuery, leads, counts, pendingCount, refetchList } = useLeadList(
    searchText,
    filter,
  );
  // Without the error, the queued leads would look like the member's whole list.
  const hasOnlyQueuedLeads = query.isLoadingError && leads.length > 0;

  function clearFilters(): void {
    updateState(buildInitialState());
  }

  function openNewLead(): void {
    // A filter could hide the new lead.
    clearFilters();
    navigation.navigate('NewLead');
  }

  function renderEmptyState(): ReactElement {
    if (searchText) return <NoSearchResults onClear={clearFilters} />;
    if (filter === 'all') {
      return (
        <EmptyState
          icon={Users}
          title={t('leadPicker.emptyTitle')}
          message={t('leadPicker.emptyMessage')}
          action={{ label: t('leadList.addFirstLead'), onPress: openNewLead }}
        />
      );
    }
    const isFollowUpDue = filter === 'followUpDue';
    return (
      <EmptyState
        icon={Users}
        title={t(isFollowUpDue ? 'leadList.emptyDueTitle' : 'leadList.emptyStatusTitle')}
        message={
          isFollowUpDue
            ? t('leadList.emptyDueMessage')
            : t('leadList.emptyStatusMessage', { clients: t(`lead.statusDescription.${filter}`) })
        }
        action={{ label: t('common.clearFilters'), variant: 'outline', onPress: clearFilters }}
      />
    );
  }

  const renderLead = useCallback(
    (lead: ListedLead) => (
      <LeadRow lead={lead} onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })} />
    ),
    [navigation],
  );

  return (
    <Screen
      header={<TabHeader title={t('tabs.Leads')} />}
      offlineMessage={pendingCount ? t('leadQueue.offline', { count: pendingCount }) : undefined}
    >
      <ListToolbar>
        <SearchField
          label={t('leadPicker.searchPlaceholder')}
          value={searchText}
          onChange={(text) => updateState({ searchText: text })}
        />
        <LeadFilterChips
          counts={counts}
          selectedFilter={filter}
          onSelect={(selectedFilter) => updateState({ filter: selectedFilter })}
        />
        <UnreadableLeadsNotice />
      </ListToolbar>
      <PagedList
        scrollResetKey={JSON.stringify([filter, searchQuery])}
        query={query}
        items={leads}
        header={hasOnlyQueuedLeads ? <QueryFallback query={query} skeleton={null} /> : undefined}
        layout="grouped"
        skeleton={<AvatarListSkeleton />}
        bottomInset={FLOATING_BUTTON_INSET}
        onRefresh={refetchList}
        emptyState={renderEmptyState()}
        renderItem={renderLead}
      />
      <FloatingButton label={t('leadPicker.newLead')} onPress={openNewLead} />
    </Screen>
  );
}
