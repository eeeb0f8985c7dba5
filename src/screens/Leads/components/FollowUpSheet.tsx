import { getErrorCode, getFieldErrors, type LeadSummary } from '@moftah/api-client';
import { isFuture } from 'date-fns/isFuture';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import type { ButtonProps } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Chip, ChipRow } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { useToast } from '@/contexts/ToastContext';
import { translateErrorCode } from '@/lib/errors';
import { FOLLOW_UP_PRESETS, getPresetTimes } from '@/lib/followUps';
import { useUpdateLead } from '@/queries/leads';

import { FutureTimeField } from './FutureTimeField';

interface FollowUpSheetProps {
  lead: LeadSummary;
  onClose: () => void;
}

export function FollowUpSheet({ lead, onClose }: FollowUpSheetProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutate: updateLead, isPending, variables, error } = useUpdateLead(lead.id);
  const [presetTimes] = useState(() => getPresetTimes(new Date()));
  const [selectedTime, setSelectedTime] = useState(() =>
    lead.followUpAt && isFuture(lead.followUpAt) ? new Date(lead.followUpAt) : presetTimes.tomorrow,
  );
  const errorCode = error && (getFieldErrors(error)[0]?.code ?? getErrorCode(error));

  function saveFollowUp(followUpAt: string | null): void {
    updateLead(
      { followUpAt },
      {
        onSuccess() {
          onClose();
          toast.showSuccess(followUpAt ? t('followUp.saved') : t('followUp.completed'));
        },
      },
    );
  }

  const completeButton: ButtonProps = {
    label: t('followUp.complete'),
    variant: 'outline',
    isLoading: isPending && variables.followUpAt === null,
    onPress: () => saveFollowUp(null),
  };
  const saveButton: ButtonProps = {
    label: t('common.save'),
    isLoading: isPending && variables.followUpAt !== null,
    onPress: () => saveFollowUp(selectedTime.toISOString()),
  };
  const footer = (
    <>
      {errorCode !== null && <Notice tone="danger" message={translateErrorCode(errorCode)} />}
      <ButtonRow buttons={lead.followUpAt ? [completeButton, saveButton] : [saveButton]} />
    </>
  );

  return (
    <BottomSheet title={t('followUp.title')} onClose={onClose} footer={footer}>
      <AppText color="onTint">{t('followUp.message', { name: lead.name })}</AppText>
      <ChipRow>
        {FOLLOW_UP_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`followUp.presets.${preset}`)}
            isSelected={presetTimes[preset].getTime() === selectedTime.getTime()}
            onPress={() => setSelectedTime(presetTimes[preset])}
          />
        ))}
      </ChipRow>
      <FutureTimeField value={selectedTime} onChange={setSelectedTime} />
    </BottomSheet>
  );
}
