import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmailField } from '@/components/EmailField';
import { FormErrorNotice } from '@/components/FormErrorNotice';
import { FormField } from '@/components/FormField';
import { IconTile } from '@/components/IconTile';
import { PasswordField } from '@/components/PasswordField';
import { useToast } from '@/contexts/ToastContext';
import { getErrorMessage } from '@/lib/errors';
import { emailSchema, showFieldErrors } from '@/lib/forms';
import { newPasswordSchema } from '@/lib/memberFields';
import { getNextKeyProps } from '@/lib/returnKey';
import type { ScreenProps } from '@/navigation/types';
import { useRequestPasswordReset, useSetPassword } from '@/queries/auth';
import { globalStyles } from '@/theme';

import { CodeField } from './components/CodeField';
import { CredentialsLayout } from './components/CredentialsLayout';

const CODE_LENGTH = 8;

const redemptionSchema = z.object({
  email: emailSchema,
  code: z.string().check(z.length(CODE_LENGTH, 'incomplete_code')),
  password: newPasswordSchema,
});

export function SetPasswordScreen({ route }: ScreenProps<'SetPassword'>): ReactNode {
  const { email, purpose } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const setPassword = useSetPassword();
  const requestCode = useRequestPasswordReset();
  const form = useForm({
    resolver: zodResolver(redemptionSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submitForm = form.handleSubmit((redemption) =>
    setPassword.mutate(redemption, { onError: (error) => showFieldErrors(form, error) }),
  );

  async function resendCode(): Promise<void> {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    requestCode.mutate(
      { email: form.getValues('email') },
      {
        onSuccess() {
          form.resetField('code');
          toast.showSuccess(t('setPassword.resent'));
        },
        onError: (error) => toast.showError(getErrorMessage(error)),
      },
    );
  }

  return (
    <CredentialsLayout
      title={t('setPassword.title')}
      illustration={<IconTile icon={MailCheck} tone="info" size="large" />}
      headline={t('setPassword.headline')}
      message={t(`setPassword.messages.${purpose}`)}
      footer={
        <>
          <FormErrorNotice form={form} error={setPassword.error} />
          <Button
            label={t('setPassword.submit')}
            isLoading={setPassword.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Card style={globalStyles.stack}>
        <FormField
          form={form}
          name="email"
          component={EmailField}
          {...getNextKeyProps(form, 'code')}
          label={t('signIn.email')}
          textContentType="username"
        />
        <FormField
          form={form}
          name="code"
          component={CodeField}
          {...getNextKeyProps(form, 'password')}
          label={t('setPassword.code')}
        />
        <FormField
          form={form}
          name="password"
          component={PasswordField}
          label={t('setPassword.newPassword')}
          hint={t('setPassword.passwordHint')}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <Button
        label={t('setPassword.resend')}
        variant="secondary"
        size="compact"
        isLoading={requestCode.isPending}
        onPress={resendCode}
      />
    </CredentialsLayout>
  );
}
