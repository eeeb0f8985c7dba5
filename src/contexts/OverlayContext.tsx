import {
  createContext,
  type Dispatch,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useId,
  useLayoutEffect,
  useState,
} from 'react';

import { useRequiredContext } from './useRequiredContext';

interface OverlayEntry {
  id: string;
  content: ReactNode;
}

interface OverlayContextValue {
  overlays: ReactNode;
  setEntries: Dispatch<SetStateAction<OverlayEntry[]>>;
  /** The mounted outlets, lowest window first. */
  outletIds: string[];
  setOutletIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayContext = createContext<OverlayContextValue | null>(null);

export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const overlays = entries.map(({ id, content }) => <Fragment key={id}>{content}</Fragment>);

  return (
    <OverlayContext value={{ overlays, setEntries, outletIds, setOutletIds }}>
      {children}
      {outletIds.length === 0 && overlays}
    </OverlayContext>
  );
}

/** Renders children in the topmost window. They can use no context from below OverlayProvider. */
export function Overlay({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  const { setEntries } = useRequiredContext(OverlayContext, 'OverlayContext');

  useLayoutEffect(() => {
    setEntries((entries) => [...entries, { id, content: children }]);
    return () => setEntries((entries) => entries.filter((entry) => entry.id !== id));
  }, [id, children, setEntries]);

  return null;
}

/** Renders every Overlay inside a modal window, which covers the window of OverlayProvider. */
export function OverlayOutlet(): ReactNode {
  const outletId = useId();
  const { overlays, outletIds, setOutletIds } = useRequiredContext(
    OverlayContext,
    'OverlayContext',
  );

  useLayoutEffect(() => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, [outletId, setOutletIds]);

  return outletIds.at(-1) === outletId && overlays;
}
