import type { DealDetail, DealStage } from '@moftah/api-client';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { useToast } from '@/contexts/ToastContext';
import { useChangeDealStage } from '@/queries/deals';

interface AdvanceStageButtonProps {
  deal: DealDetail;
  nextStage: DealStage;
}

export function AdvanceStageButton({ deal, nextStage }: AdvanceStageButtonProps): ReactNode {
  const { t } = useTranslation();
  // Fixed when the sheet opens, so that a retry after a lost response cannot advance again.
  const [targetStage, setTargetStage] = useState<DealStage | null>(null);
  return (
    <>
      <Button
        label={t('advanceStage.action', { stage: t(`deal.stage.${nextStage}`) })}
        trailingIcon={ArrowRight}
        onPress={() => setTargetStage(nextStage)}
      />
      {targetStage && (
        <AdvanceStageSheet deal={deal} stage={targetStage} onClose={() => setTargetStage(null)} />
      )}
    </>
  );
}

interface AdvanceStageSheetProps {
  deal: DealDetail;
  stage: DealStage;
  onClose: () => void;
}

function AdvanceStageSheet({ deal, stage, onClose }: AdvanceStageSheetProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const changeStage = useChangeDealStage(deal.id);
  const stageName = t(`deal.stage.${stage}`);
  const hasSheetChanged = deal.actions.unitConflict === 'sheet_changed';

  function advanceStage(): void {
    changeStage.mutate(
      { stage, isSheetChangeConfirmed: hasSheetChanged },
      {
        onSuccess() {
          onClose();
          toast.showSuccess(t('advanceStage.moved', { stage: stageName }));
        },
      },
    );
  }

  return (
    <ConfirmSheet
      title={t('advanceStage.title', { stage: stageName })}
      message={t('advanceStage.message', { context: stage })}
      confirmLabel={
        hasSheetChanged
          ? t('advanceStage.confirmSheetChange')
          : t('advanceStage.confirm', { stage: stageName })
      }
      mutation={changeStage}
      onConfirm={advanceStage}
      onClose={onClose}
    >
      {hasSheetChanged && (
        <Notice tone="warning" message={t('deal.unitConflict.sheet_changed.message')} />
      )}
    </ConfirmSheet>
  );
}
