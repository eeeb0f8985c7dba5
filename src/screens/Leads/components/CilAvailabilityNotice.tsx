import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldEllipsis from 'lucide-react-native/icons/shield-ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { getErrorMessage } from '@/lib/errors';
import { useCilConflictCheck } from '@/queries/cils';

interface CilAvailabilityNoticeProps {
  leadId: string;
  projectId: string;
  submitError: Error | null;
}

/** Says whether the lead can be registered at projectId, or why submitting failed. */
export function CilAvailabilityNotice({
  leadId,
  projectId,
  submitError,
}: CilAvailabilityNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const check = useCilConflictCheck({ leadId, projectId }).data;
  const ownCilId = check?.ownCilId;

  if (ownCilId) {
    return (
      <Notice
        icon={ShieldCheck}
        message={t('registerCil.ownMessage', { project: check.projectName })}
      >
        <TextButton
          label={t('registerCil.openOwnCil')}
          onPress={() => navigation.navigate('CilDetail', { cilId: ownCilId })}
        />
      </Notice>
    );
  }
  if (submitError) {
    return (
      <Notice
        tone="danger"
        title={t('registerCil.failedTitle')}
        message={getErrorMessage(submitError)}
      />
    );
  }
  if (check?.hasConflict) {
    return (
      <Notice
        tone="danger"
        icon={ShieldAlert}
        title={t('registerCil.conflictTitle')}
        message={t('registerCil.conflictMessage', { project: check.projectName })}
      />
    );
  }
  return (
    <Notice
      tone={check ? 'success' : 'neutral'}
      icon={check ? ShieldCheck : ShieldEllipsis}
      title={check && t('registerCil.availableTitle', { project: check.projectName })}
      message={t('registerCil.availableMessage')}
    />
  );
}
