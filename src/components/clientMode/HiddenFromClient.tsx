import type { PropsWithChildren, ReactNode } from 'react';

import { useClientMode } from '@/contexts/ClientModeContext';

/** Unmounts children while client mode is on. */
export function HiddenFromClient({ children }: PropsWithChildren): ReactNode {
  return useClientMode().isClientMode ? null : children;
}
