import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { useUserData } from '@/context/UserDataContext';

/** Replaces the stored user with the result of `GET /me`, once per app start and token. */
export function UserRefresh(): null {
  const { api, token } = useUserData();
  const { updateUser } = useSession();

  useEffect(() => {
    if (token === null) return undefined;
    let isCurrent = true;
    async function refreshUser(): Promise<void> {
      const user = await api.request('get', '/me');
      // A late response must not store a user who has since signed out or been replaced.
      if (isCurrent) await updateUser(user);
    }
    // After a failure the stored user stays in use; permissions arrive with each facility.
    refreshUser().catch(() => undefined);
    return () => {
      isCurrent = false;
    };
  }, [api, token, updateUser]);

  return null;
}
