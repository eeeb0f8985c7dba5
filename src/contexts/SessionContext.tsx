import {
  getErrorCode,
  httpClient,
  type LoginResponse,
  type MemberProfile,
} from '@moftah/api-client';
import type { AxiosError } from 'axios';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

import { isTokenRefused } from '@/lib/authorization';
import {
  deleteMember,
  deleteSession,
  loadSession,
  revokeOrphanedToken,
  saveMember,
  saveSession,
} from '@/lib/sessionStorage';

import { useServices } from './ServicesContext';
import { useMemberRefresh } from './useMemberRefresh';
import { useRequiredContext } from './useRequiredContext';

interface SessionContextValue {
  session: LoginResponse | null;
  /** The error code with which the server ended the last session, if it did. */
  terminationCode: string | null;
  startSession: (session: LoginResponse) => Promise<void>;
  /** Forgets a session that the server no longer accepts. */
  endSession: (terminationCode?: string) => Promise<void>;
  /** Signs out at once. The server revokes the session as soon as it is reachable. */
  signOut: () => Promise<void>;
  updateMember: (member: MemberProfile) => void;
}

const SessionContext = createContext<SessionContextValue | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { connectivity, tokenStorage } = useServices();
  const [isRestored, setIsRestored] = useState(false);
  const [session, setSession] = useState<LoginResponse | null>(null);
  const [terminationCode, setTerminationCode] = useState<string | null>(null);

  useEffect(() => {
    void loadSession(tokenStorage)
      .then(setSession)
      .finally(() => setIsRestored(true));
  }, [tokenStorage]);

  useEffect(() => {
    if (session) void saveMember(session.member);
  }, [session]);

  useEffect(() => {
    if (session) return;
    return connectivity.subscribe((isOnline) => isOnline && revokeOrphanedToken(tokenStorage));
  }, [session, connectivity, tokenStorage]);

  const startSession = useCallback(
    async (newSession: LoginResponse) => {
      await revokeOrphanedToken(tokenStorage);
      await saveSession(tokenStorage, newSession);
      setTerminationCode(null);
      setSession(newSession);
    },
    [tokenStorage],
  );

  const endSession = useCallback(
    async (code?: string) => {
      setTerminationCode(code ?? null);
      setSession(null);
      await deleteSession(tokenStorage);
    },
    [tokenStorage],
  );

  const replaceMember = useCallback((member: MemberProfile) => {
    setSession((current) => (current?.member.id === member.id ? { ...current, member } : current));
  }, []);

  useAuthorization(session?.token, endSession);
  const cancelRefresh = useMemberRefresh(session?.token, replaceMember);

  const updateMember = useCallback(
    (member: MemberProfile) => {
      cancelRefresh();
      replaceMember(member);
    },
    [cancelRefresh, replaceMember],
  );

  const signOut = useCallback(async () => {
    cancelRefresh();
    await deleteMember();
    setSession(null);
  }, [cancelRefresh]);

  const value = useMemo(
    () => ({ session, terminationCode, startSession, endSession, signOut, updateMember }),
    [session, terminationCode, startSession, endSession, signOut, updateMember],
  );
  return isRestored ? <SessionContext value={value}>{children}</SessionContext> : null;
}

/** Sends token with every request, and calls onRefused when the server answers it 401 or 403. */
function useAuthorization(token: string | undefined, onRefused: (code: string) => void): void {
  // A layout effect runs before the passive effects in which child components start requests.
  useLayoutEffect(() => {
    if (!token) return;
    const authorization = `Bearer ${token}`;
    httpClient.defaults.headers.common.Authorization = authorization;
    const interceptorId = httpClient.interceptors.response.use(null, (error: AxiosError) => {
      const isCurrentToken = error.config?.headers.Authorization === authorization;
      if (isCurrentToken && isTokenRefused(error)) onRefused(getErrorCode(error));
      return Promise.reject(error);
    });
    return () => {
      delete httpClient.defaults.headers.common.Authorization;
      httpClient.interceptors.response.eject(interceptorId);
    };
  }, [token, onRefused]);
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** Returns the signed-in member. Only screens behind sign-in call it. */
export function useMember(): MemberProfile {
  const { session } = useSession();
  if (!session) throw new Error('useMember was called with session=null');
  return session.member;
}
