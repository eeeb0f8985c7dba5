import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { EmailField } from '@/components/EmailField';
import { PhoneField } from '@/components/PhoneField';
import { TextField } from '@/components/TextField';
import { getFieldProps } from '@/lib/forms';
import { getNextKeyProps } from '@/lib/returnKey';
import { globalStyles } from '@/theme';

import type { ApplicationForm } from '../applicationSchema';
import { DocumentField } from './DocumentField';

export function ContactFields({ form }: { form: ApplicationForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={globalStyles.stack}>
      <Controller
        control={form.control}
        name="fullName"
        render={(controller) => (
          <TextField
            {...getFieldProps(controller)}
            {...getNextKeyProps(form, 'phone')}
            label={t('membership.fullName')}
            placeholder={t('apply.fullNamePlaceholder')}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      />
      <Controller
        control={form.control}
        name="phone"
        render={(controller) => (
          <PhoneField
            {...getFieldProps(controller)}
            {...getNextKeyProps(form, 'email')}
            label={t('membership.phone')}
            autoComplete="tel"
          />
        )}
      />
      <Controller
        control={form.control}
        name="email"
        render={(controller) => (
          <EmailField
            {...getFieldProps(controller)}
            {...getNextKeyProps(form, 'licenseNo')}
            label={t('signIn.email')}
            hint={t('apply.emailHint')}
          />
        )}
      />
    </Card>
  );
}

export function LicenseFields({ form }: { form: ApplicationForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={globalStyles.stack}>
      <Controller
        control={form.control}
        name="licenseNo"
        render={(controller) => (
          <TextField
            {...getFieldProps(controller)}
            {...getNextKeyProps(form, 'firmName')}
            label={t('membership.licenseNo')}
            isLeftToRight
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      />
      <Controller
        control={form.control}
        name="firmName"
        render={(controller) => (
          <TextField
            {...getFieldProps(controller)}
            label={t('membership.firmName')}
            isOptional
            autoCapitalize="words"
            returnKeyType="done"
          />
        )}
      />
      <Controller
        control={form.control}
        name="photo"
        render={(controller) => <DocumentField {...getFieldProps(controller)} />}
      />
    </Card>
  );
}
