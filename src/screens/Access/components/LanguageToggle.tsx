import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useServices } from '@/contexts/ServicesContext';
import { getAppLanguage, LANGUAGE_NAMES, switchLanguage } from '@/lib/language';

export function LanguageToggle(): ReactNode {
  const { layoutDirection } = useServices();
  const otherLanguage = getAppLanguage() === 'ar' ? 'en' : 'ar';
  return (
    <Button
      label={LANGUAGE_NAMES[otherLanguage]}
      icon={Globe}
      variant="translucent"
      size="compact"
      onPress={() => switchLanguage(otherLanguage, layoutDirection)}
    />
  );
}
