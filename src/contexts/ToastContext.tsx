import * as Haptics from 'expo-haptics';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastProps } from '@/components/Toast';

import { Overlay } from './OverlayContext';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 3_500;

interface ToastContextValue {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
  dismissToast: () => void;
}

const ToastContext = createContext<ToastContextValue | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastProps | null>(null);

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
      {children}
      {toast && (
        <Overlay>
          <Toast {...toast} />
        </Overlay>
      )}
    </ToastContext>
  );
}

export function useToast(): ToastContextValue {
  return useRequiredContext(ToastContext, 'ToastContext');
}
