import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { EmailField } from '@/components/EmailField';
import { FormField } from '@/components/FormField';
import { PhoneField } from '@/components/PhoneField';
import { getFieldProps } from '@/lib/forms';
import { getNextKeyProps } from '@/lib/returnKey';
import { globalStyles } from '@/theme';

import type { ApplicationForm } from '../applicationSchema';
import { DocumentField } from './DocumentField';

export function ContactFields({ form }: { form: ApplicationForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={globalStyles.stack}>
      <FormField
        form={form}
        name="fullName"
        {...getNextKeyProps(form, 'phone')}
        label={t('membership.fullName')}
        placeholder={t('apply.fullNamePlaceholder')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="phone"
        component={PhoneField}
        {...getNextKeyProps(form, 'email')}
        label={t('membership.phone')}
        autoComplete="tel"
      />
      <FormField
        form={form}
        name="email"
        component={EmailField}
        {...getNextKeyProps(form, 'licenseNo')}
        label={t('signIn.email')}
        hint={t('apply.emailHint')}
      />
    </Card>
  );
}

export function LicenseFields({ form }: { form: ApplicationForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={globalStyles.stack}>
      <FormField
        form={form}
        name="licenseNo"
        {...getNextKeyProps(form, 'firmName')}
        label={t('membership.licenseNo')}
        isLeftToRight
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="firmName"
        label={t('membership.firmName')}
        isOptional
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="photo"
        render={(controller) => <DocumentField {...getFieldProps(controller)} />}
      />
    </Card>
  );
}
