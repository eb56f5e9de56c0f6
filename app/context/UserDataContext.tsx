import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

import type { Schemas } from '@/api/types';
import { applyDataChange, createQueryClient } from '@/data/queryClient';
import { openUserStorage, type UserStorage } from '@/sync/userStorage';

import { useServices } from './ServicesContext';

export interface UserData extends UserStorage {
  user: Schemas['User'];
  /** Null while the session is expired. */
  token: string | null;
}

interface UserDataProviderProps extends Pick<UserData, 'user' | 'token'> {
  onUnauthenticated(): void;
  children: ReactNode;
}

const UserDataContext = createContext<UserData | null>(null);

/** Returns null while the storage opens, and throws to the error boundary if it cannot. */
function useUserStorage(
  userId: string,
  queryClient: QueryClient,
  onUnauthenticated: () => void,
): UserStorage | null {
  const services = useServices();
  const [storage, setStorage] = useState<UserStorage | null>(null);
  const [openError, setOpenError] = useState<Error | null>(null);
  const reportUnauthenticated = useEffectEvent(onUnauthenticated);

  useEffect(() => {
    const opening = openUserStorage({
      services,
      userId,
      onDataChange: (change, database) => applyDataChange(queryClient, database, change),
      onUnauthenticated: () => reportUnauthenticated(),
    });
    opening.then(setStorage, setOpenError);
    return () => {
      const closing = opening.then((opened) => opened.close());
      void Promise.allSettled([closing]).then(() => queryClient.clear());
    };
  }, [queryClient, services, userId]);

  if (openError) throw openError;
  return storage;
}

function SingleUserProvider(props: UserDataProviderProps): ReactElement | null {
  const { user, token, onUnauthenticated, children } = props;
  const [queryClient] = useState(createQueryClient);
  const storage = useUserStorage(user.id, queryClient, onUnauthenticated);
  const userData = useMemo(() => storage && { ...storage, user, token }, [storage, token, user]);

  // A layout effect sets the token before the children's effects send their first requests.
  useLayoutEffect(() => storage?.sync.setToken(token), [storage, token]);

  return (
    userData && (
      <UserDataContext value={userData}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </UserDataContext>
    )
  );
}

/** Keyed by user, so that no query or late response passes from one user to the next. */
export function UserDataProvider(props: UserDataProviderProps): ReactElement {
  return <SingleUserProvider key={props.user.id} {...props} />;
}

export function useUserData(): UserData {
  const userData = useContext(UserDataContext);
  if (!userData) throw new Error('useUserData requires a UserDataProvider ancestor');
  return userData;
}
