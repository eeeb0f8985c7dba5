import type { ProjectReference } from '@moftah/api-client';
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
  project: ProjectReference;
  submitError: Error | null;
}

/** Says whether the lead can be registered at project, or why submitting failed. */
export function CilAvailabilityNotice({
  leadId,
  project,
  submitError,
}: CilAvailabilityNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const check = useCilConflictCheck({ leadId, projectId: project.id }).data;
  const ownCilId = check?.ownCilId;

  if (ownCilId) {
    return (
      <Notice icon={ShieldCheck} message={t('registerCil.ownMessage', { project: project.name })}>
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
        message={t('registerCil.conflictMessage', { project: project.name })}
      />
    );
  }
  return (
    <Notice
      tone={check ? 'success' : 'neutral'}
      icon={check ? ShieldCheck : ShieldEllipsis}
      title={check ? t('registerCil.availableTitle', { project: project.name }) : project.name}
      message={t('registerCil.availableMessage')}
    />
  );
}
