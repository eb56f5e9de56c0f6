import { useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';

/** Returns a function that queues the walk's report for email, and rejects if that fails. */
export function useEmailReport(walkId: string): (recipients: string[]) => Promise<void> {
  const { api, sync } = useUserData();
  const { crypto } = useServices();
  // A request keeps its id until it succeeds, so a double tap or a retry after a lost response
  // sends one email.
  const requestIds = useRef(new Map<string, string>());

  return async (recipients) => {
    const key = recipients.join();
    const id = requestIds.current.get(key) ?? crypto.createUuid();
    requestIds.current.set(key, id);
    await api.request('post', '/walks/{walkId}/report/email', {
      path: { walkId },
      body: { id, recipients },
    });
    await sync.refresh();
    requestIds.current.delete(key);
  };
}
