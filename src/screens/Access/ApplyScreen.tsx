import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { FormErrorNotice } from '@/components/FormErrorNotice';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { UploadProgress } from '@/components/UploadProgress';
import { showFieldErrors } from '@/lib/forms';
import type { ScreenProps } from '@/navigation/types';
import { useSubmitApplication } from '@/queries/applications';

import { applicationSchema, EMPTY_APPLICATION } from './applicationSchema';
import { ContactFields, LicenseFields } from './components/ApplicationFields';
import { MemberTypeField } from './components/MemberTypeField';

export function ApplyScreen({ navigation, route }: ScreenProps<'Apply'>): ReactNode {
  const { t } = useTranslation();
  const submission = useSubmitApplication();
  const form = useForm({
    resolver: zodResolver(applicationSchema),
    defaultValues: { ...EMPTY_APPLICATION, ...route.params },
  });
  const submitForm = form.handleSubmit((fields) =>
    submission.mutate(fields, {
      onSuccess: (application) =>
        navigation.reset({
          index: 1,
          routes: [{ name: 'Welcome' }, { name: 'ApplicationStatus', params: { application } }],
        }),
      onError: (error) => showFieldErrors(form, error),
    }),
  );

  const footer = (
    <>
      {submission.isPending && <UploadProgress fraction={submission.uploadedFraction} />}
      <FormErrorNotice form={form} error={submission.error} />
      <Button
        label={t(submission.isError ? 'common.tryAgain' : 'apply.submit')}
        isLoading={submission.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('apply.title')} />}
      footer={footer}
      offlineMessage={t('apply.offline')}
    >
      <ScreenScrollView>
        <SectionHeader title={t('apply.typeSection')} />
        <Controller
          control={form.control}
          name="type"
          render={({ field }) => <MemberTypeField value={field.value} onChange={field.onChange} />}
        />
        <SectionHeader title={t('apply.contactSection')} />
        <ContactFields form={form} />
        <SectionHeader title={t('apply.licenseSection')} />
        <LicenseFields form={form} />
      </ScreenScrollView>
      <DiscardChangesGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
