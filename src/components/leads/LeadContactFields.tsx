import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import { PhoneField } from '@/components/PhoneField';
import { getNextKeyProps } from '@/lib/returnKey';

import type { LeadForm } from './useLeadForm';

interface LeadContactFieldsProps {
  form: LeadForm;
  isPhoneLocked?: boolean;
  onSubmit: () => void;
}

/** The two required fields of a lead. An empty form opens with the name focused. */
export function LeadContactFields({
  form,
  isPhoneLocked = false,
  onSubmit,
}: LeadContactFieldsProps): ReactNode {
  const { t } = useTranslation();

  // Autofill is off because it would offer the member's own name and number.
  return (
    <>
      <FormField
        form={form}
        name="name"
        label={t('leadPicker.name')}
        autoFocus={!form.formState.defaultValues?.name}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...getNextKeyProps(form, 'phone')}
      />
      <FormField
        form={form}
        name="phone"
        component={PhoneField}
        label={t('leadPicker.phone')}
        hint={isPhoneLocked ? t('errors.lead_phone_locked') : t('leadForm.phoneHint')}
        readOnly={isPhoneLocked}
        trailing={isPhoneLocked && <Icon icon={Lock} size={16} />}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
