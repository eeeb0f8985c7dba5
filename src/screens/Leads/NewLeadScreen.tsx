import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeadForm } from '@/components/leads/useLeadForm';
import { useLeadQueue } from '@/contexts/LeadQueueContext';
import type { ScreenProps } from '@/navigation/types';

import { LeadFormScreen } from './components/LeadFormScreen';
import { useCloseOnSuccess } from './hooks/useCloseOnSuccess';

export function NewLeadScreen({ route }: ScreenProps<'NewLead'>): ReactNode {
  const { t } = useTranslation();
  const [leadId] = useState(() => route.params?.rejectedLeadId ?? randomUUID());
  const { queuedLeads, saveLead } = useLeadQueue();
  const form = useLeadForm(queuedLeads.find(({ id }) => id === leadId));
  const saveMutation = useMutation({ mutationFn: saveLead });
  useCloseOnSuccess(saveMutation.isSuccess, t('leadForm.saved'));

  return (
    <LeadFormScreen
      title={route.params ? t('lead.edit') : t('leadPicker.newLead')}
      leadId={leadId}
      form={form}
      offlineMessage={t('leadForm.offline')}
      isSaving={saveMutation.isPending || saveMutation.isSuccess}
      errorMessage={saveMutation.error && t('leadQueue.storageFull')}
      onSave={(values) => saveMutation.mutate({ id: leadId, ...values })}
    />
  );
}
