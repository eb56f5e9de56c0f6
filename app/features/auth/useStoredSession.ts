import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

import { useServices } from '@/context/ServicesContext';

import { loadSession, type Session } from './sessionStorage';

const TOKEN_RETRY_INTERVAL_MS = 2000;

/** Undefined while loading, null when signed out. */
type SessionState = Session | null | undefined;

/** Loads the stored session, and reads it again for as long as its token is unreadable. */
export function useStoredSession(): [SessionState, Dispatch<SetStateAction<SessionState>>] {
  const services = useServices();
  const [session, setSession] = useState<SessionState>();

  useEffect(() => {
    loadSession(services).then(setSession, () => setSession(null));
  }, [services]);

  const isUnreadable = session?.status === 'unreadable';
  useEffect(() => {
    if (!isUnreadable) return undefined;
    let isCurrent = true;
    const timer = setInterval(async () => {
      const reloaded = await loadSession(services).catch(() => null);
      if (isCurrent && reloaded && reloaded.status !== 'unreadable') setSession(reloaded);
    }, TOKEN_RETRY_INTERVAL_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [services, isUnreadable]);

  return [session, setSession];
}
