import { zodResolver } from '@hookform/resolvers/zod';
import { OfferKind, type ProjectReference } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { AppText } from '@/components/AppText';
import { ShareField } from '@/components/deals/ShareField';
import { FormField } from '@/components/FormField';
import { FormScreen } from '@/components/FormScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useToast } from '@/contexts/ToastContext';
import { longTextSchema, showFieldErrors } from '@/lib/forms';
import { sharePctSchema } from '@/lib/shares';
import type { ScreenProps } from '@/navigation/types';
import { useCreateOffer } from '@/queries/offers';

import { OfferProjectField } from './components/OfferProjectField';

const offerSchema = z.object({
  kind: z.enum(OfferKind),
  project: z.nullable(z.custom<ProjectReference>()),
  summary: longTextSchema,
  splitPct: sharePctSchema,
});

export function PostOfferScreen({ navigation }: ScreenProps<'PostOffer'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const createOffer = useCreateOffer();
  const form = useForm({
    resolver: zodResolver(offerSchema),
    defaultValues: { kind: OfferKind.have_client, project: null, summary: '', splitPct: '' },
  });
  const { field: kindField } = useController({ control: form.control, name: 'kind' });

  const submitForm = form.handleSubmit(({ project, ...values }) =>
    createOffer.mutate(
      { ...values, projectId: project?.id },
      {
        onSuccess(offer) {
          toast.showSuccess(t('postOffer.posted'));
          navigation.replace('OfferDetail', { offerId: offer.id });
        },
        onError: (error) => showFieldErrors(form, error),
      },
    ),
  );

  return (
    <FormScreen
      title={t('postOffer.title')}
      submitAction={{ label: t('postOffer.submit'), onPress: submitForm }}
      mutation={createOffer}
      form={form}
      hasChanges={form.formState.isDirty}
    >
      <SegmentedControl
        options={Object.values(OfferKind).map((value) => ({
          value,
          label: t(`postOffer.kind.${value}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <AppText variant="caption" color="secondary">
        {t(`postOffer.kindHint.${kindField.value}`)}
      </AppText>
      <Controller
        control={form.control}
        name="project"
        render={({ field }) => (
          <OfferProjectField project={field.value} onChange={field.onChange} />
        )}
      />
      <FormField
        form={form}
        name="summary"
        label={t('postOffer.summary')}
        placeholder={t(`postOffer.summaryPlaceholder.${kindField.value}`)}
        hint={t('postOffer.summaryHint')}
        multiline
      />
      <FormField
        form={form}
        name="splitPct"
        component={ShareField}
        label={t('offer.takerShare')}
        hint={t('postOffer.shareHint')}
      />
    </FormScreen>
  );
}
