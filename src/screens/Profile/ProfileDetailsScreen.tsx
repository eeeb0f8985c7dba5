import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { FormScreen } from '@/components/FormScreen';
import { PhoneField } from '@/components/PhoneField';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { optionalNameSchema, showFieldErrors } from '@/lib/forms';
import { egyptianMobileSchema } from '@/lib/memberFields';
import { getNextKeyProps } from '@/lib/returnKey';
import type { ScreenProps } from '@/navigation/types';
import { useUpdateProfileDetails } from '@/queries/profile';
import { globalStyles } from '@/theme';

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

  return (
    <FormScreen
      title={t('profile.routes.ProfileDetails')}
      submitAction={{ label: t('common.save'), isDisabled: !isDirty, onPress: submitForm }}
      mutation={updateDetails}
      form={form}
      hasChanges={isDirty}
    >
      <SectionHeader title={t('profileDetails.editableSection')} />
      <Card style={globalStyles.stack}>
        <FormField
          form={form}
          name="phone"
          component={PhoneField}
          {...getNextKeyProps(form, 'firmName')}
          label={t('membership.phone')}
          autoComplete="tel"
        />
        <FormField
          form={form}
          name="firmName"
          label={t('membership.firmName')}
          isOptional
          autoCapitalize="words"
          returnKeyType="done"
        />
      </Card>
      <VerifiedDetails member={member} />
    </FormScreen>
  );
}
