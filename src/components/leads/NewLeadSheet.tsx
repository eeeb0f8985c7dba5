import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { DiscardChangesSheet } from '@/components/DiscardChangesSheet';
import { FormErrorNotice } from '@/components/FormErrorNotice';
import { showFieldErrors } from '@/lib/forms';
import { useCreateLead } from '@/queries/leads';

import { DuplicateLeadNotice } from './DuplicateLeadNotice';
import { LeadContactFields } from './LeadContactFields';
import { useLeadForm } from './useLeadForm';

interface NewLeadSheetProps {
  /** Receives the new lead, or the existing duplicate that the member chose instead. */
  onCreate: (leadId: string) => void;
  onClose: () => void;
}

export function NewLeadSheet({ onCreate, onClose }: NewLeadSheetProps): ReactNode {
  const { t } = useTranslation();
  const [leadId] = useState(randomUUID);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const createLead = useCreateLead();
  const form = useLeadForm();

  function selectLead(id: string): void {
    onClose();
    onCreate(id);
  }

  const submitForm = form.handleSubmit((values) =>
    createLead.mutate(
      { id: leadId, ...values },
      {
        onSuccess: () => selectLead(leadId),
        onError: (error) => showFieldErrors(form, error),
      },
    ),
  );

  if (isConfirmingClose) {
    return (
      <DiscardChangesSheet onDiscard={onClose} onKeepEditing={() => setIsConfirmingClose(false)} />
    );
  }
  return (
    <BottomSheet
      title={t('leadPicker.newLead')}
      onClose={form.formState.isDirty ? () => setIsConfirmingClose(true) : onClose}
      footer={
        <Button label={t('common.save')} isLoading={createLead.isPending} onPress={submitForm} />
      }
    >
      <LeadContactFields form={form} onSubmit={submitForm} />
      <DuplicateLeadNotice
        form={form}
        leadId={leadId}
        actionLabel={t('leadForm.useDuplicate')}
        isSavedLeadRequired
        onSelect={selectLead}
      />
      <FormErrorNotice form={form} error={createLead.error} />
    </BottomSheet>
  );
}
