import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeadForm } from '@/components/leads/useLeadForm';
import { useLeadQueue } from '@/contexts/LeadQueueContext';
import type { LeadDraft } from '@/lib/leadQueueStorage';
import type { ScreenProps } from '@/navigation/types';

import { LeadFormScreen } from './components/LeadFormScreen';
import { useCloseOnSuccess } from './hooks/useCloseOnSuccess';

export function NewLeadScreen({ route }: ScreenProps<'NewLead'>): ReactNode {
  const { t } = useTranslation();
  const isEdited = route.params !== undefined;
  const [leadId] = useState(() => route.params?.queuedLeadId ?? randomUUID());
  const { queuedLeads, saveLead } = useLeadQueue();
  const form = useLeadForm(queuedLeads.find(({ id }) => id === leadId));
  const saveMutation = useMutation({
    mutationFn: (lead: LeadDraft) => saveLead(lead, { isEdited }),
  });
  useCloseOnSuccess(saveMutation.isSuccess, t('leadForm.saved'));

  return (
    <LeadFormScreen
      title={isEdited ? t('lead.edit') : t('leadPicker.newLead')}
      leadId={leadId}
      form={form}
      offlineMessage={t('leadForm.offline')}
      isSaving={saveMutation.isPending || saveMutation.isSuccess}
      errorMessage={saveMutation.error && t('leadQueue.storageFull')}
      onSave={(values) => saveMutation.mutate({ id: leadId, ...values })}
    />
  );
}
