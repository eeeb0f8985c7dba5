import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useToast } from '@/contexts/ToastContext';
import { useRemoveLogo } from '@/queries/profile';

export function RemoveLogoButton(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const removal = useRemoveLogo();
  const [isConfirming, setIsConfirming] = useState(false);

  function removeLogo(): void {
    removal.mutate(undefined, { onSuccess: () => toast.showSuccess(t('firmLogo.removed')) });
  }

  return (
    <>
      <Button
        label={t('firmLogo.remove')}
        variant="outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('firmLogo.removeTitle')}
          message={t('firmLogo.removeMessage')}
          confirmLabel={t('firmLogo.remove')}
          isDestructive
          mutation={removal}
          onConfirm={removeLogo}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
