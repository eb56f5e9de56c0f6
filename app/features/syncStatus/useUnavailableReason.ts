import { useSyncStatus } from '@/data';

/** Returns why an online-only action cannot be sent now, or null. */
export function useUnavailableReason(): string | null {
  return useSyncStatus(({ isOffline, isSessionExpired }) => {
    if (isOffline) return 'Needs connection';
    return isSessionExpired ? 'Needs sign-in' : null;
  });
}
