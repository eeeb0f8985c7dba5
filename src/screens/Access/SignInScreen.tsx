import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';

import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { EmailField } from '@/components/EmailField';
import { FormField } from '@/components/FormField';
import { Logo } from '@/components/Logo';
import { MenuRow } from '@/components/MenuRow';
import { ErrorNotice } from '@/components/Notice';
import { PasswordField } from '@/components/PasswordField';
import { SupportRow } from '@/components/SupportRow';
import { TextButton } from '@/components/TextButton';
import { emailSchema } from '@/lib/forms';
import { passwordSchema } from '@/lib/memberFields';
import { getNextKeyProps } from '@/lib/returnKey';
import type { ScreenProps } from '@/navigation/types';
import { useSignIn } from '@/queries/auth';
import { globalStyles } from '@/theme';

import { CredentialsLayout } from './components/CredentialsLayout';

const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = form.handleSubmit((credentials) => signIn.mutate(credentials));
  const getEmail = (): string => form.getValues('email');

  return (
    <CredentialsLayout
      title={t('signIn.title')}
      illustration={<Logo size={56} />}
      headline={t('signIn.headline')}
      message={t('signIn.message')}
      footer={
        <>
          <ErrorNotice error={signIn.error} />
          <Button label={t('signIn.title')} isLoading={signIn.isPending} onPress={submitForm} />
        </>
      }
    >
      <Card style={globalStyles.stack}>
        <FormField
          form={form}
          name="email"
          component={EmailField}
          {...getNextKeyProps(form, 'password')}
          label={t('signIn.email')}
          textContentType="username"
        />
        <FormField
          form={form}
          name="password"
          component={PasswordField}
          label={t('signIn.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <View style={styles.resetLink}>
          <TextButton
            label={t('signIn.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword', { email: getEmail() })}
          />
        </View>
      </Card>
      <RowGroup>
        <MenuRow
          icon={KeyRound}
          title={t('signIn.haveInvitation')}
          onPress={() =>
            navigation.navigate('SetPassword', { email: getEmail(), purpose: 'invitation' })
          }
        />
        <MenuRow
          icon={UserRoundPlus}
          title={t('apply.title')}
          onPress={() => navigation.navigate('Apply')}
        />
        <SupportRow />
      </RowGroup>
    </CredentialsLayout>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignItems: 'flex-end' },
});
