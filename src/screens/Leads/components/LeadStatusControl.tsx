import type { LeadDetail } from '@moftah/api-client';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { OptionSheet } from '@/components/OptionSheet';
import { Touchable } from '@/components/Touchable';
import { useToast } from '@/contexts/ToastContext';
import { getErrorMessage } from '@/lib/errors';
import { LEAD_STATUS_TONES } from '@/lib/leads';
import { useUpdateLead } from '@/queries/leads';
import { spacing } from '@/theme';

const SELECTABLE_STATUSES = ['new', 'contacted', 'qualified', 'lost'] as const;

export function LeadStatusControl({ lead }: { lead: LeadDetail }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const updateLead = useUpdateLead(lead.id);
  const status = (updateLead.isPending && updateLead.variables.status) || lead.status;
  const badgeProps = { label: t(`lead.status.${status}`), tone: LEAD_STATUS_TONES[status] };
  if (lead.isStatusLocked) return <Badge {...badgeProps} />;

  function saveStatus(selectedStatus: (typeof SELECTABLE_STATUSES)[number]): void {
    updateLead.mutate(
      { status: selectedStatus },
      {
        onSuccess: () => toast.showSuccess(t('lead.statusSaved')),
        onError: (error) => toast.showError(getErrorMessage(error)),
      },
    );
  }

  return (
    <>
      <Touchable
        aria-label={t('lead.statusLabel', { status: badgeProps.label })}
        hitSlop={spacing.md}
        onPress={() => setIsOpen(true)}
      >
        <Badge {...badgeProps} trailingIcon={ChevronDown} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('lead.statusTitle')}
          options={SELECTABLE_STATUSES.map((value) => ({
            value,
            label: t(`lead.status.${value}`),
            description: t(`lead.statusDescription.${value}`),
          }))}
          value={status === 'converted' ? null : status}
          onSelect={saveStatus}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
