import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { getErrorMessage } from '@/lib/errors';

import { useMember } from './SessionContext';
import { useToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

const MEMBER_ID_KEY = 'clientMode.memberId';

interface ClientModeContextValue {
  isClientMode: boolean;
  setClientMode: (isClientMode: boolean) => Promise<void>;
}

const ClientModeContext = createContext<ClientModeContextValue | null>(null);

/** Renders nothing until the stored mode is known, so that no private screen shows at start-up. */
export function ClientModeProvider({ children }: PropsWithChildren): ReactNode {
  const memberId = useMember().id;
  const toast = useToast();
  const [isClientMode, setIsClientMode] = useState<boolean | null>(null);

  useEffect(() => {
    AsyncStorage.getItem(MEMBER_ID_KEY).then(
      (storedId) => setIsClientMode(storedId === memberId),
      // A client may be holding the phone, so an unreadable mode counts as on.
      () => setIsClientMode(true),
    );
  }, [memberId]);

  const value = useMemo(() => {
    /** The mode is stored before it shows, so a restart never changes what is on screen. */
    async function setClientMode(isOn: boolean): Promise<void> {
      try {
        await (isOn
          ? AsyncStorage.setItem(MEMBER_ID_KEY, memberId)
          : AsyncStorage.removeItem(MEMBER_ID_KEY));
      } catch (error) {
        return toast.showError(getErrorMessage(error));
      }
      toast.dismissToast();
      setIsClientMode(isOn);
    }
    return isClientMode === null ? null : { isClientMode, setClientMode };
  }, [isClientMode, memberId, toast]);

  return value && <ClientModeContext value={value}>{children}</ClientModeContext>;
}

export function useClientMode(): ClientModeContextValue {
  return useRequiredContext(ClientModeContext, 'ClientModeContext');
}
