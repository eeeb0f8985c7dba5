import { zodResolver } from '@hookform/resolvers/zod';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmailField } from '@/components/EmailField';
import { FormField } from '@/components/FormField';
import { IconTile } from '@/components/IconTile';
import { ErrorNotice } from '@/components/Notice';
import { emailSchema } from '@/lib/forms';
import type { ScreenProps } from '@/navigation/types';
import { useRequestPasswordReset } from '@/queries/auth';

import { CredentialsLayout } from './components/CredentialsLayout';

const resetSchema = z.object({ email: emailSchema });

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordReset();
  const form = useForm({ resolver: zodResolver(resetSchema), defaultValues: route.params });
  const submitForm = form.handleSubmit(({ email }) =>
    requestReset.mutate(
      { email },
      { onSuccess: () => navigation.replace('SetPassword', { email, purpose: 'reset' }) },
    ),
  );

  return (
    <CredentialsLayout
      title={t('resetPassword.title')}
      illustration={<IconTile icon={LockKeyhole} tone="info" size="large" />}
      headline={t('resetPassword.headline')}
      message={t('resetPassword.message')}
      footer={
        <>
          <ErrorNotice error={requestReset.error} />
          <Button
            label={t('resetPassword.submit')}
            isLoading={requestReset.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Card>
        <FormField
          form={form}
          name="email"
          component={EmailField}
          label={t('signIn.email')}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </CredentialsLayout>
  );
}
