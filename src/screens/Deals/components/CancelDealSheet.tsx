import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { DiscardChangesSheet } from '@/components/DiscardChangesSheet';
import { FormField } from '@/components/FormField';
import { useToast } from '@/contexts/ToastContext';
import { longTextSchema } from '@/lib/forms';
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
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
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

  if (isConfirmingClose) {
    return (
      <DiscardChangesSheet onDiscard={onClose} onKeepEditing={() => setIsConfirmingClose(false)} />
    );
  }

  return (
    <ConfirmSheet
      title={t('cancelDeal.title')}
      message={t('cancelDeal.message')}
      confirmLabel={t('cancelDeal.action')}
      dismissLabel={t('cancelDeal.keep')}
      isDestructive
      mutation={changeStage}
      onConfirm={submitForm}
      onClose={form.formState.isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      <FormField
        form={form}
        name="reason"
        label={t('cancelDeal.reason')}
        hint={t('cancelDeal.reasonHint')}
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
