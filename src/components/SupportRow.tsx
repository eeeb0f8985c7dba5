import Headset from 'lucide-react-native/icons/headset';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from './MenuRow';
import { SupportSheet } from './SupportSheet';

export function SupportRow(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuRow icon={Headset} title={t('support.title')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <SupportSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
