import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useSession } from '@/contexts/SessionContext';
import { useStoredApplication } from '@/queries/applications';

/** Offers Apply, or the application submitted from this phone, which also opens at startup. */
export function ApplicationEntry(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { terminationCode } = useSession();
  const { data: application, isSuccess: isLoaded } = useStoredApplication();

  function openApplication(): void {
    if (application) navigation.navigate('ApplicationStatus', { application });
    else navigation.navigate('Apply');
  }

  const resumeApplication = useEffectEvent(() => {
    if (application && terminationCode === null && navigation.isFocused()) openApplication();
  });

  useEffect(() => {
    if (isLoaded) resumeApplication();
  }, [isLoaded]);

  return (
    <>
      <Button
        label={t(application ? 'welcome.viewApplication' : 'apply.title')}
        variant="translucent"
        onPress={openApplication}
      />
      <AppText variant="caption" color="inverseSecondary" align="center">
        {t('welcome.reviewNotice')}
      </AppText>
    </>
  );
}
