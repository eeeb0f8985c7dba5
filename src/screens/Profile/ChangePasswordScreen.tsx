import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { PasswordField } from '@/components/PasswordField';
import { useToast } from '@/contexts/ToastContext';
import { showFieldErrors } from '@/lib/forms';
import { newPasswordSchema, passwordSchema } from '@/lib/memberFields';
import { getNextKeyProps } from '@/lib/returnKey';
import type { ScreenProps } from '@/navigation/types';
import { useChangePassword } from '@/queries/auth';
import { globalStyles } from '@/theme';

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

  return (
    <FormScreen
      title={t('profile.routes.ChangePassword')}
      submitAction={{ label: t('changePassword.submit'), onPress: submitForm }}
      mutation={changePassword}
      form={form}
    >
      <Card style={globalStyles.stack}>
        <FormField
          form={form}
          name="currentPassword"
          component={PasswordField}
          {...getNextKeyProps(form, 'newPassword')}
          label={t('changePassword.currentPassword')}
          autoComplete="current-password"
        />
        <FormField
          form={form}
          name="newPassword"
          component={PasswordField}
          label={t('setPassword.newPassword')}
          hint={t('setPassword.passwordHint')}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <Notice message={t('changePassword.otherDevices')} />
    </FormScreen>
  );
}
