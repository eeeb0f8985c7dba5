import type { PropsWithChildren, ReactNode } from 'react';

export function LeadQueueProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
