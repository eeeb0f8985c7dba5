import { EmptyState } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '../theme';

export interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  description: string;
  tone?: Tone;
  action?: ReactNode;
}

export function StateMessage({
  icon: Icon,
  title,
  description,
  tone = 'blue',
  action,
}: StateMessageProps): ReactElement {
  return (
    <EmptyState
      role={tone === 'red' ? 'alert' : undefined}
      variant="light"
      size="sm"
      color={tone}
      icon={<Icon strokeWidth={1.75} />}
      title={title}
      description={description}
      px="md"
      py={40}
    >
      {action && <EmptyState.Actions>{action}</EmptyState.Actions>}
    </EmptyState>
  );
}
