import type { ReactNode } from 'react';

import { NotificationBanner } from '@/components/notifications/NotificationBanner';
import { useMember } from '@/contexts/SessionContext';
import { useLiveNotifications } from '@/hooks/useLiveNotifications';
import { usePushRegistration } from '@/queries/push';
import { PushPrompt } from '@/screens/Notifications/components/PushPrompt';

/** Socket events, push messages and their overlays, for as long as a member is signed in. */
export function LiveUpdates(): ReactNode {
  const member = useMember();
  const { bannerNotification, dismissBanner } = useLiveNotifications();
  usePushRegistration();

  return (
    <>
      {bannerNotification && (
        <NotificationBanner
          key={bannerNotification.id}
          notification={bannerNotification}
          onDismiss={dismissBanner}
        />
      )}
      {member.type === 'individual' && <PushPrompt />}
    </>
  );
}
