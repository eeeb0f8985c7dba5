import type { LeadStatus } from '@moftah/api-client';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedLead } from '@/lib/leads';

import { EmptyState, NoSearchResults } from '@/components/EmptyState';
import { FLOATING_BUTTON_INSET, FloatingButton } from '@/components/FloatingButton';
import { LeadRow } from '@/components/leads/LeadRow';
import { PagedList } from '@/components/PagedList';
import { QueryFallback } from '@/components/QueryView';
import { ListToolbar, Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { TabHeader } from '@/components/TabHeader';
import type { TabScreenProps } from '@/navigation/types';

import { LeadStatusChips } from './components/LeadStatusChips';
import { UnreadableLeadsNotice } from './components/UnreadableLeadsNotice';
import { useLeadList } from './hooks/useLeadList';

export function LeadsScreen({ navigation, route }: TabScreenProps<'Leads'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const status = route.params?.status;
  const setStatus = (value: LeadStatus | undefined): void =>
    navigation.setParams({ status: value });
  const { query, searchQuery, leads, counts, pendingCount, refetchList } = useLeadList(
    searchText,
    status,
  );
  // Without the error, the queued leads would look like the member's whole list.
  const hasOnlyQueuedLeads = query.isLoadingError && leads.length > 0;

  function clearFilters(): void {
    setSearchText('');
    setStatus(undefined);
  }

  function openNewLead(): void {
    // A filter could hide the new lead.
    clearFilters();
    navigation.navigate('NewLead');
  }

  const emptyList = status ? (
    <EmptyState
      icon={Users}
      title={t('leadList.emptyStatusTitle')}
      message={t(`lead.statusDescription.${status}`)}
      action={{ label: t('common.clearFilters'), variant: 'outline', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon={Users}
      title={t('leadPicker.emptyTitle')}
      message={t('leadPicker.emptyMessage')}
      action={{ label: t('leadList.addFirstLead'), onPress: openNewLead }}
    />
  );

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
          onChange={setSearchText}
        />
        <LeadStatusChips counts={counts} selectedStatus={status} onSelect={setStatus} />
        <UnreadableLeadsNotice />
      </ListToolbar>
      <PagedList
        // A new key scrolls the list of another status to its top.
        key={status}
        scrollResetKey={searchQuery}
        query={query}
        items={leads}
        header={hasOnlyQueuedLeads ? <QueryFallback query={query} skeleton={null} /> : undefined}
        layout="grouped"
        bottomInset={FLOATING_BUTTON_INSET}
        onRefresh={refetchList}
        emptyState={searchText ? <NoSearchResults onClear={clearFilters} /> : emptyList}
        renderItem={renderLead}
      />
      <FloatingButton label={t('leadPicker.newLead')} onPress={openNewLead} />
    </Screen>
  );
}
