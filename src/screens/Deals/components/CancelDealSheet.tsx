import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { TextField } from '@/components/TextField';
import { useToast } from '@/contexts/ToastContext';
import { getFieldProps, longTextSchema } from '@/lib/forms';
import { useChangeDealStage } from '@/queries/deals';

const cancellationSchema = z.object({ reason: longTextSchema });

interface CancelDealSheetProps {
  dealId: string;
  onClose: () => void;
}

export function CancelDealSheet({ dealId, onClose }: CancelDealSheetProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const changeStage = useChangeDealStage(dealId);
  const form = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { reason: '' },
  });

  const submitForm = form.handleSubmit(({ reason }) =>
    changeStage.mutate(
      { stage: 'cancelled', reason },
      {
        onSuccess() {
          onClose();
          toast.showSuccess(t('cancelDeal.cancelled'));
        },
      },
    ),
  );

  return (
    <ConfirmSheet
      title={t('cancelDeal.title')}
      message={t('cancelDeal.message')}
      confirmLabel={t('cancelDeal.action')}
      dismissLabel={t('cancelDeal.keep')}
      isDestructive
      mutation={changeStage}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="reason"
        render={(controller) => (
          <TextField
            {...getFieldProps(controller)}
            label={t('cancelDeal.reason')}
            hint={t('cancelDeal.reasonHint')}
            returnKeyType="done"
          />
        )}
      />
    </ConfirmSheet>
  );
}
