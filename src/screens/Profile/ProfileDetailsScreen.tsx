import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { FormErrorNotice } from '@/components/FormErrorNotice';
import { PhoneField } from '@/components/PhoneField';
import { SectionHeader } from '@/components/SectionHeader';
import { TextField } from '@/components/TextField';
import { useMember } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { getFieldProps, optionalNameSchema, showFieldErrors } from '@/lib/forms';
import { egyptianMobileSchema } from '@/lib/memberFields';
import { getNextKeyProps } from '@/lib/returnKey';
import type { ScreenProps } from '@/navigation/types';
import { useUpdateProfileDetails } from '@/queries/profile';
import { globalStyles } from '@/theme';

import { SettingsLayout } from './components/SettingsLayout';
import { VerifiedDetails } from './components/VerifiedDetails';

const detailsSchema = z.object({ phone: egyptianMobileSchema, firmName: optionalNameSchema });

export function ProfileDetailsScreen({ navigation }: ScreenProps<'ProfileDetails'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const member = useMember();
  const updateDetails = useUpdateProfileDetails();
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { phone: member.phone, firmName: member.firmName ?? '' },
  });
  const { isDirty } = form.formState;
  const submitForm = form.handleSubmit((details) =>
    updateDetails.mutate(details, {
      onSuccess() {
        toast.showSuccess(t('profileDetails.saved'));
        navigation.goBack();
      },
      onError: (error) => showFieldErrors(form, error),
    }),
  );

  const footer = (
    <>
      <FormErrorNotice form={form} error={updateDetails.error} />
      <Button
        label={t('common.save')}
        isDisabled={!isDirty}
        isLoading={updateDetails.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <SettingsLayout title={t('profile.routes.ProfileDetails')} footer={footer}>
      <SectionHeader title={t('profileDetails.editableSection')} />
      <Card style={globalStyles.stack}>
        <Controller
          control={form.control}
          name="phone"
          render={(controller) => (
            <PhoneField
              {...getFieldProps(controller)}
              {...getNextKeyProps(form, 'firmName')}
              label={t('membership.phone')}
              autoComplete="tel"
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
      </Card>
      <VerifiedDetails member={member} />
      <DiscardChangesGuard
        hasChanges={isDirty && (updateDetails.isIdle || updateDetails.isError)}
      />
    </SettingsLayout>
  );
}
