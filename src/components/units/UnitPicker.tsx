import type { UnitSummary } from '@moftah/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoSearchResults } from '@/components/EmptyState';
import { LeadProjectChips } from '@/components/leads/LeadProjectChips';
import { ListToolbar } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useUnits } from '@/queries/units';

import { UnitList } from './UnitList';

interface UnitPickerProps {
  /** The client, if already known, whose projects are offered as searches. */
  leadId?: string;
  initialSearchText?: string;
  onSelect: (unit: UnitSummary) => void;
}

/** The step of a wizard that chooses an available unit. */
export function UnitPicker({
  leadId,
  initialSearchText = '',
  onSelect,
}: UnitPickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState(initialSearchText);
  const searchQuery = useDebouncedValue(searchText);
  const unitsQuery = useUnits({ searchQuery });

  return (
    <>
      <ListToolbar>
        <SearchField
          label={t('inventory.searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
        {leadId !== undefined && (
          <LeadProjectChips leadId={leadId} searchText={searchText} onChange={setSearchText} />
        )}
      </ListToolbar>
      <UnitList
        scrollResetKey={searchQuery}
        query={unitsQuery}
        emptyState={<NoSearchResults onClear={() => setSearchText('')} />}
        onPressUnit={onSelect}
      />
    </>
  );
}
