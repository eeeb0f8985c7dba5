import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormErrorNotice } from '@/components/FormErrorNotice';
import { Notice } from '@/components/Notice';
import { PasswordField } from '@/components/PasswordField';
import { useToast } from '@/contexts/ToastContext';
import { getFieldProps, showFieldErrors } from '@/lib/forms';
import { newPasswordSchema, passwordSchema } from '@/lib/memberFields';
import { getNextKeyProps } from '@/lib/returnKey';
import type { ScreenProps } from '@/navigation/types';
import { useChangePassword } from '@/queries/auth';
import { globalStyles } from '@/theme';

import { SettingsLayout } from './components/SettingsLayout';

const changeSchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(changeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submitForm = form.handleSubmit((change) =>
    changePassword.mutate(change, {
      onSuccess() {
        toast.showSuccess(t('changePassword.saved'));
        navigation.goBack();
      },
      onError: (error) => showFieldErrors(form, error),
    }),
  );

  const footer = (
    <>
      <FormErrorNotice form={form} error={changePassword.error} />
      <Button
        label={t('changePassword.submit')}
        isLoading={changePassword.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <SettingsLayout title={t('profile.routes.ChangePassword')} footer={footer}>
      <Card style={globalStyles.stack}>
        <Controller
          control={form.control}
          name="currentPassword"
          render={(controller) => (
            <PasswordField
              {...getFieldProps(controller)}
              {...getNextKeyProps(form, 'newPassword')}
              label={t('changePassword.currentPassword')}
              autoComplete="current-password"
            />
          )}
        />
        <Controller
          control={form.control}
          name="newPassword"
          render={(controller) => (
            <PasswordField
              {...getFieldProps(controller)}
              label={t('setPassword.newPassword')}
              hint={t('setPassword.passwordHint')}
              autoComplete="new-password"
              returnKeyType="done"
              onSubmitEditing={() => submitForm()}
            />
          )}
        />
      </Card>
      <Notice message={t('changePassword.otherDevices')} />
    </SettingsLayout>
  );
}
