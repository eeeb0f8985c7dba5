import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmailField } from '@/components/EmailField';
import { Logo } from '@/components/Logo';
import { ErrorNotice } from '@/components/Notice';
import { PasswordField } from '@/components/PasswordField';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { emailSchema, getFieldProps } from '@/lib/forms';
import { useSignIn } from '@/queries/auth';
import { spacing } from '@/theme';

const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().check(z.minLength(1, 'required')),
});

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = form.handleSubmit((credentials) => signIn.mutate(credentials));

  return (
    <Screen
      header={<ScreenHeader title={t('signIn.title')} />}
      footer={
        <Button label={t('signIn.title')} isLoading={signIn.isPending} onPress={submitForm} />
      }
      offlineMessage={t('errors.network_error')}
    >
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Logo size={56} />
          <AppText variant="headline">{t('signIn.headline')}</AppText>
          <AppText color="secondary" align="center">
            {t('signIn.message')}
          </AppText>
        </View>
        <Controller
          control={form.control}
          name="email"
          render={(controller) => (
            <EmailField
              {...getFieldProps(controller)}
              label={t('signIn.email')}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('password')}
            />
          )}
        />
        <Controller
          control={form.control}
          name="password"
          render={(controller) => (
            <PasswordField
              {...getFieldProps(controller)}
              label={t('signIn.password')}
              autoComplete="current-password"
              returnKeyType="go"
              onSubmitEditing={() => submitForm()}
            />
          )}
        />
        <ErrorNotice error={signIn.error} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
});
