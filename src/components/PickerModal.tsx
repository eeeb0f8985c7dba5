import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { ModalWindow } from './ModalWindow';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface PickerModalProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Covers the screen with a searchable list, which needs more room than a sheet has. */
export function PickerModal({ title, onClose, children }: PickerModalProps): ReactNode {
  const { t } = useTranslation();
  const closeButton = <IconButton icon={X} label={t('common.close')} onPress={onClose} />;
  return (
    <ModalWindow onClose={onClose}>
      {/* The modal also covers the tab bar, so Screen must apply the bottom inset itself. */}
      <BottomTabBarHeightContext value={undefined}>
        <Screen header={<ScreenHeader title={title} leading={null} trailing={closeButton} />}>
          {children}
        </Screen>
      </BottomTabBarHeightContext>
    </ModalWindow>
  );
}
