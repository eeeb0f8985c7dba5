import type { ReactNode } from 'react';

import { useMember } from '@/contexts/SessionContext';

import { Avatar } from './Avatar';
import { ScreenHeader } from './ScreenHeader';

export function TabHeader({ title }: { title: string }): ReactNode {
  const member = useMember();
  return (
    <ScreenHeader
      title={title}
      leading={<Avatar name={member.fullName} size="small" variant="solid" />}
    />
  );
}
