import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { PhoneField } from '@/components/PhoneField';
import { TextField } from '@/components/TextField';
import { getFieldProps, nameSchema, phoneSchema, showFieldErrors } from '@/lib/forms';
import { useCreateLead } from '@/queries/leads';

const leadSchema = z.object({ name: nameSchema, phone: phoneSchema });

interface NewLeadSheetProps {
  onCreate: (leadId: string) => void;
  onClose: () => void;
}

export function NewLeadSheet({ onCreate, onClose }: NewLeadSheetProps): ReactNode {
  const { t } = useTranslation();
  const [leadId] = useState(randomUUID);
  const createLead = useCreateLead();
  const form = useForm({
    resolver: zodResolver(leadSchema),
    defaultValues: { name: '', phone: '' },
  });

  const submitForm = form.handleSubmit((values) =>
    createLead.mutate(
      { id: leadId, ...values },
      {
        onSuccess() {
          onClose();
          onCreate(leadId);
        },
        onError: (error) => showFieldErrors(form, error),
      },
    ),
  );

  return (
    <BottomSheet
      title={t('leadPicker.newLead')}
      onClose={onClose}
      footer={
        <Button label={t('common.save')} isLoading={createLead.isPending} onPress={submitForm} />
      }
    >
      <Controller
        control={form.control}
        name="name"
        render={(controller) => (
          <TextField
            {...getFieldProps(controller)}
            label={t('leadPicker.name')}
            autoFocus
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('phone')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="phone"
        render={(controller) => (
          <PhoneField
            {...getFieldProps(controller)}
            label={t('leadPicker.phone')}
            returnKeyType="done"
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      <ErrorNotice error={createLead.error} />
    </BottomSheet>
  );
}
