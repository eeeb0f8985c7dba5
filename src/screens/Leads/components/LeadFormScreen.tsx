import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { FormField } from '@/components/FormField';
import { IntegerField } from '@/components/IntegerField';
import { DuplicateLeadNotice } from '@/components/leads/DuplicateLeadNotice';
import { LeadContactFields } from '@/components/leads/LeadContactFields';
import type { LeadForm, LeadValues } from '@/components/leads/useLeadForm';
import { Notice } from '@/components/Notice';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { getFieldProps } from '@/lib/forms';
import { getNextKeyProps } from '@/lib/returnKey';

interface LeadFormScreenProps {
  title: string;
  leadId: string;
  form: LeadForm;
  isPhoneLocked?: boolean;
  offlineMessage: string;
  isSaving: boolean;
  errorMessage: string | null;
  onSave: (values: LeadValues) => void;
}

export function LeadFormScreen({
  title,
  leadId,
  form,
  isPhoneLocked,
  offlineMessage,
  isSaving,
  errorMessage,
  onSave,
}: LeadFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const submitForm = form.handleSubmit((values) => onSave(values));

  const footer = (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer} offlineMessage={offlineMessage}>
      <ScreenScrollView>
        <LeadContactFields form={form} isPhoneLocked={isPhoneLocked} onSubmit={submitForm} />
        <DuplicateLeadNotice
          form={form}
          leadId={leadId}
          actionLabel={t('leadForm.openDuplicate')}
          onSelect={(duplicateId) => navigation.navigate('LeadDetail', { leadId: duplicateId })}
        />
        <SectionHeader title={t('leadForm.requirements')} />
        <FormField
          form={form}
          name="interest"
          label={t('lead.interest')}
          placeholder={t('leadForm.interestPlaceholder')}
          isOptional
          {...getNextKeyProps(form, 'budgetEgp')}
        />
        <Controller
          control={form.control}
          name="budgetEgp"
          render={(controller) => (
            <IntegerField
              {...getFieldProps(controller)}
              label={t('leadForm.budget')}
              isOptional
              returnKeyType="done"
              onSubmitEditing={() => submitForm()}
            />
          )}
        />
      </ScreenScrollView>
      <DiscardChangesGuard hasChanges={isDirty && !isSaving} />
    </Screen>
  );
}
