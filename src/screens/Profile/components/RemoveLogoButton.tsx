import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmedActionButton } from '@/components/ConfirmedActionButton';
import { useRemoveLogo } from '@/queries/profile';

export function RemoveLogoButton(): ReactNode {
  const { t } = useTranslation();
  const removeLogo = useRemoveLogo();
  return (
    <ConfirmedActionButton
      label={t('firmLogo.remove')}
      variant="outline"
      title={t('firmLogo.removeTitle')}
      message={t('firmLogo.removeMessage')}
      successMessage={t('firmLogo.removed')}
      isDestructive
      mutation={removeLogo}
    />
  );
}
