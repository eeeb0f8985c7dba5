import * as Haptics from 'expo-haptics';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastProps } from '@/components/Toast';

import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 3_500;

interface ToastContextValue {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
  dismissToast: () => void;
}

const ToastContext = createContext<ToastContextValue | null>(null);

interface ToastOutletContextValue {
  toast: ToastProps | null;
  /** The mounted outlets, lowest window first. */
  outletIds: string[];
  setOutletIds: Dispatch<SetStateAction<string[]>>;
}

const ToastOutletContext = createContext<ToastOutletContextValue | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const value = useMemo<ToastContextValue>(
    () => ({
      showSuccess(message) {
        void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
        setToast({ kind: 'success', message });
      },
      showError: (message) => setToast({ kind: 'error', message }),
      dismissToast: () => setToast(null),
    }),
    [],
  );

  return (
    <ToastContext value={value}>
      <ToastOutletContext value={{ toast, outletIds, setOutletIds }}>{children}</ToastOutletContext>
      {toast && outletIds.length === 0 && <Toast {...toast} />}
    </ToastContext>
  );
}

/** Shows the toast inside a native modal, whose window covers that of ToastProvider. */
export function ToastOutlet(): ReactNode {
  const outletId = useId();
  const { toast, outletIds, setOutletIds } = useRequiredContext(
    ToastOutletContext,
    'ToastOutletContext',
  );

  useEffect(() => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, [outletId, setOutletIds]);

  return toast && outletIds.at(-1) === outletId && <Toast {...toast} />;
}

export function useToast(): ToastContextValue {
  return useRequiredContext(ToastContext, 'ToastContext');
}
