import type { LeadCounts, LeadStatus } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { formatNumber } from '@/lib/numbers';

const STATUSES: LeadStatus[] = ['new', 'contacted', 'qualified', 'converted', 'lost'];

interface LeadStatusChipsProps {
  counts: LeadCounts | undefined;
  selectedStatus: LeadStatus | undefined;
  onSelect: (status: LeadStatus | undefined) => void;
}

function appendCount(label: string, leadCount: number | undefined): string {
  return leadCount === undefined ? label : `${label} ${formatNumber(leadCount)}`;
}

export function LeadStatusChips({
  counts,
  selectedStatus,
  onSelect,
}: LeadStatusChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip
        label={appendCount(t('common.all'), counts?.total)}
        isSelected={!selectedStatus}
        onPress={() => onSelect(undefined)}
      />
      {STATUSES.map((status) => (
        <Chip
          key={status}
          label={appendCount(t(`lead.status.${status}`), counts?.[status])}
          isSelected={status === selectedStatus}
          onPress={() => onSelect(status)}
        />
      ))}
    </ChipRow>
  );
}
