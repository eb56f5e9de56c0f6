import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import {
  deleteSession,
  deleteToken,
  saveSession,
  saveUser,
  type Session,
} from '@/features/auth/sessionStorage';
import { useStoredSession } from '@/features/auth/useStoredSession';

import { useServices } from './ServicesContext';

interface SessionActions {
  startSession: (grant: Schemas['SessionGrant']) => Promise<void>;
  /** Replaces the details of the signed-in user. */
  updateUser: (user: Schemas['User']) => Promise<void>;
  /** Drops the token and keeps the user, so that local work continues. */
  expireSession: () => void;
  endSession: () => Promise<void>;
}

interface SessionContextValue extends SessionActions {
  session: Session | null;
}

const SessionContext = createContext<SessionContextValue | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [session, setSession] = useStoredSession();

  const actions = useMemo<SessionActions>(
    () => ({
      async startSession(grant) {
        await saveSession(services, grant);
        setSession({ user: grant.user, status: 'active', token: grant.token });
      },
      async updateUser(user) {
        setSession((current) => current && { ...current, user });
        await saveUser(services, user);
      },
      expireSession() {
        setSession((current) => current && { user: current.user, status: 'expired', token: null });
        void deleteToken(services);
      },
      async endSession() {
        await deleteSession(services).finally(() => setSession(null));
      },
    }),
    [services, setSession],
  );
  const value = useMemo(() => ({ ...actions, session: session ?? null }), [actions, session]);

  if (session === undefined) return null;
  return <SessionContext.Provider value={value}>{children}</SessionContext.Provider>;
}

export function useSession(): SessionContextValue {
  const value = useContext(SessionContext);
  if (value === null) throw new Error('useSession requires a SessionProvider ancestor');
  return value;
}
