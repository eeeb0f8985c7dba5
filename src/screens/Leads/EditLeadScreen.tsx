import type { LeadDetail } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeadForm } from '@/components/leads/useLeadForm';
import { getErrorMessage } from '@/lib/errors';
import { showFieldErrors } from '@/lib/forms';
import type { ScreenProps } from '@/navigation/types';
import { useLead, useUpdateLead } from '@/queries/leads';

import { LeadFallbackScreen } from './components/LeadFallbackScreen';
import { LeadFormScreen } from './components/LeadFormScreen';
import { useCloseOnSuccess } from './hooks/useCloseOnSuccess';

export function EditLeadScreen({ route }: ScreenProps<'EditLead'>): ReactNode {
  const { t } = useTranslation();
  const leadQuery = useLead(route.params.leadId);
  if (!leadQuery.data) return <LeadFallbackScreen title={t('lead.edit')} query={leadQuery} />;
  return <EditLeadForm lead={leadQuery.data} />;
}

function EditLeadForm({ lead }: { lead: LeadDetail }): ReactNode {
  const { t } = useTranslation();
  const form = useLeadForm(lead);
  const updateLead = useUpdateLead(lead.id);
  useCloseOnSuccess(updateLead.isSuccess, t('leadForm.saved'));

  return (
    <LeadFormScreen
      title={t('lead.edit')}
      leadId={lead.id}
      form={form}
      isPhoneLocked={lead.isPhoneLocked}
      offlineMessage={t('errors.network_error')}
      isSaving={updateLead.isPending || updateLead.isSuccess}
      errorMessage={updateLead.error && getErrorMessage(updateLead.error)}
      onSave={(values) =>
        updateLead.mutate(values, { onError: (error) => showFieldErrors(form, error) })
      }
    />
  );
}
