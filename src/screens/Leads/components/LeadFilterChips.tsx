import type { LeadCounts } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import type { LeadFilter } from '@/lib/leads';
import { formatNumber } from '@/lib/numbers';

const FILTERS: LeadFilter[] = [
  'all',
  'followUpDue',
  'new',
  'contacted',
  'qualified',
  'converted',
  'lost',
];

interface LeadFilterChipsProps {
  counts: LeadCounts | undefined;
  selectedFilter: LeadFilter;
  onSelect: (filter: LeadFilter) => void;
}

export function LeadFilterChips({
  counts,
  selectedFilter,
  onSelect,
}: LeadFilterChipsProps): ReactNode {
  const { t } = useTranslation();

  function getName(filter: LeadFilter): string {
    if (filter === 'all') return t('common.all');
    return filter === 'followUpDue' ? t('leadList.followUpDue') : t(`lead.status.${filter}`);
  }

  function getLabel(filter: LeadFilter): string {
    const leadCount = counts?.[filter === 'all' ? 'total' : filter];
    return leadCount === undefined
      ? getName(filter)
      : `${getName(filter)} ${formatNumber(leadCount)}`;
  }

  return (
    <ChipRow>
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={getLabel(filter)}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ChipRow>
  );
}
