import type { CilSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { useToast } from '@/contexts/ToastContext';
import { useWithdrawCil } from '@/queries/cils';

/** Withdraws an active CIL, or registers its client again once it has ended. */
export function CilAction({ cil }: { cil: CilSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawCil = useWithdrawCil();
  const { leadId, projectId } = cil;

  if (cil.isLeadReassigned) return <Notice tone="neutral" message={t('cil.leadReassigned')} />;
  if (!cil.isActive) {
    return (
      <Button
        label={t('cil.registerAgain')}
        onPress={() => navigation.navigate('RegisterCil', { leadId, projectId })}
      />
    );
  }
  return (
    <>
      <Button label={t('cil.withdraw')} variant="outline" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('cil.withdrawTitle')}
          message={t('cil.withdrawMessage', { name: cil.clientName, project: cil.project.name })}
          confirmLabel={t('cil.withdraw')}
          isDestructive
          mutation={withdrawCil}
          onConfirm={() =>
            withdrawCil.mutate(cil.id, { onSuccess: () => toast.showSuccess(t('cil.withdrawn')) })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
