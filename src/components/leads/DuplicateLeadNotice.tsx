import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useLeadQueue } from '@/contexts/LeadQueueContext';
import { normalizePhone } from '@/lib/phone';
import { useLeadsWithPhone } from '@/queries/leads';

import type { LeadForm } from './useLeadForm';

interface DuplicateLeadNoticeProps {
  form: LeadForm;
  /** The lead that form edits, which is not a duplicate of itself. */
  leadId: string;
  actionLabel: string;
  /** Omits the action for a queued duplicate, whose id the server does not know yet. */
  isSavedLeadRequired?: boolean;
  onSelect: (duplicateLeadId: string) => void;
}

/** Warns if another of the member's leads, queued or saved, has the phone in form. */
export function DuplicateLeadNotice({
  form,
  leadId,
  actionLabel,
  isSavedLeadRequired = false,
  onSelect,
}: DuplicateLeadNoticeProps): ReactNode {
  const { t } = useTranslation();
  const phone = normalizePhone(useWatch({ control: form.control, name: 'phone' }));
  const { queuedLeads, cachedLeads } = useLeadQueue();
  const savedLeads = useLeadsWithPhone(phone).data?.items ?? cachedLeads;
  const duplicate = [...savedLeads, ...queuedLeads].find(
    (lead) => lead.phone === phone && lead.id !== leadId,
  );
  if (!duplicate) return null;
  const isSelectable = !isSavedLeadRequired || savedLeads.includes(duplicate);

  return (
    <Notice tone="warning" message={t('leadForm.duplicate', { name: duplicate.name })}>
      {isSelectable && <TextButton label={actionLabel} onPress={() => onSelect(duplicate.id)} />}
    </Notice>
  );
}
