import type { CilSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmedActionButton } from '@/components/ConfirmedActionButton';
import { Notice } from '@/components/Notice';
import { useWithdrawCil } from '@/queries/cils';

/** Withdraws an active CIL, or registers its client again once it has ended. */
export function CilAction({ cil }: { cil: CilSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdrawCil = useWithdrawCil(cil.id);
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
    <ConfirmedActionButton
      label={t('cil.withdraw')}
      variant="outline"
      title={t('cil.withdrawTitle')}
      message={t('cil.withdrawMessage', { name: cil.clientName, project: cil.project.name })}
      successMessage={t('cil.withdrawn')}
      isDestructive
      mutation={withdrawCil}
    />
  );
}
