import type { LeadListItem } from '@moftah/api-client';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { EmptyState, NoSearchResults } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { RadioCard } from '@/components/RadioCard';
import { ListToolbar } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useLeadQueue } from '@/contexts/LeadQueueContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { formatPhone } from '@/lib/phone';
import { useLeads } from '@/queries/leads';

import { NewLeadSheet } from './NewLeadSheet';

interface LeadPickerProps {
  selectedLeadId: string | undefined;
  onSelect: (leadId: string) => void;
}

/** The step of a wizard that chooses or creates a lead. The lead exists on the server. */
export function LeadPicker({ selectedLeadId, onSelect }: LeadPickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const hasPendingLeads = useLeadQueue().queuedLeads.length > 0;
  const [isCreating, setIsCreating] = useState(false);
  const searchQuery = useDebouncedValue(searchText);
  const leadsQuery = useLeads({ searchQuery });

  const emptyState = searchText ? (
    <NoSearchResults onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon={Users}
      title={t('leadPicker.emptyTitle')}
      message={t('leadPicker.emptyMessage')}
    />
  );

  const renderLead = useCallback(
    (lead: LeadListItem) => (
      <RadioCard
        title={lead.name}
        subtitle={formatPhone(lead.phone)}
        leading={<Avatar name={lead.name} />}
        isSelected={lead.id === selectedLeadId}
        onPress={() => onSelect(lead.id)}
      />
    ),
    [selectedLeadId, onSelect],
  );

  return (
    <>
      <ListToolbar>
        <SearchField
          label={t('leadPicker.searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
        <Button
          label={t('leadPicker.newLead')}
          icon={UserPlus}
          variant="outline"
          size="compact"
          onPress={() => setIsCreating(true)}
        />
        {hasPendingLeads && <Notice icon={CloudUpload} message={t('leadPicker.pendingNotice')} />}
      </ListToolbar>
      <PagedList
        scrollResetKey={searchQuery}
        query={leadsQuery}
        emptyState={emptyState}
        renderItem={renderLead}
      />
      {isCreating && <NewLeadSheet onCreate={onSelect} onClose={() => setIsCreating(false)} />}
    </>
  );
}
