import Headset from 'lucide-react-native/icons/headset';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SupportSheet } from './SupportSheet';
import { TextButton } from './TextButton';

export function SupportButton(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TextButton icon={Headset} label={t('support.title')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <SupportSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
