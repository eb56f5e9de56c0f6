import { useRef } from 'react';

import { showToast } from '@/components';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';

const DOUBLE_TAP_WINDOW_MS = 2000;

interface EmailRequest {
  id: string;
  recipients: string[];
  /** Until then a repeat keeps the id, so a double tap or a retry sends one email. */
  expiresAt: number;
}

/** Returns a function that queues the walk's report for email, and rejects if that fails. */
export function useEmailReport(walkId: string): (recipients: string[]) => Promise<void> {
  const { api, sync } = useUserData();
  const { clock, crypto } = useServices();
  const lastRequest = useRef<EmailRequest>(null);

  return async (recipients) => {
    const previous = lastRequest.current;
    const isRepeat =
      previous?.recipients.join() === recipients.join() &&
      clock.now().getTime() < previous.expiresAt;
    const body = { id: isRepeat ? previous.id : crypto.createUuid(), recipients };
    lastRequest.current = { ...body, expiresAt: Infinity };
    await api.request('post', '/walks/{walkId}/report/email', { path: { walkId }, body });
    lastRequest.current = { ...body, expiresAt: clock.now().getTime() + DOUBLE_TAP_WINDOW_MS };
    showToast('Email queued', 'info');
    void sync.refresh();
  };
}
