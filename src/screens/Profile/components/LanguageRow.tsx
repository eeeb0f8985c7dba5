import { Language } from '@moftah/api-client';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { OptionSheet } from '@/components/OptionSheet';
import { getAppLanguage, LANGUAGE_NAMES } from '@/lib/language';
import { useSwitchMemberLanguage } from '@/queries/profile';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const switchLanguage = useSwitchMemberLanguage();
  const appLanguage = getAppLanguage();
  const options = Object.values(Language).map((language) => ({
    value: language,
    label: LANGUAGE_NAMES[language],
    description: language === appLanguage ? undefined : t('profile.languageRestart'),
  }));

  return (
    <>
      <MenuRow
        icon={Globe}
        title={t('profile.language')}
        value={LANGUAGE_NAMES[appLanguage]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('profile.language')}
          options={options}
          value={appLanguage}
          onSelect={switchLanguage.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
