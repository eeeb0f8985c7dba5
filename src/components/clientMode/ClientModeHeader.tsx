import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useMember } from '@/contexts/SessionContext';

/** Names the member's firm in place of TabHeader's profile, search and notification buttons. */
export function ClientModeHeader(): ReactNode {
  const member = useMember();
  const name = member.firmName ?? member.fullName;
  return (
    <ScreenHeader title={name} leading={<Avatar name={name} size="small" variant="solid" />} />
  );
}
