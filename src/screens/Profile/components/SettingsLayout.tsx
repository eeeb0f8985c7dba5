import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

interface SettingsLayoutProps extends PropsWithChildren {
  title: string;
  footer: ReactNode;
}

/** The frame of a screen whose action needs a connection. */
export function SettingsLayout({ title, footer, children }: SettingsLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={footer}
      offlineMessage={t('profile.offline')}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
