import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuRow } from '@/components/MenuRow';
import { useSession } from '@/contexts/SessionContext';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <MenuRow
        icon={LogOut}
        title={t('profile.signOut')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('profile.signOutTitle')}
          message={t('profile.signOutMessage')}
          confirmLabel={t('profile.signOut')}
          isDestructive
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
